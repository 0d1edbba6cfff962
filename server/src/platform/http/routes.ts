import { LIMITS } from '@job-scouting/contract/limits';
import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { requireAccess, type Access, type Actor, type ActorByAccess } from '../access/actors';
import type { Context } from '../context';
import { refusal } from '../errors';
import { parseInput } from './input';
import { spend, type Rate } from '../access/rate-limits';
import { bearerToken, findActor, unauthenticated } from '../access/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
}

/** The body of an upload: the bytes of a picture, whatever its content type claims. */
export const imageBody = z.custom<Buffer>(Buffer.isBuffer, 'Send the bytes of a picture');

type ReplyKind = z.ZodType | 'nothing' | 'image' | 'redirect';
type Result<Kind> = Kind extends z.ZodType
  ? z.output<Kind>
  : Kind extends 'image'
    ? Uint8Array
    : Kind extends 'redirect'
      ? string
      : void;

interface Declaration<Who, Params, Query, Body, Kind> {
  summary: string;
  access: Who;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Only the keys that this schema names are ever sent. */
  reply: Kind;
  /** A limit of its own, beside the account's. `none` is for the health check. */
  rate?: Rate | 'none';
  /** A write that belongs to reading or leaving, so it works while a deletion is pending. */
  whileDeleting?: true;
}

interface Call<Who extends Access, Params, Query, Body> {
  context: Context;
  actor: ActorByAccess[Who];
  params: Params;
  query: Query;
  body: Body;
  response: FastifyReply;
}

export type Route = (app: FastifyInstance, context: Context) => void;

const errorReply = z.object({ code: z.string(), message: z.string() });

function documentedReply(kind: ReplyKind) {
  if (kind === 'nothing') return { 204: z.null() };
  if (kind === 'redirect') return { 302: z.null() };
  return { 200: kind === 'image' ? { content: { 'image/webp': { schema: z.string() } } } : kind };
}

/** Compiled on first use, which keeps it out of start-up. */
function serializerOf(schema: z.ZodType) {
  let stringify: ((value: unknown) => string) | undefined;
  return (value: unknown) => {
    stringify ??= fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema);
    return stringify(value);
  };
}

export function route<Who extends Access, Kind extends ReplyKind, Params, Query, Body>(
  line: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`,
  declared: Declaration<Who, Params, Query, Body, Kind>,
  handle: (call: Call<Who, Params, Query, Body>) => Result<Kind> | Promise<Result<Kind>>,
): Route {
  const [method = '', url = ''] = line.split(' ');
  const access: Access = declared.access;
  const kind: ReplyKind = declared.reply;
  const isUpload = declared.body === (imageBody as z.ZodType);
  const serialize = typeof kind === 'string' ? undefined : serializerOf(kind);

  /** Runs before the body is read, so a stranger cannot make the server hold an upload. */
  async function admit(context: Context, request: FastifyRequest) {
    if (declared.rate === 'none') return;
    const actor =
      access === 'public' ? undefined : await findActor(context, bearerToken(request.headers.authorization));
    await (actor ? spend(context, 'requests', actor.userId) : spend(context, 'anonymous', request.ip));
    if (access === 'public') return;
    if (!actor) throw unauthenticated();
    requireAccess(actor, access);
    if (actor.deletionRequestedAt && method !== 'GET' && !declared.whileDeleting)
      throw refusal('DELETION_PENDING');
    if (declared.rate) await spend(context, declared.rate, actor.userId);
    request.actor = actor;
  }

  async function answer(context: Context, request: FastifyRequest, response: FastifyReply) {
    const parse = <Input>(schema: z.ZodType<Input> | undefined, input: unknown) =>
      (schema && parseInput(schema, input)) as Input;
    const result: unknown = await handle({
      context,
      actor: request.actor as ActorByAccess[Who],
      params: parse(declared.params, request.params),
      query: parse(declared.query, request.query),
      body: parse(declared.body, request.body),
      response: response.header('cache-control', 'no-store'),
    });
    if (serialize) return response.type('application/json; charset=utf-8').send(serialize(result));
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
      onRequest: (request) => admit(context, request),
      handler: (request, response) => answer(context, request, response),
    });

  if (!isUpload) return register;
  return (app, context) =>
    app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
      register(scope, context);
    });
}
