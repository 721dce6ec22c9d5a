import { TEST_SCOPE, TEST_TOKEN } from '../../testing/accountFixtures';
import { createErrorResponse } from '../../testing/FakeApi';
import { preparePhone } from '../../testing/preparePhone';
import { configureHttpClient, sendHttpRequest, type HttpRequest } from '../httpClient';
import { expandPath } from '../sendRequest';
import { startSession } from '../session';

const READ: HttpRequest = { method: 'get', url: '/contacts' };
const WRITE: HttpRequest = { method: 'post', url: '/contacts', body: { name: 'Najm Capital' } };

async function prepareWrite(...answers: ('timeout' | { status: number })[]) {
  const { api, services } = await preparePhone();
  api.setResponder('post', '/contacts', () => answers.shift() ?? { status: 201 });
  const getKeys = () =>
    api.getRequests('post', '/contacts').map(({ headers }) => headers['Idempotency-Key']);
  return { services, getKeys };
}

describe('headers', () => {
  it('sends the session token and the language', async () => {
    const { api } = await preparePhone({ language: 'ar' });
    api.setBody('get', '/contacts');

    await sendHttpRequest(READ);

    expect(api.getRequests('get', '/contacts')[0]?.headers).toMatchObject({
      Authorization: `Bearer ${TEST_TOKEN}`,
      'Accept-Language': 'ar',
    });
  });

  it('keeps the original token on a retry after a workspace switch', async () => {
    const { api, services } = await preparePhone();
    api.setResponder('post', '/contacts', async () => {
      await startSession(services, 'token-of-another-workspace');
      return 'timeout' as const;
    });

    await expect(sendHttpRequest({ ...WRITE, retryCount: 1 })).rejects.toThrow();

    const tokens = api.getRequests('post', '/contacts').map(({ headers }) => headers.Authorization);
    expect(tokens).toEqual([`Bearer ${TEST_TOKEN}`, `Bearer ${TEST_TOKEN}`]);
  });
});

describe('idempotency', () => {
  it('retries a timeout and a 503 under one key', async () => {
    const { getKeys } = await prepareWrite('timeout', { status: 503 });

    await sendHttpRequest(WRITE);

    const [firstKey] = getKeys();
    expect(firstKey).toEqual(expect.any(String));
    expect(getKeys()).toEqual([firstKey, firstKey, firstKey]);
  });

  it('uses the key that the caller supplies', async () => {
    const { getKeys } = await prepareWrite();

    await sendHttpRequest({ ...WRITE, idempotencyKey: 'entry-7' });

    expect(getKeys()).toEqual(['entry-7']);
  });

  it('reuses the key when a write that got no answer is submitted again', async () => {
    const { getKeys } = await prepareWrite('timeout');

    await expect(sendHttpRequest({ ...WRITE, retryCount: 0 })).rejects.toThrow();
    await sendHttpRequest(WRITE);

    expect(getKeys()[1]).toBe(getKeys()[0]);
  });

  it('uses a new key when a successful write is repeated', async () => {
    const { getKeys } = await prepareWrite();

    await sendHttpRequest(WRITE);
    await sendHttpRequest(WRITE);

    expect(getKeys()[1]).not.toBe(getKeys()[0]);
  });

  it('does not retry a refusal', async () => {
    const { getKeys } = await prepareWrite({ status: 409 });

    await expect(sendHttpRequest(WRITE)).rejects.toMatchObject({ isTransient: false });

    expect(getKeys()).toHaveLength(1);
  });
});

describe('errors', () => {
  it('carries the code, message and field errors of the server', async () => {
    const { api } = await preparePhone();
    const fieldErrors = { 'lines.0.qty': 'Too large' };
    api.setResponder('post', '/contacts', () =>
      createErrorResponse(422, 'invalid_input', 'Check the form', fieldErrors),
    );

    await expect(sendHttpRequest(WRITE)).rejects.toMatchObject({
      status: 422,
      code: 'invalid_input',
      message: 'Check the form',
      fieldErrors,
    });
  });

  it('parses the error body of a text request', async () => {
    const { api } = await preparePhone();
    const body = JSON.stringify({ code: 'not_cleared', message: 'Not cleared yet' });
    api.setResponder('get', '/contacts', () => ({ status: 409, body }));

    await expect(sendHttpRequest({ ...READ, responseType: 'text' })).rejects.toThrow(
      'Not cleared yet',
    );
  });

  it('replaces the HTML error page of a proxy with a readable message', async () => {
    const { api } = await preparePhone();
    api.setResponder('get', '/contacts', () => ({ status: 500, body: '<html>Oops</html>' }));

    await expect(sendHttpRequest(READ)).rejects.toThrow('Something went wrong on our side');
  });

  it('fails a write with "needs connection" without sending it when offline', async () => {
    const { services, getKeys } = await prepareWrite();
    services.network.setOnline(false);

    await expect(sendHttpRequest(WRITE)).rejects.toThrow('needs connection');

    expect(getKeys()).toEqual([]);
  });

  it('does not send a request for a workspace that is no longer open', async () => {
    const { getKeys } = await prepareWrite();
    const scope = { ...TEST_SCOPE, workspaceId: 'workspace-2' };

    await expect(sendHttpRequest({ ...WRITE, scope })).rejects.toMatchObject({
      code: 'session_changed',
      isTransient: true,
    });

    expect(getKeys()).toEqual([]);
  });

  it('ignores a 401 for a token that has been replaced', async () => {
    const { api, services } = await preparePhone();
    const onUnauthorized = jest.fn();
    configureHttpClient('https://api.tarhab.example', onUnauthorized);
    api.setResponder('get', '/contacts', async () => {
      await startSession(services, 'a-newer-token');
      return createErrorResponse(401, 'unauthorized');
    });

    await expect(sendHttpRequest(READ)).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('expandPath', () => {
  it('encodes path parameters', () => {
    expect(expandPath('/events/{event_id}/guests', { event_id: 'a/b' })).toBe(
      '/events/a%2Fb/guests',
    );
  });

  it('names a missing path parameter', () => {
    expect(() => expandPath('/events/{event_id}')).toThrow('"event_id" is missing');
  });
});
