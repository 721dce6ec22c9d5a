import type {
  OperationRequestBodyContent,
  ResponseObjectMap,
  SuccessResponse,
} from 'openapi-typescript-helpers';

import type { components, paths } from './generated/schema';
import { sendHttpRequest, type HttpMethod, type TransportOptions } from './httpClient';

export type Schemas = components['schemas'];

type PathParameterName<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Name | PathParameterName<Rest>
  : never;

type PathOption<Path> = [PathParameterName<Path>] extends [never]
  ? { path?: never }
  : { path: Record<PathParameterName<Path>, string> };

type QueryOption<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, 'query' & keyof Parameters>
  : never;

type BodyOption<Op> = Op extends { requestBody: { content: { 'multipart/form-data': unknown } } }
  ? { body: FormData }
  : Op extends { requestBody: unknown }
    ? { body: OperationRequestBodyContent<Op> }
    : { body?: OperationRequestBodyContent<Op> };

type OperationTypes<Path, Op> = {
  parameters: PathOption<Path> & QueryOption<Op> & BodyOption<Op>;
  query: NonNullable<QueryOption<Op> extends { query?: infer Query } ? Query : never>;
  body: NonNullable<OperationRequestBodyContent<Op>>;
  response: ResponseObjectMap<Op> extends infer Responses extends Record<number, unknown>
    ? SuccessResponse<Responses>
    : never;
};

/**
 * The types of each operation, by method and path. Deriving them from generic parameters instead
 * makes the compiler expand every operation at every call.
 */
type Operations = {
  [Method in HttpMethod]: {
    [Path in keyof paths as paths[Path][Method] extends object ? Path : never]: OperationTypes<
      Path,
      paths[Path][Method]
    >;
  };
};

export type ApiPath<Method extends HttpMethod> = keyof Operations[Method] & string;

type Lookup<Method extends HttpMethod, Path, Part> = Operations[Method] extends infer ByPath
  ? Path extends keyof ByPath
    ? ByPath[Path][Part & keyof ByPath[Path]]
    : never
  : never;

/** The `path`, `query` and `body` of an operation. */
export type RequestParameters<Method extends HttpMethod, Path extends string> = Lookup<
  Method,
  Path,
  'parameters'
>;

/** The query parameters of a GET operation. */
export type QueryParameters<Path extends ApiPath<'get'>> = Lookup<'get', Path, 'query'>;

export type RequestBody<Method extends HttpMethod, Path extends ApiPath<Method>> = Lookup<
  Method,
  Path,
  'body'
>;

export type ResponseBody<Method extends HttpMethod, Path extends string> = Lookup<
  Method,
  Path,
  'response'
>;

type RequestArguments<Options> = object extends Options ? [options?: Options] : [options: Options];

/** The shape that every instance of `RequestParameters` has at run time. */
export interface UntypedParameters {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Replaces each `{name}` in `template` with the encoded value of `parameters[name]`. */
export function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) => {
    const value = parameters[name];
    if (value === undefined) {
      throw new Error(`Path parameter "${name}" is missing for ${template}.`);
    }
    return encodeURIComponent(value);
  });
}

/** Calls an operation of `server/openapi.json`. Works outside React; rejects with `ApiError`. */
export function sendRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  template: Path,
  options: RequestParameters<Method, Path> & TransportOptions & { responseType: 'text' },
): Promise<string>;
export function sendRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  template: Path,
  options: RequestParameters<Method, Path> & TransportOptions & { responseType: 'arraybuffer' },
): Promise<ArrayBuffer>;
export function sendRequest<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  template: Path,
  ...options: RequestArguments<RequestParameters<Method, Path> & TransportOptions>
): Promise<ResponseBody<Method, Path>>;
export function sendRequest(
  method: HttpMethod,
  template: string,
  { path, ...options }: UntypedParameters & TransportOptions = {},
): Promise<unknown> {
  return sendHttpRequest({ method, url: expandPath(template, path), ...options });
}
