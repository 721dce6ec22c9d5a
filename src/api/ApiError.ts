import { isAxiosError } from 'axios';
import { z } from 'zod';

import { i18n } from '../locales';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
});

type ClientErrorCode = 'offline' | 'timeout' | 'network' | 'server' | 'session_changed';

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  fieldErrors?: Record<string, string> | null;
}

/** A failed request. `message` is in the user's language and can be shown as it is. */
export class ApiError extends Error {
  /** The server's stable code, such as `sold_out`, or a `ClientErrorCode`. */
  readonly code: string;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** Messages by field path, such as `lines.0.qty`. */
  readonly fieldErrors: Record<string, string>;

  constructor({ code, message, status, fieldErrors }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fieldErrors = fieldErrors ?? {};
  }

  /** Whether the same request can succeed later. An offline queue pauses on these errors. */
  get isTransient(): boolean {
    return this.status === null || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export function createClientError(code: ClientErrorCode, status?: number): ApiError {
  return new ApiError({ code, status, message: i18n.t(`app.errors.${code}`) });
}

/** An error body arrives unparsed when the request asked for a text or binary response. */
function decodeErrorBody(body: unknown): unknown {
  const text = body instanceof ArrayBuffer ? new TextDecoder().decode(body) : body;
  if (typeof text !== 'string') {
    return text;
  }
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return createClientError('network');
  }
  if (!error.response) {
    return createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  }
  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(decodeErrorBody(data));
  return body.success
    ? new ApiError({ ...body.data, status })
    : createClientError('server', status);
}
