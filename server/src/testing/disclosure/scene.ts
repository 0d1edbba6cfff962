import type { Page } from '@job-scouting/contract/fields';
import { DAY } from '@job-scouting/contract/time';
import type { Client, Reply } from '../client';
import { addColleague } from '../companies';
import { eventAt, publishEvent } from '../events';
import { plainPicture } from '../pictures';
import { OFFER, sendScout } from '../scouts';
import { PROFILE, type TestServer } from '../server';
import { openSocket } from '../socket';
import type { Samples } from '../valid-requests';

export const IDENTITY = {
  fullName: 'Zephyrine Quoddle',
  email: 'zq-planted@example.com',
  phone: '070-5252-7711',
};
const EMPLOYER = 'Ostrell Looms';
const PLANTED = { ...PROFILE, ...IDENTITY, schoolOrEmployer: EMPLOYER, skills: ['SQL', 'Quillcraft'] };
const INTERVIEW_TIME = '2900-01-01T00:00:00Z';

const COMPANY = ['company', 'colleague'];

/** Any part of a secret counts, however it is cased or punctuated. */
export const TRACES = {
  fullName: { trace: /zephyrine|quoddle/i, knownTo: ['seeker'] },
  email: { trace: /zq.?planted/i, knownTo: ['seeker'] },
  phone: { trace: /070\D{0,3}5252\D{0,3}7711/, knownTo: ['seeker'] },
  hiddenName: { trace: /xanthe/i, knownTo: ['seeker'] },
  card: { trace: /quillcraft/i, knownTo: ['seeker', 'otherCompany', 'operator', ...COMPANY] },
  stage: { trace: /notHired|"stage"/, knownTo: COMPANY },
  owner: { trace: /thessaly/i, knownTo: ['operator', ...COMPANY] },
  note: { trace: /mumbles/i, knownTo: COMPANY },
};

const firstId = async (client: Client, path: string) =>
  ((await client.get(path)) as unknown as Page<Reply>).items.slice(0, 1).map(({ id }) => id);

/** A seeker who has left every kind of trace with one company, and the people who might look for her. */
export async function setScene(server: TestServer) {
  const [seeker, company, operator, otherCompany, employer, unverified, otherSeeker] = await Promise.all([
    server.seeker(PLANTED),
    server.recruiter(),
    server.operator(),
    server.recruiter({ name: 'Another Firm' }),
    server.recruiter({ name: EMPLOYER }),
    server.recruiter({ verified: false }),
    server.seeker(),
  ]);
  const colleague = await addColleague(server, company, 'Thessaly');
  const viewers = {
    seeker: ['seeker', seeker],
    otherSeeker: ['seeker', otherSeeker],
    company: ['recruiter', company],
    otherCompany: ['recruiter', otherCompany],
    employer: ['recruiter', employer],
    unverified: ['recruiter', unverified],
    operator: ['operator', operator],
    stranger: ['stranger', server.stranger],
  } as const;

  const { publicCode } = seeker;
  const picture = await plainPicture().jpeg().toBuffer();
  const signed = plainPicture().withExif({ IFD0: { Artist: IDENTITY.fullName } });
  await seeker.put('/me/photo', await signed.jpeg().toBuffer());
  const hiddenName = await seeker.post('/me/hidden-from', { name: 'Xanthe Holdings' });
  const { logoUrl = '' }: Record<string, string> = await company.put('/company/logo', picture);
  for (const each of [seeker, otherSeeker]) await company.put(`/favorites/${each.publicCode}`);
  await seeker.put(`/me/favorited-by/${company.companyId}`, { answer: 'interested' });
  const note = await company.post(`/seekers/${publicCode}/notes`, { text: 'Mumbles, perhaps' });
  const position = await company.post('/company/positions', {
    title: OFFER.position,
    message: OFFER.message,
    terms: {},
    listed: true,
  });
  const search = await employer.post('/company/searches', { name: 'Our own', query: {} });

  const scout = await sendScout(company, seeker);
  const event = await publishEvent(company, eventAt(server.now(), DAY / 2));
  const booking = await seeker.post(`/events/${event.id}/book`);
  const qr: Record<string, string> = await operator.post('/operator/qr-codes', {
    source: 'Fair',
    url: 'https://example.com/',
    expiresAt: scout.expiresAt,
  });
  const notice = await seeker.post(`/qr/${qr.code}/redeem`);
  await seeker.post('/reports', { target: 'company', targetId: company.companyId, reason: 'Spam' });

  const { conversationId } = scout;
  async function listen(client: Client) {
    const socket = await openSocket(server.url, client);
    await socket.call('conversation:join', { conversationId });
    return socket;
  }
  const sockets = {
    seeker: await listen(seeker),
    otherSeeker: await listen(otherSeeker),
    company: await listen(company),
    colleague: await listen(colleague),
    otherCompany: await listen(otherCompany),
    employer: await listen(employer),
    unverified: await listen(unverified),
  };
  const { message } = await sockets.company.succeed('message:send', {
    conversationId,
    text: 'Are you free?',
  });

  const samples: Samples = {
    ids: {
      ...{ scouts: [scout.id], conversations: [conversationId], notes: [note.id], interviews: [scout.id] },
      ...{ companies: [company.companyId], blocks: [otherCompany.companyId], 'hidden-from': [hiddenName.id] },
      ...{ members: [seeker.id, colleague.id], positions: [position.id], searches: [search.id] },
      ...{ events: [event.id], bookings: [booking.id], inbox: [notice.id], deletions: [seeker.id] },
      ...{ reports: await firstId(operator, '/operator/reports'), logos: logoUrl.split('/').slice(-1) },
    },
    fields: {
      ...{ publicCode: [publicCode], companyId: [company.companyId], ownerId: [colleague.id], clientId: [] },
      ...{ targetId: [publicCode, company.companyId, message.id, scout.id, event.id], code: [qr.code] },
      ...{ q: ['quill', 'ostrell'], currency: ['JPY'], redirectUri: [`${server.url}/app/signed-in`] },
    },
    picture,
  };
  return { server, seeker, company, colleague, operator, viewers, sockets, scout, samples };
}

type Scene = Awaited<ReturnType<typeof setScene>>;

const seekerPosts =
  (move: string, body?: object) =>
  ({ seeker, scout }: Scene) =>
    seeker.post(`/scouts/${scout.id}/${move}`, body);
const sanctioning =
  (action: string) =>
  ({ operator, company }: Scene) =>
    operator.post(`/operator/companies/${company.companyId}/${action}`, { reason: 'A report' });

export const STEPS: Record<string, (scene: Scene) => unknown> = {
  read: seekerPosts('read'),
  reply: ({ sockets, scout }) => sockets.seeker.succeed('message:send', { ...scout, text: 'Tell me more' }),
  async accept({ seeker, company, scout, samples }) {
    await seeker.post(`/scouts/${scout.id}/accept`);
    const proposal = { slots: [INTERVIEW_TIME], minutes: 30, place: 'Our office' };
    samples.ids.interviews = [(await company.post(`/scouts/${scout.id}/interviews`, proposal)).id];
  },
  async assess({ seeker: { publicCode }, company, colleague, scout }) {
    await company.put(`/scouts/${scout.id}/hiring`, { stage: 'notHired', ownerId: colleague.id });
    await company.post(`/seekers/${publicCode}/notes`, { text: `${IDENTITY.fullName} mumbles` });
    await company.put(`/passes/${publicCode}`);
  },
  decline: seekerPosts('decline'),
  takeNameBack: seekerPosts('end', { hideName: true }),
  withdraw: ({ company, scout }) => company.post(`/scouts/${scout.id}/withdraw`),
  expire: ({ server }) => server.clock.advance(14 * DAY),
  dismiss: ({ seeker, company }) =>
    seeker.put(`/me/favorited-by/${company.companyId}`, { answer: 'dismissed' }),
  unanswer: ({ seeker, company }) => seeker.put(`/me/favorited-by/${company.companyId}`, { answer: null }),
  edit: ({ seeker }) => seeker.put('/me/profile', { ...PLANTED, intro: 'Ready for something new' }),
  hide: ({ seeker }) => seeker.put('/me/profile', { ...PLANTED, visible: false }),
  hideFromAnother: ({ seeker }) => seeker.post('/me/hidden-from', { name: 'Xanthe Trading' }),
  block: ({ seeker, company }) => seeker.put(`/me/blocks/${company.companyId}`),
  unblock: ({ seeker, company }) => seeker.delete(`/me/blocks/${company.companyId}`),
  suspend: sanctioning('suspend'),
  restore: sanctioning('restore'),
  requestDeletion: ({ seeker }) => seeker.post('/me/deletion'),
  purge: ({ operator, seeker }) => operator.post(`/operator/deletions/${seeker.id}/purge`),
};
