import type * as z from 'zod';
import type { Endpoint, Endpoints } from './endpoints';
import type { Method } from './endpoints/declaration';
import type { Page } from './fields';

type Params<E extends Endpoint> = Endpoints[E] extends { params: infer Schema } ? z.output<Schema> : unknown;
type Query<E extends Endpoint> = Endpoints[E] extends { query: infer Schema }
  ? Partial<z.output<Schema>>
  : unknown;
type Body<E extends Endpoint> = Endpoints[E] extends { body: infer Schema extends z.ZodType }
  ? NonNullable<z.input<Schema>>
  : unknown;
type Fields<E extends Endpoint> = Params<E> & Query<E> & Body<E>;
type IfOptional<Given, Then> = Record<never, never> extends Given ? Then : never;

/** A call's path parameters, query and body, in one object. A lone path parameter may stand by itself. */
export type Input<E extends Endpoint> =
  | (unknown extends Fields<E> ? never : Fields<E>)
  | IfOptional<Query<E> & Body<E>, E extends `${string}/:${string}` ? string : void>;

type Received<Kind> = Kind extends z.ZodType ? z.output<Kind> : Kind extends { file: string } ? string : void;
export type Reply<E extends Endpoint> = Received<Endpoints[E]['reply']>;

type EndpointWhere<Declared> = { [E in Endpoint]: Endpoints[E] extends Declared ? E : never }[Endpoint];
export type ListEndpoint = EndpointWhere<{ reply: { _output: Page<unknown> } }>;
export type UploadEndpoint = EndpointWhere<{ body: 'image' }>;
export type FileEndpoint = EndpointWhere<{ reply: { file: string } }>;

export interface HttpRequest {
  method: Method;
  url: string;
  params?: Record<string, unknown>;
  body?: object;
}

export function toRequest<E extends Endpoint>(endpoint: E, input: Input<E>): HttpRequest {
  const [method, path] = endpoint.split(' ') as [Method, string];
  const rest: Record<string, unknown> = typeof input === 'object' ? { ...input } : {};
  // Each value stays one segment, since a link can bring any text as an id.
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = typeof input === 'string' ? input : rest[name];
    delete rest[name];
    return encodeURIComponent(String(value));
  });
  if (Object.keys(rest).length === 0) return { method, url };
  return method === 'GET' || method === 'DELETE'
    ? { method, url, params: rest }
    : { method, url, body: rest };
}

/** The part of an RTK Query definition that the contract decides: the request, and the types both ways. */
export function call<E extends Endpoint>(endpoint: E) {
  return {
    query: (input: Input<E>) => toRequest(endpoint, input),
    transformResponse: (reply: unknown) => reply as Reply<E>,
  };
}

/** The same for an endless list. */
export function pagedCall<E extends ListEndpoint>(endpoint: E) {
  return {
    ...call(endpoint),
    query({ queryArg, pageParam }: { queryArg: Input<E>; pageParam: string | null }): HttpRequest {
      const request = toRequest(endpoint, queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam ?? undefined } };
    },
    infiniteQueryOptions: {
      initialPageParam: null as string | null,
      getNextPageParam: (page: Reply<E>) => (page as Page<unknown>).nextCursor,
    },
  };
}
