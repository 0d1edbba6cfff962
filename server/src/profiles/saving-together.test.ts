import { profileInput } from '@job-scouting/contract/profiles';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { lockProfile } from '../disclosure/seekers';
import { transact } from '../platform/context';
import { sendScout } from '../testing/scouts';
import { codesFound, codesOf } from '../testing/searching';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';
import { saveProfile } from './profile';
import { updateProfile } from './updating';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Not through HTTP, where only chance decides which saves meet. */
const save = (seeker, changes) =>
  saveProfile(server.context, { userId: seeker.id, input: profileInput.parse({ ...PROFILE, ...changes }) });
const seekers = (...profiles) => Promise.all(profiles.map((profile) => server.seeker(profile)));
const introOf = async (seeker) => (await seeker.get('/me/profile')).intro;

test('saves that share a transaction each do what they would alone', async () => {
  const employer = await server.recruiter({ name: 'Heronwick' });
  const [joining, leaving, hiding, renamed] = await seekers({}, { schoolOrEmployer: 'Heronwick' }, {}, {});
  await sendScout(employer, joining);
  const socket = await openSocket(server.url, renamed);
  const transaction = vi.spyOn(server.db, 'transaction');

  const saved = await Promise.all([
    save(joining, { schoolOrEmployer: 'Heronwick', skills: ['Zig'] }),
    save(leaving, { schoolOrEmployer: '', skills: ['Zig', 'Elm'] }),
    save(hiding, { visible: false, skills: ['Zig'] }),
    save(renamed, { fullName: 'Another Name' }),
  ]);
  expect(transaction).toHaveBeenCalledOnce();
  transaction.mockRestore();

  for (const [at, seeker] of [joining, leaving, hiding, renamed].entries())
    expect(saved[at]).toMatchObject(await seeker.get('/me/profile'));
  expect(saved.map(({ fullName }) => fullName === PROFILE.fullName)).toEqual([true, true, true, false]);
  expect(await codesFound(employer, { skill: 'Zig' })).toEqual(codesOf(leaving));
  const found = await codesFound(await server.recruiter(), { skill: 'Zig' });
  expect(found.sort()).toEqual(codesOf(joining, leaving).sort());
  expect((await employer.get(`/seekers/${joining.publicCode}`)).seeker.skills).toEqual(PROFILE.skills);
  const changes = await socket.heard('changed');
  expect(changes.filter(({ topics }) => topics.includes('profile'))).toHaveLength(1);
});

test('a refused save costs the others nothing, and is told its own cause', async () => {
  const [first, refused, last] = await seekers({}, {}, {});
  const results = await Promise.allSettled([
    save(first, { intro: 'First' }),
    save(refused, { intro: 'Write to me@example.com' }),
    save(last, { intro: 'Last' }),
  ]);
  expect(results.map(({ value, reason }) => value?.intro ?? reason.body.code)).toEqual([
    'First',
    'CONTACT_IN_PROFILE',
    'Last',
  ]);
  expect(await Promise.all([first, refused, last].map(introOf))).toEqual(['First', PROFILE.intro, 'Last']);
});

test('two saves of one profile are applied one after the other', async () => {
  const [seeker] = await seekers({});
  await Promise.all([save(seeker, { photoAfterAccept: true }), save(seeker, { hideFromEmployer: false })]);
  expect(await seeker.get('/me/profile')).toMatchObject({ photoAfterAccept: true, hideFromEmployer: false });
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a locked profile holds up only its own save, which then keeps what changed meanwhile',
  async () => {
    const [locked, free] = await seekers({}, {});
    let waiting;
    await transact(server.context, async (tx) => {
      await updateProfile(tx, await lockProfile(tx, locked.id), { photoAfterAccept: true });
      waiting = save(locked, { intro: 'Waited' });
      await save(free, { intro: 'Went ahead' });
      expect(await Promise.all([locked, free].map(introOf))).toEqual([PROFILE.intro, 'Went ahead']);
    });
    expect(await waiting).toMatchObject({ intro: 'Waited', photoAfterAccept: true });
  },
);
