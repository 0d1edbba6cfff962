import { DAY } from '@job-scouting/contract/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { plainPicture } from '../testing/pictures';
import { PROFILE, startTestServer } from '../testing/server';

// The model below restates docs/who-sees-what.md, and shares no rule with the server.

const openScout = (world, pair) => pair.scouts.find((scout) => !scout.answered && world.day < scout.day + 14);
const findable = (world, pair) => world.profile.visible && !world.deleted && !pair.blocked;

function rowOf(world, pair) {
  if (world.deleted) return 'deleted';
  if (pair.blocked) return 'blocked';
  if (pair.accepted) return 'identity';
  if (world.profile.visible || openScout(world, pair)) return pair.verified ? 'public' : 'cautious';
  return pair.scouts.length > 0 ? 'codeOnly' : 'unknown';
}

function seekerIn(row, { profile, seeker: { publicCode }, hasPhoto }) {
  const { fullName, email, phone, gradYear, jobTypes, areas, skills, intro, schoolOrEmployer } = profile;
  const empty = { photoUrl: null, gradYear: null, jobTypes: [], areas: [], skills: [] };
  const codeOnly = { publicCode, ...empty, intro: '', schoolOrEmployer: '' };
  const cautious = { ...codeOnly, gradYear, jobTypes, areas, skills };
  const shown = { ...cautious, intro, schoolOrEmployer, photoUrl: hasPhoto ? expect.any(String) : null };
  return { identity: { ...shown, fullName, email, phone }, public: shown, cautious, codeOnly }[row] ?? null;
}

const hasCard = (row) => ['identity', 'public', 'cautious'].includes(row);

function expectedView(world, pair) {
  const row = rowOf(world, pair);
  const seeker = seekerIn(row, world);
  return {
    card: hasCard(row) ? seeker : 404,
    search: findable(world, pair) ? [seeker] : [],
    suggestions: findable(world, pair) ? world.profile.skills : [],
    favorites: hasCard(row) && pair.favorite ? [seeker] : [],
    scouts: pair.scouts.map(() => seeker),
    latestScout: pair.scouts.length > 0 ? seeker : undefined,
    photo: hasCard(row) && seeker.photoUrl ? 200 : 404,
  };
}

async function actualView({ seeker: { publicCode }, profile }, { company, scouts }) {
  const [skill] = profile.skills;
  const [card, search, suggestions, favorites, scoutPage, latestScout, photo] = await Promise.all([
    company.call('GET', `/seekers/${publicCode}`),
    company.get(`/seekers?skill=${skill}`),
    company.get(`/skills?q=${skill}`),
    company.get('/favorites?limit=1'),
    company.get(`/scouts?limit=${scouts.length + 1}`),
    scouts.length > 0 ? company.get(`/scouts/${scouts.at(-1).id}`) : undefined,
    company.call('GET', `/seekers/${publicCode}/photo`),
  ]);
  const seekers = (items) => items.map(({ seeker }) => seeker);
  return {
    card: card.status === 200 ? card.body.seeker : card.status,
    search: seekers(search.items),
    suggestions: suggestions.items,
    favorites: seekers(favorites.items).filter((seeker) => seeker.publicCode === publicCode),
    scouts: seekers(scoutPage.items.filter(({ id }) => scouts.some((scout) => scout.id === id))),
    latestScout: latestScout?.seeker,
    photo: photo.status,
  };
}

async function saveProfile(world, changes) {
  await world.seeker.call('PUT', '/me/profile', { ...world.profile, ...changes });
  if (!world.deleted) Object.assign(world.profile, changes);
}

/** Tries a move on the latest scout, whether or not the rules allow it. Returns that scout if it was open. */
async function tryMove(world, pair, mover, move) {
  if (pair.scouts.length > 0) await mover.call('POST', `/scouts/${pair.scouts.at(-1).id}/${move}`);
  return openScout(world, pair) ?? {};
}

function endAll(pair) {
  for (const scout of pair.scouts) scout.answered = true;
  Object.assign(pair, { accepted: false, favorite: false });
}

async function setVerified({ operator }, pair, verified) {
  await operator.post(`/operator/companies/${pair.company.companyId}/${verified ? 'verify' : 'unverify'}`);
  pair.verified = verified;
}

/** Each makes its call even when the model says that it must be refused. */
const ACTIONS = {
  toggleVisible: (world) => saveProfile(world, { visible: !world.profile.visible }),
  edit: (world) => saveProfile(world, { fullName: `${world.profile.fullName}x`, intro: `Day ${world.day}` }),
  toggleVerified: (world, pair) => setVerified(world, pair, !pair.verified),
  async togglePhoto(world) {
    await (world.hasPhoto
      ? world.seeker.call('DELETE', '/me/photo')
      : world.seeker.call('PUT', '/me/photo', world.photo));
    world.hasPhoto = !world.hasPhoto;
  },
  async favorite(world, pair) {
    await pair.company.call('PUT', `/favorites/${world.seeker.publicCode}`);
    pair.favorite ||= findable(world, pair);
  },
  async unfavorite(world, pair) {
    if (!hasCard(rowOf(world, pair))) return;
    await pair.company.delete(`/favorites/${world.seeker.publicCode}`);
    pair.favorite = false;
  },
  async scout(world, pair) {
    const offer = { publicCode: world.seeker.publicCode, position: 'Engineer', message: 'Hello' };
    const { status, body } = await pair.company.call('POST', '/scouts', offer);
    expect(status === 200).toBe(pair.verified && findable(world, pair) && !openScout(world, pair));
    if (status === 200) pair.scouts.push({ id: body.id, day: world.day, answered: false });
  },
  read: (world, pair) => tryMove(world, pair, world.seeker, 'read'),
  async accept(world, pair) {
    const scout = await tryMove(world, pair, world.seeker, 'accept');
    if (scout.id && pair.verified) scout.answered = pair.accepted = true;
  },
  async decline(world, pair) {
    (await tryMove(world, pair, world.seeker, 'decline')).answered = true;
  },
  async withdraw(world, pair) {
    (await tryMove(world, pair, pair.company, 'withdraw')).answered = true;
  },
  async block(world, pair) {
    await world.seeker.call('PUT', `/me/blocks/${pair.company.companyId}`);
    pair.blocked = true;
    endAll(pair);
  },
  async unblock(world, pair) {
    await world.seeker.call('DELETE', `/me/blocks/${pair.company.companyId}`);
    pair.blocked = false;
  },
  async waitAWeek(world) {
    world.server.clock.advance(7 * DAY);
    world.day += 7;
  },
  runJobs: (world) => world.server.runJobs(),
  async requestDeletion(world) {
    await world.seeker.call('POST', '/me/deletion');
    world.deleted = true;
    world.pairs.forEach(endAll);
  },
  purge: ({ operator, seeker }) => operator.call('POST', `/operator/deletions/${seeker.id}/purge`),
};

const WEIGHTS = { scout: 6, accept: 3, unblock: 3, waitAWeek: 3, toggleVisible: 3, favorite: 2 };
const ENDINGS = ['requestDeletion', 'purge'];
const action = fc.oneof(
  ...Object.keys(ACTIONS)
    .filter((name) => !ENDINGS.includes(name))
    .map((name) => ({ weight: WEIGHTS[name] ?? 1, arbitrary: fc.constant(name) })),
);
const story = fc.array(fc.tuple(action, fc.constantFrom(0, 0, 1)), { maxLength: 30, size: 'max' });

const RUNS = Number(process.env.DISCLOSURE_RUNS ?? 10);

/** Turns that chance seldom takes. */
const KNOWN_STORIES = [
  'favorite scout accept toggleVisible toggleVerified block unblock toggleVisible toggleVerified scout accept',
  'favorite scout toggleVisible toggleVerified accept waitAWeek waitAWeek toggleVerified accept runJobs',
].map((names) => [names.split(' ').map((name) => [name, 0])]);

test(
  'after any sequence of actions, each company gets what the table says',
  { timeout: RUNS * 30_000 },
  async () => {
    const server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
    onTestFinished(server.close);
    const companies = [await server.recruiter(), await server.recruiter()];
    const photo = await plainPicture().png().toBuffer();
    const rowsMet = new Set();
    let runs = 0;

    async function play(steps) {
      // A new month, for the scout quota.
      server.clock.advance(31 * DAY);
      const profile = { ...PROFILE, phone: '090-1234-5678', skills: [`skill-${++runs}-only`] };
      const pairs = companies.map((company) => ({ company, scouts: [] }));
      const [seeker, operator] = [await server.seeker(profile), await server.operator()];
      const world = { server, seeker, operator, profile, pairs, photo, day: 0 };
      await ACTIONS.togglePhoto(world);
      for (const pair of pairs) await setVerified(world, pair, true);

      for (const [name, index] of [...steps, ...ENDINGS.map((ending) => [ending, 0])]) {
        await ACTIONS[name](world, pairs[index]);
        for (const pair of pairs) {
          expect(await actualView(world, pair), `after ${name}`).toEqual(expectedView(world, pair));
          rowsMet.add(rowOf(world, pair));
        }
      }
    }

    await fc.assert(fc.asyncProperty(story, play), {
      seed: 3,
      numRuns: RUNS,
      examples: KNOWN_STORIES,
    });
    expect([...rowsMet].sort().join(' ')).toBe('blocked cautious codeOnly deleted identity public unknown');
  },
);
