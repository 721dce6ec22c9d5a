import { onlineManager } from '@tanstack/react-query';
import { create, type AxiosError } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { i18n } from '../locales';
import { getActiveScope, useSessionStore } from '../stores/sessionStore';
import { isSameScope, type StorageScope } from '../stores/storageScope';
import { generateId } from '../utils/ids';
import { convertToApiError, createClientError, type ApiError } from './ApiError';

const TIMEOUT_MS = 15_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_FACTOR_MS = 250;
const RETRYABLE_STATUSES = [408, 502, 503, 504];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface TransportOptions {
  /** Identifies a write across attempts. A queue passes its entry's id; the default is random. */
  idempotencyKey?: string;
  /** Fails the request with `session_changed` unless this user and workspace are still open. */
  scope?: StorageScope;
  responseType?: 'text' | 'arraybuffer';
  /** The number of automatic attempts after the first. */
  retryCount?: number;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface HttpRequest extends TransportOptions {
  method: HttpMethod;
  url: string;
  query?: object;
  /** JSON, or `FormData` for a multipart upload. */
  body?: unknown;
}

export const httpClient = create({
  // Serializes an array as repeated keys (`status=a&status=b`).
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

function isRetryable({ code, response }: AxiosError): boolean {
  if (code === 'ERR_CANCELED' || !onlineManager.isOnline()) {
    return false;
  }
  return !response || RETRYABLE_STATUSES.includes(response.status);
}

axiosRetry(httpClient, {
  retryCondition: isRetryable,
  retryDelay: (attempt, error) => exponentialDelay(attempt, error, RETRY_DELAY_FACTOR_MS),
  shouldResetTimeout: true,
});

type UnauthorizedHandler = (error: ApiError) => void;

let handleUnauthorized: UnauthorizedHandler | undefined;

export function configureHttpClient(apiUrl: string, onUnauthorized: UnauthorizedHandler): void {
  httpClient.defaults.baseURL = apiUrl;
  handleUnauthorized = onUnauthorized;
}

export function getApiUrl(): string {
  return httpClient.defaults.baseURL ?? '';
}

/**
 * The last write, when it failed without a definite answer. The server may have applied it, so
 * submitting it again reuses its key: a second tap on Record payment cannot record two payments.
 */
let unconfirmedWrite: { signature: string; idempotencyKey: string } | null = null;

function getWriteSignature({ method, url, query, body }: HttpRequest, token: string | null) {
  // The parts of a FormData cannot be compared, so each upload is a distinct write.
  const content = body instanceof FormData ? generateId() : body;
  return JSON.stringify([token, method, url, query, content]);
}

async function transmitRequest(request: HttpRequest, token: string | null): Promise<unknown> {
  try {
    const response = await httpClient.request({
      method: request.method,
      url: request.url,
      params: request.query,
      data: request.body,
      responseType: request.responseType,
      signal: request.signal,
      timeout: request.timeoutMs ?? TIMEOUT_MS,
      headers: {
        'Accept-Language': i18n.language,
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': request.idempotencyKey,
      },
      'axios-retry': { retries: request.retryCount ?? RETRY_COUNT },
    });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    // A late 401 for a token that has been replaced must not end the new session.
    if (error.status === 401 && token && token === useSessionStore.getState().token) {
      handleUnauthorized?.(error);
    }
    throw error;
  }
}

async function transmitWrite(request: HttpRequest, token: string | null): Promise<unknown> {
  const signature = getWriteSignature(request, token);
  const idempotencyKey =
    unconfirmedWrite?.signature === signature ? unconfirmedWrite.idempotencyKey : generateId();
  unconfirmedWrite = null;
  return transmitRequest({ ...request, idempotencyKey }, token).catch((error: ApiError) => {
    if (error.isTransient) {
      unconfirmedWrite = { signature, idempotencyKey };
    }
    throw error;
  });
}

/**
 * Sends a request as the signed-in user and resolves to the response body. Rejects with an
 * `ApiError`. Use the typed `sendRequest` unless the request was read from storage.
 */
export async function sendHttpRequest(request: HttpRequest): Promise<unknown> {
  if (request.scope && !isSameScope(getActiveScope(), request.scope)) {
    throw createClientError('session_changed');
  }
  if (!onlineManager.isOnline()) {
    throw createClientError('offline');
  }
  const { token } = useSessionStore.getState();
  const needsIdempotencyKey = request.method !== 'get' && !request.idempotencyKey;
  return needsIdempotencyKey ? transmitWrite(request, token) : transmitRequest(request, token);
}
