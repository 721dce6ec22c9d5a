import {
  expandPath,
  type ApiPath,
  type RequestParameters,
  type UntypedParameters,
} from '../../api/sendRequest';
import type { StoredRequest } from './types';

/** Describes an operation of `server/openapi.json` in a form that the queue can store. */
export function buildRequest<Method extends StoredRequest['method'], Path extends ApiPath<Method>>(
  method: Method,
  template: Path,
  parameters: RequestParameters<Method, Path>,
): StoredRequest;
export function buildRequest(
  method: StoredRequest['method'],
  template: string,
  { path, body }: UntypedParameters,
): StoredRequest {
  return { method, url: expandPath(template, path), body: body as object | undefined };
}

/** Returns the fields of `after` that differ from `before`, so an edit overwrites nothing else. */
export function pickChangedFields<Fields extends object>(
  before: Partial<Record<keyof Fields, unknown>>,
  after: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
