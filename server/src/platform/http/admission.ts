import type { Declaration } from '@job-scouting/contract/endpoints/declaration';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { requireAccess, type Actor } from '../access/actors';
import { spend } from '../access/rate-limits';
import { bearerToken, findActor, unauthenticated } from '../access/sessions';
import type { Context } from '../context';
import { refusal } from '../errors';

const ADMISSION_LASTS = 500;

const actorOf = (context: Context, request: FastifyRequest) =>
  findActor(context, bearerToken(request.headers.authorization));

function authorize(actor: Actor | undefined, declared: Declaration, { method }: FastifyRequest): Actor {
  if (!actor) throw unauthenticated();
  if (declared.access !== 'public') requireAccess(actor, declared.access);
  if (method === 'GET' || declared.whileDeleting) return actor;
  if (actor.deletionRequestedAt) throw refusal('DELETION_PENDING');
  if (actor.suspended && !declared.whileSuspended) throw refusal('SUSPENDED');
  return actor;
}

/** Counted for each endpoint apart, so that a crowd behind one address cannot use up its own sign-ins. */
const strangerOf = (request: FastifyRequest) => `${request.ip} ${request.routeOptions.url}`;

/** Runs before the body is read, so a stranger cannot make the server hold an upload. */
export async function admit(
  context: Context,
  declared: Declaration,
  request: FastifyRequest,
): Promise<Actor | undefined> {
  const { access, rate } = declared;
  if (rate === 'none') return undefined;
  if (access === 'public') return void (await spend(context, rate ?? 'anonymous', strangerOf(request)));

  const actor = await actorOf(context, request);
  await (actor ? spend(context, 'requests', actor.userId) : spend(context, 'anonymous', request.ip));
  return authorize(actor, declared, request);
}

/** A call that waited for its turn, its body or its place in line must not run on rights that have ended meanwhile. */
export async function currentActor(
  context: Context,
  declared: Declaration,
  { request, elapsedTime }: FastifyReply,
) {
  if (!request.actor || elapsedTime < ADMISSION_LASTS) return request.actor;
  return authorize(await actorOf(context, request), declared, request);
}
