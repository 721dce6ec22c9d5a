import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, type HttpMethod } from '../api/httpClient';

export interface RecordedRequest {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

type FakeResponse = { status?: number; body?: unknown } | 'timeout' | 'network_error';
type Responder = (request: RecordedRequest) => FakeResponse | Promise<FakeResponse>;

/** The body of an error response. */
export function createErrorResponse(
  status: number,
  code: string,
  message = code,
  fieldErrors?: Record<string, string>,
) {
  return { status, body: { code, message, fieldErrors } };
}

/** Answers the HTTP client's requests in place of the server. An unknown route is a 404. */
export class FakeApi {
  private readonly requests: RecordedRequest[] = [];
  private readonly responders = new Map<string, Responder>();

  /** Makes this instance the HTTP client's adapter. */
  install(): this {
    httpClient.defaults.adapter = (config) => this.handleRequest(config);
    return this;
  }

  /** Answers `method` and `url` with status 200 and `body`. */
  setBody(method: HttpMethod, url: string, body?: unknown): this {
    return this.setResponder(method, url, () => ({ body }));
  }

  setResponder(method: HttpMethod, url: string, responder: Responder): this {
    this.responders.set(`${method} ${url}`, responder);
    return this;
  }

  hasResponder(method: HttpMethod, url: string): boolean {
    return this.responders.has(`${method} ${url}`);
  }

  getRequests(method: HttpMethod, url: string): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && request.url === url);
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request: RecordedRequest = {
      method: config.method ?? 'get',
      url: config.url ?? '',
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    this.requests.push(request);

    const responder = this.responders.get(`${request.method} ${request.url}`);
    const answer = responder
      ? await responder(request)
      : createErrorResponse(404, 'not_found', 'not found');
    if (typeof answer === 'string') {
      const code = answer === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK;
      throw new AxiosError(answer, code, config);
    }
    const { status = 200, body } = answer;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }
}
