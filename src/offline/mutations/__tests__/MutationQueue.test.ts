import { waitFor } from '@testing-library/react-native';

import { getActiveScope } from '../../../stores/sessionStore';
import { createErrorResponse } from '../../../testing/FakeApi';
import { preparePhone, type Phone } from '../../../testing/preparePhone';
import { getUploadPath } from '../../uploads/uploadFiles';
import { MutationQueue } from '../MutationQueue';
import { overlayEntries } from '../overlay';
import type { Mutation } from '../types';

let mockIdCount = 0;
jest.mock('../../../utils/ids', () => ({ generateId: () => `generated-${++mockIdCount}` }));

const INVALID_PHONE = createErrorResponse(422, 'invalid_input', 'Invalid', { phone: 'Invalid' });

let phone: Phone;
let queue: MutationQueue;

function buildCreate(recordId: string, url = '/contacts'): Mutation {
  const request = { method: 'post', url, body: { id: recordId } } as const;
  const preview = { id: recordId };
  return { resource: 'contact', action: 'create', recordId, title: recordId, request, preview };
}

function buildUpdate(recordId: string, body: object): Mutation {
  const request = { method: 'patch', url: `/contacts/${recordId}`, body } as const;
  return { ...buildCreate(recordId), action: 'update', request, preview: body };
}

async function submitReceipt(recordId: string, mediaId = 'media-1') {
  await phone.services.fileStorage.writeText(getUploadPath(getActiveScope()!, mediaId), 'photo');
  return queue.submit({
    ...buildUpdate(recordId, { receiptId: mediaId }),
    resource: 'receipt',
    upload: { mediaId, mimeType: 'image/jpeg' },
  });
}

async function startQueue() {
  queue = new MutationQueue(
    getActiveScope()!,
    phone.services,
    async () => undefined,
    async () => true,
  );
  await queue.start();
}

async function restartQueue() {
  queue.stop();
  await startQueue();
}

async function reconnect() {
  phone.services.network.setOnline(true);
  await queue.replay();
}

const listTitles = (list: 'pending' | 'refused') =>
  queue.store.getState()[list].map(({ title }) => title);
const listCreatedBodies = () => phone.api.getRequests('post', '/contacts').map(({ body }) => body);

/** Leaves `sara` refused, with a note that depends on it, after `omar` has been saved. */
async function createRefusedContact() {
  await queue.submit(buildCreate('sara'));
  await queue.submit(buildCreate('note', '/contacts/sara/notes'));
  await queue.submit(buildCreate('omar'));
  phone.api.setResponder('post', '/contacts', ({ body }) =>
    JSON.stringify(body) === '{"id":"sara"}' ? INVALID_PHONE : {},
  );
  await reconnect();
  return queue.store.getState().refused[0]!;
}

beforeEach(async () => {
  phone = await preparePhone({ isOnline: false });
  phone.api.setBody('post', '/contacts').setBody('post', '/contacts/sara/notes');
  phone.api.setBody('post', '/media').setBody('patch', '/contacts/sara');
  await startQueue();
});

afterEach(() => queue.stop());

describe('replay', () => {
  it('sends offline writes in order after a restart', async () => {
    const ids = Array.from({ length: 12 }, (_, index) => `contact-${index}`);
    for (const id of ids) await queue.submit(buildCreate(id));

    await restartQueue();
    await reconnect();

    expect(listCreatedBodies()).toEqual(ids.map((id) => ({ id })));
  });

  it('does not send an accepted write again after a restart', async () => {
    await reconnect();
    expect(await queue.submit(buildCreate('sara'))).toBe('saved');

    await restartQueue();

    expect(listCreatedBodies()).toHaveLength(1);
  });

  it('repeats a write under the same idempotency key when its response is lost', async () => {
    await queue.submit(buildCreate('sara'));
    phone.api.setResponder('post', '/contacts', () => 'timeout');
    await reconnect();

    await restartQueue();

    const [first, second] = phone.api.getRequests('post', '/contacts');
    expect(second?.headers['Idempotency-Key']).toBe(first?.headers['Idempotency-Key'] ?? 'absent');
  });

  it.each([401, 408, 429, 500, 503])('pauses at status %d and keeps the order', async (status) => {
    await queue.submit(buildCreate('sara'));
    await queue.submit(buildCreate('omar'));
    phone.api.setResponder('post', '/contacts', () => createErrorResponse(status, 'error'));

    await reconnect();

    expect(listCreatedBodies()).toEqual([{ id: 'sara' }]);
    expect(listTitles('pending')).toEqual(['sara', 'omar']);
  });

  it('treats a create whose id the server already holds as saved', async () => {
    phone.api.setResponder('post', '/contacts', () => createErrorResponse(409, 'id_in_use'));
    await reconnect();

    expect(await queue.submit(buildCreate('sara'))).toBe('saved');
  });
});

describe('refusals', () => {
  it('rejects an online write with the field errors and stores nothing', async () => {
    phone.api.setResponder('post', '/contacts', () => INVALID_PHONE);
    await reconnect();

    await expect(queue.submit(buildCreate('sara'))).rejects.toMatchObject({
      fieldErrors: { phone: 'Invalid' },
    });

    await restartQueue();
    expect([...listTitles('pending'), ...listTitles('refused')]).toEqual([]);
  });

  it('sets a refused write and its dependents aside, and sends the rest', async () => {
    await createRefusedContact();

    await restartQueue();

    expect(listTitles('refused')).toEqual(['sara', 'note']);
    expect(listCreatedBodies()).toEqual([{ id: 'sara' }, { id: 'omar' }]);
  });

  it('sends the corrected write and then its dependents', async () => {
    const entry = await createRefusedContact();

    await queue.submit(buildUpdate('sara', { phone: '0550000123' }), entry.id);

    expect(listCreatedBodies().at(-1)).toEqual({ id: 'sara', phone: '0550000123' });
    await waitFor(() =>
      expect(phone.api.getRequests('post', '/contacts/sara/notes')).toHaveLength(1),
    );
  });

  it('keeps the refused write when its correction is refused too', async () => {
    const entry = await createRefusedContact();

    await expect(queue.submit(buildUpdate('sara', {}), entry.id)).rejects.toThrow('Invalid');

    expect(queue.store.getState().refused[0]).toEqual(entry);
  });

  it('discards a write together with its dependents', async () => {
    await queue.discard(await createRefusedContact());

    await restartQueue();

    expect([...listTitles('pending'), ...listTitles('refused')]).toEqual([]);
  });
});

describe('uploads', () => {
  it('uploads and attaches a file after a restart, then deletes the copy', async () => {
    await queue.submit(buildCreate('sara'));
    await submitReceipt('sara');

    await restartQueue();
    await reconnect();

    await waitFor(() => expect(listTitles('pending')).toEqual([]));
    expect(phone.api.getRequests('patch', '/contacts/sara')).toMatchObject([
      { body: { receiptId: 'media-1' } },
    ]);
    expect([...phone.services.fileStorage.files.keys()]).toEqual([]);
  });

  it('holds an upload until its record is created', async () => {
    await queue.submit(buildCreate('sara'));
    await submitReceipt('sara');
    phone.api.setResponder('post', '/contacts', () => 'timeout');

    await reconnect();

    expect(listTitles('pending')).toHaveLength(2);
    expect(phone.api.getRequests('post', '/media')).toEqual([]);
  });

  it('sends other writes while an upload is failing', async () => {
    phone.api.setResponder('post', '/media', () => 'timeout');
    await reconnect();
    await submitReceipt('sara');

    expect(await queue.submit(buildCreate('omar'))).toBe('saved');
    expect(listTitles('pending')).toEqual(['sara']);
  });

  it('keeps only the latest image of a record', async () => {
    await submitReceipt('sara', 'media-1');
    await submitReceipt('sara', 'media-2');

    expect(queue.store.getState().pending).toMatchObject([{ upload: { mediaId: 'media-2' } }]);
  });
});

describe('overlay', () => {
  it('shows queued creates, updates and deletes on a list', async () => {
    await queue.submit(buildCreate('new'));
    await queue.submit(buildUpdate('sara', { name: 'Sara A.' }));
    await queue.submit({ ...buildUpdate('omar', {}), action: 'delete' });
    const items = [{ id: 'omar' }, { id: 'sara' }, { id: 'lina' }];

    expect(overlayEntries(items, 'contact', queue.store.getState())).toEqual([
      { id: 'new', syncState: 'waiting' },
      { id: 'sara', name: 'Sara A.', syncState: 'waiting' },
      { id: 'lina' },
    ]);
  });
});
