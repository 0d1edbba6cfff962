import { DAY } from '@job-scouting/contract/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { expectedView, hasCard, hidesFrom, isFindable, openScout, rowOf } from '../testing/disclosure/model';
import { plainPicture } from '../testing/pictures';
import { OFFER } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

async function actualView({ publicCode, profile }, { company }) {
  const [skill] = profile.skills;
  const [card, search, suggestions, favorites, interested, scouts, photo, notes] = await Promise.all([
    company.call('GET', `/seekers/${publicCode}`),
    company.get(`/seekers?skill=${skill}`),
    company.get(`/skills?q=${skill}`),
    company.get('/favorites'),
    company.get('/favorites?interested=true'),
    company.get('/scouts'),
    company.call('GET', `/seekers/${publicCode}/photo`),
    company.call('GET', `/seekers/${publicCode}/notes`),
  ]);
  const seekers = ({ items }) => items.map(({ seeker }) => seeker);
  return {
    card: card.body.seeker ?? card.status,
    search: seekers(search),
    total: search.total,
    suggestions: suggestions.items,
    favorites: seekers(favorites),
    interested: seekers(interested),
    scouts: seekers(scouts),
    photo: photo.status,
    notes: notes.body.items?.map(({ text }) => text).sort() ?? notes.status,
  };
}

/** Whether the seeker's own write went through. Only a suspension may refuse it. */
async function writes(world, ...request) {
  const { status, body } = await world.seeker.call(...request);
  if (status >= 400) expect([world.suspended, body.code]).toEqual([true, 'SUSPENDED']);
  return status < 400 && (body ?? true);
}

async function save(world, changes) {
  if (await writes(world, 'PUT', '/me/profile', { ...world.profile, ...changes }))
    Object.assign(world.profile, changes);
}

const toggling = (field) => (world) => save(world, { [field]: !world.profile[field] });

/** Tries a move on the latest scout, whether or not the rules allow it. Returns that scout if it may move. */
async function tryMove(world, pair, side, move) {
  const mover = side === world ? world.seeker : pair.company;
  if (pair.scouts.length > 0) await mover.call('POST', `/scouts/${pair.scouts.at(-1).id}/${move}`);
  return (!side.suspended && openScout(world, pair)) || {};
}

function endScouts(pair) {
  for (const scout of pair.scouts) scout.answered = true;
  pair.revealed = false;
}

async function toggleSuspended({ operator }, subject, path) {
  await operator.post(`/operator/${path}/${subject.suspended ? 'restore' : 'suspend'}`, {
    reason: 'A report',
  });
  subject.suspended = !subject.suspended;
}

const answering = (answer) => async (world, pair) => {
  const { status } = await world.seeker.call('PUT', `/me/favorited-by/${pair.company.companyId}`, { answer });
  if (status < 400) pair.interested = answer === 'interested';
};

/** A company that the seeker then hides from must hear nothing of these. */
const PRIVATE_ACTIONS = {
  toggleVisible: toggling('visible'),
  toggleHideFromEmployer: toggling('hideFromEmployer'),
  togglePhotoAfterAccept: toggling('photoAfterAccept'),
  edit: (world) => save(world, { gradYear: world.profile.gradYear + 1, intro: `${world.profile.intro}!` }),
  workThere: (world, { name }) =>
    save(world, { schoolOrEmployer: world.profile.schoolOrEmployer === name ? '' : name }),
  async togglePhoto(world) {
    const request = world.profile.photoUrl ? ['DELETE', '/me/photo'] : ['PUT', '/me/photo', world.picture];
    const saved = await writes(world, ...request);
    if (!saved) return;
    world.profile.photoUrl = saved.photoUrl;
    for (const { lastSeen, revealed } of world.pairs)
      if (lastSeen.photoAfterAccept && !revealed) lastSeen.photoUrl = null;
  },
  async toggleName(world, { name }) {
    const { id } = await world.seeker.post('/me/hidden-from', { name });
    if (!world.hiddenNames.includes(name)) world.hiddenNames.push(name);
    else if (await writes(world, 'DELETE', `/me/hidden-from/${id}`))
      world.hiddenNames = world.hiddenNames.filter((other) => other !== name);
  },
};

/** Each makes its call even when the model says that it must be refused. */
const ACTIONS = {
  ...PRIVATE_ACTIONS,
  changeName: (world) => save(world, { fullName: `${world.profile.fullName}x` }),
  async toggleVerified({ operator }, pair) {
    const path = `/operator/companies/${pair.company.companyId}/${pair.verified ? 'unverify' : 'verify'}`;
    await operator.post(path, { namesake: true });
    pair.verified = !pair.verified;
    if (pair.verified) pair.checkedNames.push(pair.name);
  },
  async rename({ names }, pair) {
    Object.assign(pair, { name: names[(names.indexOf(pair.name) + 1) % names.length], verified: false });
    await pair.company.put('/company', { name: pair.name, industry: 'software', area: 'tokyo' });
  },
  async favorite(world, pair) {
    await pair.company.call('PUT', `/favorites/${world.publicCode}`);
    pair.favorite ||= hasCard(world, pair);
  },
  async unfavorite(world, pair) {
    await pair.company.call('DELETE', `/favorites/${world.publicCode}`);
    pair.favorite &&= !hasCard(world, pair);
  },
  sayInterested: answering('interested'),
  dismiss: answering('dismissed'),
  async view(world, pair) {
    const { status } = await pair.company.call('POST', `/seekers/${world.publicCode}/view`);
    expect(status < 400).toBe(hasCard(world, pair));
  },
  async note(world, pair) {
    const text = `Note ${pair.notes.length}`;
    await pair.company.call('POST', `/seekers/${world.publicCode}/notes`, { text });
    if (hasCard(world, pair)) pair.notes.push({ text, duringReveal: pair.revealed });
  },
  async download(world, pair) {
    const { text } = await pair.company.call('GET', '/company/candidates.csv');
    expect(text.includes(PROFILE.email)).toBe(rowOf(world, pair) === 'identity');
  },
  async scout(world, pair) {
    const { status, body } = await pair.company.call('POST', '/scouts', {
      ...OFFER,
      publicCode: world.publicCode,
    });
    if (body.code !== 'SCOUT_WAIT')
      expect(status === 200).toBe(pair.verified && isFindable(world, pair) && !openScout(world, pair));
    if (status === 200) pair.scouts.push({ id: body.id, day: world.day, answered: false });
  },
  async accept(world, pair) {
    const scout = await tryMove(world, pair, world, 'accept');
    if (scout.id && pair.verified) scout.answered = scout.accepted = pair.revealed = true;
  },
  decline: async (world, pair) => void ((await tryMove(world, pair, world, 'decline')).answered = true),
  withdraw: async (world, pair) => void ((await tryMove(world, pair, pair, 'withdraw')).answered = true),
  async takeNameBack({ seeker }, pair) {
    const scout = pair.scouts.findLast(({ accepted }) => accepted);
    if (scout) await seeker.post(`/scouts/${scout.id}/end`, { hideName: true });
    pair.revealed = false;
  },
  async block({ seeker }, pair) {
    await seeker.put(`/me/blocks/${pair.company.companyId}`);
    Object.assign(pair, { blockedAs: pair.blockedAs ?? pair.name, favorite: false, interested: false });
    endScouts(pair);
  },
  async unblock(world, pair) {
    if (await writes(world, 'DELETE', `/me/blocks/${pair.company.companyId}`)) delete pair.blockedAs;
  },
  suspendSeeker: (world) => toggleSuspended(world, world, `seekers/${world.publicCode}`),
  async suspendCompany(world, pair) {
    await toggleSuspended(world, pair, `companies/${pair.company.companyId}`);
    endScouts(pair);
  },
  async waitAWeek(world) {
    world.server.clock.advance(7 * DAY);
    world.day += 7;
  },
  runJobs: (world) => world.server.runJobs(),
  async requestDeletion(world) {
    await world.seeker.post('/me/deletion');
    world.deleted = true;
  },
  purge: ({ operator, seeker }) => operator.call('POST', `/operator/deletions/${seeker.id}/purge`),
};

const WEIGHTS = { scout: 8, accept: 4, edit: 4, unblock: 3, toggleVerified: 3, favorite: 3, workThere: 2 };
const ENDINGS = ['requestDeletion', 'purge'];
const action = fc.oneof(
  ...Object.keys(ACTIONS)
    .filter((name) => !ENDINGS.includes(name))
    .map((name) => ({ weight: WEIGHTS[name] ?? 1, arbitrary: fc.constant(name) })),
);
const story = fc.array(fc.tuple(action, fc.constantFrom(0, 0, 1)), { maxLength: 30, size: 'max' });

const RUNS = Number(process.env.DISCLOSURE_RUNS ?? 8);

/** Turns that chance seldom takes. A step with `2` is the second company's. */
const KNOWN_STORIES = [
  'note favorite scout accept note toggleVisible download takeNameBack download toggleVisible suspendCompany suspendCompany',
  'favorite sayInterested scout toggleVisible toggleVerified accept waitAWeek waitAWeek toggleVerified accept runJobs',
  'scout accept workThere edit togglePhoto rename toggleVerified toggleHideFromEmployer toggleName edit',
  'scout block2 toggleVerified edit toggleVerified rename edit toggleVerified edit unblock2 suspendSeeker',
].map((steps) => [steps.split(' ').map((step) => [step.replace('2', ''), Number(step.endsWith('2'))])]);

async function newWorld(server, run) {
  const names = ['Alder', 'Birch', 'Cedar'].map((tree) => `${tree} Mill ${run}`);
  const switches = { hideFromEmployer: true, photoAfterAccept: false };
  const profile = { ...PROFILE, ...switches, phone: '090-1234-5678', skills: [`skill-${run}-only`] };
  const [seeker, operator] = [await server.seeker(profile), await server.operator()];
  const picture = await plainPicture().png().toBuffer();
  profile.photoUrl = (await seeker.put('/me/photo', picture)).photoUrl;
  const pairs = [];
  for (const name of names.slice(0, 2)) {
    const company = await server.recruiter({ name });
    const socket = await openSocket(server.url, company);
    const history = { checkedNames: [name], scouts: [], notes: [], lastSeen: { ...profile } };
    pairs.push({ company, socket, name, verified: true, ...history });
  }
  const { publicCode } = seeker;
  return { server, seeker, operator, picture, names, publicCode, profile, hiddenNames: [], pairs, day: 0 };
}

async function takeStep(world, name, pair) {
  if (name === 'rename' && pair.suspended) return;
  await ACTIONS[name](world, pair);
  for (const each of world.pairs) {
    const heard = await each.socket.heard('changed');
    each.socket.forget();
    if (!hidesFrom(world, each)) each.lastSeen = { ...world.profile };
    else if (name in PRIVATE_ACTIONS) expect(heard, `events after ${name}`).toEqual([]);
    expect(await actualView(world, each), `after ${name}`).toEqual(expectedView(world, each));
  }
}

test(
  'after any sequence of actions, each company gets what the table says',
  { timeout: RUNS * 30_000 },
  async () => {
    const server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
    onTestFinished(server.close);
    const rowsMet = new Set();
    let runs = 0;

    async function play(steps) {
      const world = await newWorld(server, ++runs);
      for (const [name, index] of [...steps, ...ENDINGS.map((ending) => [ending, 0])]) {
        await takeStep(world, name, world.pairs[index]);
        for (const pair of world.pairs) rowsMet.add(rowOf(world, pair));
      }
    }

    await fc.assert(fc.asyncProperty(story, play), { seed: 3, numRuns: RUNS, examples: KNOWN_STORIES });
    expect([...rowsMet].sort().join(' ')).toBe('cautious codeOnly gone identity public unknown');
  },
);
