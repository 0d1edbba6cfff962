import { finished } from 'node:stream';
import type { Readable } from 'node:stream';
import { ENDPOINTS, type Endpoint, type Endpoints } from '@job-scouting/contract/endpoints';
import type { Declaration } from '@job-scouting/contract/endpoints/declaration';
import { LIMITS } from '@job-scouting/contract/limits';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Actor, ActorByAccess } from '../access/actors';
import type { Context } from '../context';
import { parseInput } from './input';
import { spend } from '../access/rate-limits';
import { inOrderOfArrival, takeTurn } from '../access/concurrency';
import { admit, currentActor } from './admission';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | undefined;
    answering: Promise<unknown> | undefined;
  }
}

/** A text file for the caller to save. */
export interface Download {
  /** Never made of users' text, since it goes into a header. */
  name: string;
  content: string | Readable;
}

type Parsed<Declared, Part extends string> =
  Declared extends Record<Part, infer Schema>
    ? Schema extends 'image'
      ? Buffer
      : z.output<Schema>
    : undefined;

type Result<Kind> = Kind extends z.ZodType
  ? z.output<Kind>
  : Kind extends { file: string }
    ? Download
    : Kind extends 'image'
      ? Uint8Array
      : Kind extends 'redirect'
        ? string
        : void;

interface Call<Declared extends Declaration> {
  context: Context;
  actor: ActorByAccess[Declared['access']];
  params: Parsed<Declared, 'params'>;
  query: Parsed<Declared, 'query'>;
  body: Parsed<Declared, 'body'>;
  response: FastifyReply;
}

type HandlerOf<Declared extends Declaration> = (
  call: Call<Declared>,
) => Result<Declared['reply']> | Promise<Result<Declared['reply']>>;

export type Handler<E extends Endpoint> = HandlerOf<Endpoints[E]>;

export type Route = (app: FastifyInstance, context: Context) => void;

const imageBytes = z.custom<Buffer>(Buffer.isBuffer, 'Send the bytes of a picture');
const errorReply = z.object({ code: z.string(), message: z.string() });

function documentedReply(kind: Declaration['reply']) {
  if (kind === 'nothing') return { 204: z.null() };
  if (kind === 'redirect') return { 302: z.null() };
  if (kind instanceof z.ZodType) return { 200: kind };
  return { 200: { content: { [kind === 'image' ? 'image/webp' : kind.file]: { schema: z.string() } } } };
}

/** Compiled on first use, which keeps it out of start-up. */
function serializerOf(schema: z.ZodType) {
  let stringify: ((value: unknown) => string) | undefined;
  return (value: unknown) => {
    stringify ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
    // As bytes, or the text would be gone through twice: for its length, and to send it.
    return Buffer.from(stringify(value));
  };
}

/** Binds a handler to an endpoint of the contract. */
export function route<E extends Endpoint>(endpoint: E, handle: NoInfer<Handler<E>>): Route {
  const [method = '', url = ''] = endpoint.split(' ');
  const declared: Declaration = ENDPOINTS[endpoint];
  const { access, reply: kind } = declared;
  const isUpload = declared.body === 'image';
  const serialize = kind instanceof z.ZodType ? serializerOf(kind) : undefined;

  /** Waits its turn before the body is read, so that calls which wait hold no memory. */
  async function begin(context: Context, request: FastifyRequest, response: FastifyReply) {
    const actor = (request.actor = await admit(context, declared, request));
    if (!actor) return;
    // Uploads queue apart, so that a few on a dead link cannot hold up the account's other calls.
    const endTurn = await takeTurn(context, isUpload ? `uploads:${actor.userId}` : actor.userId);
    // A caller who hangs up keeps the turn until the work has ended.
    finished(response.raw, () => void Promise.resolve(request.answering).then(endTurn, endTurn));
    if (response.raw.destroyed) response.hijack();
    else if (declared.rate && declared.rate !== 'none') await spend(context, declared.rate, actor.userId);
  }

  async function run(context: Context, request: FastifyRequest, response: FastifyReply) {
    const parse = (schema: z.ZodType | undefined, input: unknown) => schema && parseInput(schema, input);
    return handle({
      context,
      actor: await currentActor(context, declared, response),
      params: parse(declared.params, request.params),
      query: parse(declared.query, request.query),
      body: parse(declared.body === 'image' ? imageBytes : declared.body, request.body),
      response: response.headers({
        'cache-control': 'no-store',
        date: new Date(context.now()).toUTCString(),
      }),
    } as Call<Endpoints[E]>);
  }

  async function answer(context: Context, request: FastifyRequest, response: FastifyReply) {
    // Sign-ins wait for a provider, and uploads for the decoder, so neither may hold a place in the line.
    const result: unknown = await (access === 'public' || isUpload
      ? run(context, request, response)
      : inOrderOfArrival(context, performance.now() - response.elapsedTime, () =>
          run(context, request, response),
        ));
    if (serialize) return response.type('application/json; charset=utf-8').send(serialize(result));
    if (typeof kind === 'object' && 'file' in kind) {
      const { name, content } = result as Download;
      response.header('content-disposition', `attachment; filename="${name}"`);
      return response.type(`${kind.file}; charset=utf-8`).send(content);
    }
    if (kind === 'redirect') return response.redirect(String(result));
    return kind === 'image' ? response.type('image/webp').send(result) : response.code(204).send();
  }

  const register: Route = (app, context) =>
    app.route({
      method,
      url,
      bodyLimit: isUpload ? LIMITS.imageBytes : LIMITS.bodyBytes,
      // For the OpenAPI document. `answer` applies the same schemas.
      schema: {
        summary: declared.summary,
        security: access === 'public' ? [] : [{ bearer: [] }],
        ...{ 'x-access': access },
        ...(declared.params && { params: declared.params }),
        ...(declared.query && { querystring: declared.query }),
        ...(declared.body && { body: isUpload ? z.string().meta({ format: 'binary' }) : declared.body }),
        ...(isUpload && { consumes: ['image/jpeg', 'image/png', 'image/webp', 'image/heic'] }),
        response: { ...documentedReply(kind), default: errorReply },
      },
      validatorCompiler: () => () => true,
      serializerCompiler: () => JSON.stringify,
      onRequest: (request, response) => begin(context, request, response),
      handler: (request, response) => (request.answering = answer(context, request, response)),
    });

  if (!isUpload) return register;
  return (app, context) =>
    app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
      register(scope, context);
    });
}
