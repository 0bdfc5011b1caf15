import type { paths } from './generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];

type PathOption<Operation> = Operation extends {
  parameters: { path: infer Path };
}
  ? { path: Path }
  : { path?: never };
type QueryOption<Operation> = Operation extends {
  parameters: { query?: infer Query };
}
  ? { query?: Query }
  : never;
type BodyOption<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : { body?: never };

export type RequestOptions<
  M extends Method,
  P extends keyof paths,
> = PathOption<paths[P][M]> &
  QueryOption<paths[P][M]> &
  BodyOption<paths[P][M]>;

export type ResponseOf<
  M extends Method,
  P extends keyof paths,
> = paths[P][M] extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : void;

/** A request in a form that the write queue can store. */
export interface ApiRequest {
  method: Method;
  url: string;
  query?: unknown;
  body?: unknown;
  /** The key of the stored image that the request uploads instead of a JSON body. */
  imageKey?: string;
  /** Is added to the default timeout. */
  extraTimeoutMs?: number;
}

/** Builds a request whose path, parameters and body are checked against the OpenAPI description. */
export function buildRequest<M extends Method, P extends PathOf<M>>(
  method: M,
  pathTemplate: P,
  options: RequestOptions<M, P>,
): ApiRequest {
  const {
    path = {},
    query,
    body,
  } = options as {
    path?: Record<string, string>;
    query?: unknown;
    body?: unknown;
  };
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  return { method, url, query, body };
}
