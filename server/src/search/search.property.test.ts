import { DAY, HOUR, MINUTE } from '@job-scouting/contract/time';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { ERA_SIZE, SLICE_SIZE } from '../db/search';
import { searchPath, skipOrdinals } from '../testing/searching';
import { PROFILE, startTestServer } from '../testing/server';
import { mergeThinEras } from './merging-eras';

/** The model knows no tokens: only which spellings mean the same. */
const MEANINGS = [
  ['Go', 'golang'],
  ['PostgreSQL', 'ポスグレ'],
  ['k8s', 'Kubernetes'],
  ['着付け'],
  ['Marlowick'],
];
const meaningOf = (word) => MEANINGS.find((spellings) => spellings.includes(word));
const hasMeaning = (words, typed) => words.some((word) => meaningOf(word) === meaningOf(typed));

const EMPLOYER = 'Marlowick';
const SEEKERS = 14;

const words = (maxLength) =>
  fc.uniqueArray(fc.constantFrom(...MEANINGS.flat()), { maxLength, selector: meaningOf });
const seldom = (values) =>
  fc.oneof({ arbitrary: fc.constant([]), weight: 3 }, { arbitrary: values, weight: 1 });
const jobTypes = fc.subarray(['legal', 'sales']);

const step = fc.record({
  who: fc.nat(SEEKERS - 1),
  gap: fc.constantFrom(0, SLICE_SIZE, ERA_SIZE - 2, 3 * ERA_SIZE),
  wait: fc.constantFrom(MINUTE, 7 * HOUR + MINUTE),
  edit: fc.record(
    {
      jobTypes,
      skills: words(4),
      intro: words(3),
      gradYear: fc.constantFrom(null, 2027),
      visible: fc.constantFrom(true, true, true, false),
    },
    { requiredKeys: [] },
  ),
  empties: fc.nat(9).map((draw) => draw === 5),
  also: fc.constantFrom('nothing', 'nothing', 'nothing', 'hide', 'pass', 'favorite'),
  asker: fc.constantFrom('friendly', 'friendly', 'employer', 'unverified'),
  query: fc.record({
    q: words(2),
    skill: seldom(words(1)),
    anySkill: fc.oneof(fc.constant([]), words(4)),
    notSkill: seldom(words(1)),
    jobType: seldom(jobTypes),
    gradYear: seldom(fc.constant([2027])),
    exclude: seldom(fc.constant(['favorited'])),
    sort: fc.constantFrom([], [], ['match'], ['newest']),
    limit: fc.constantFrom(1, 2, 3),
  }),
});

/** A seeker as the rules describe them, with a place in the order for each kind of company. */
function modelSeeker(account) {
  const profile = { jobTypes: [], skills: [], intro: [], gradYear: null, visible: false };
  return { account, profile, places: new Map(), hides: false, passed: false, favorited: false };
}

function cardOf({ profile: { visible: _, ...card } }, verified) {
  return verified ? card : { ...card, intro: [] };
}

const isEmpty = ({ jobTypes, skills, intro }) => jobTypes.length + skills.length + intro.length === 0;

function place(seeker, turn, now) {
  for (const verified of seeker.profile.visible ? [true, false] : []) {
    const card = cardOf(seeker, verified);
    const old = seeker.places.get(verified) ?? { turn, shown: JSON.stringify(card), liftedAt: -Infinity };
    const lifts = old.shown !== JSON.stringify(card) && !isEmpty(card) && now - old.liftedAt >= DAY;
    seeker.places.set(verified, {
      ...old,
      shown: JSON.stringify(card),
      ...(lifts && { turn, liftedAt: now }),
    });
  }
}

function bruteForce(seekers, asker, query) {
  const verified = asker !== 'unverified';
  const anyOf = (wanted, has) => wanted.length === 0 || wanted.some(has);
  return seekers
    .flatMap((seeker) => {
      const card = cardOf(seeker, verified);
      const indexed = (typed) => typed.filter((word) => !(seeker.hides && word === EMPLOYER));
      const isSkill = (typed) => hasMeaning(indexed(card.skills), typed);
      const isLeftOut =
        asker === 'friendly' ? seeker.passed || (seeker.favorited && query.exclude.length > 0) : seeker.hides;
      const matches =
        seeker.profile.visible &&
        !isLeftOut &&
        query.q.every((typed) => isSkill(typed) || hasMeaning(indexed(card.intro), typed)) &&
        query.skill.every(isSkill) &&
        anyOf(query.anySkill, isSkill) &&
        !query.notSkill.some(isSkill) &&
        anyOf(query.jobType, (id) => card.jobTypes.includes(id)) &&
        anyOf(query.gradYear, (year) => card.gradYear === year);
      const merits = query.sort[0] === 'newest' ? 0 : [...query.q, ...query.anySkill].filter(isSkill).length;
      const score = isEmpty(card) ? -1 : merits;
      return matches
        ? { code: seeker.account.publicCode, score, turn: seeker.places.get(verified).turn }
        : [];
    })
    .sort((a, b) => b.score - a.score || b.turn - a.turn);
}

test('results, order, pages and counts are those of a brute-force model', { timeout: 180_000 }, async () => {
  const server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  onTestFinished(server.close);
  server.clock.stop();
  const askers = {
    friendly: await server.recruiter(),
    employer: await server.recruiter({ name: EMPLOYER }),
    unverified: await server.recruiter({ verified: false }),
  };
  const seekers = [];
  while (seekers.length < SEEKERS) seekers.push(modelSeeker(await server.seeker({ visible: false })));

  async function toggle(seeker, mark, path) {
    if (!seeker.profile.visible) return;
    seeker[mark] = !seeker[mark];
    await askers.friendly[seeker[mark] ? 'put' : 'delete'](`/${path}/${seeker.account.publicCode}`);
  }
  const actions = {
    nothing: () => undefined,
    pass: (seeker) => toggle(seeker, 'passed', 'passes'),
    favorite: (seeker) => toggle(seeker, 'favorited', 'favorites'),
    async hide(seeker) {
      if (seeker.hides) await seeker.account.delete(`/me/hidden-from/${seeker.hides.id}`);
      seeker.hides = !seeker.hides && (await seeker.account.post('/me/hidden-from', { name: EMPLOYER }));
    },
  };

  const covered = { paged: 0, reordered: 0, empty: 0 };
  for (const [turn, { who, gap, wait, edit, empties, also, asker, query }] of fc
    .sample(fc.noBias(step), { seed: 18, numRuns: 250 })
    .entries()) {
    const seeker = seekers[turn < SEEKERS ? turn : who];
    server.clock.advance(wait);
    await skipOrdinals(server, gap);
    Object.assign(
      seeker.profile,
      edit,
      turn < SEEKERS && { visible: true },
      empties && { jobTypes: [], skills: [], intro: [] },
    );
    await seeker.account.put('/me/profile', {
      ...PROFILE,
      ...seeker.profile,
      intro: seeker.profile.intro.join(', '),
    });
    place(seeker, turn, Date.parse(server.now()));
    await actions[also](seeker);
    await mergeThinEras(server.context);

    const expected = bruteForce(seekers, asker, query);
    const ask = (cursor = []) => askers[asker].get(searchPath({ ...query, q: query.q.join(' '), cursor }));
    const pages = [await ask()];
    while (pages.at(-1).nextCursor) pages.push(await ask(pages.at(-1).nextCursor));
    const found = pages.flatMap(({ items }) => items.map(({ seeker }) => seeker.publicCode));
    expect(found, `turn ${turn}`).toEqual(expected.map(({ code }) => code));
    expect(pages).toHaveLength(Math.ceil(expected.length / query.limit) || 1);
    expect(pages[0]).toMatchObject({ total: expected.length, totalCapped: false });

    if (pages.length > 1) covered.paged++;
    if (expected.some((one, at) => one.turn < expected[at + 1]?.turn)) covered.reordered++;
    if (expected.some(({ score }) => score < 0)) covered.empty++;
  }
  for (const [kind, searches] of Object.entries(covered)) expect(searches, kind).toBeGreaterThan(10);
});
