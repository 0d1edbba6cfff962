import type { ProfileInput } from '@job-scouting/contract/profiles';

// This restates docs/who-sees-what.md, and shares no rule with the server.

type Profile = Required<ProfileInput> & { photoUrl: string | null };

interface Pair {
  name: string;
  checkedNames: string[];
  verified: boolean;
  suspended?: boolean;
  /** The name that it had when it was blocked. */
  blockedAs?: string;
  revealed?: boolean;
  favorite?: boolean;
  interested?: boolean;
  scouts: { day: number; answered: boolean }[];
  notes: { text: string; duringReveal: boolean }[];
  lastSeen: Profile;
}

interface World {
  publicCode: string;
  profile: Profile;
  hiddenNames: string[];
  suspended?: boolean;
  deleted?: boolean;
  pairs: Pair[];
  day: number;
}

export function hidesFrom({ profile, hiddenNames, pairs }: World, pair: Pair): boolean {
  const isChecked = (name: string) => pairs.some(({ checkedNames }) => checkedNames.includes(name));
  const names = [
    ...[profile.schoolOrEmployer].filter((name) => profile.hideFromEmployer && isChecked(name)),
    ...hiddenNames,
    ...pairs.flatMap(({ blockedAs, checkedNames }) => (blockedAs ? [blockedAs, ...checkedNames] : [])),
  ];
  return names.some((name) => !pair.verified || pair.checkedNames.includes(name));
}

export const openScout = (world: World, pair: Pair) =>
  pair.scouts.find((scout) => !scout.answered && world.day < scout.day + 14);

const isGone = (world: World, pair: Pair) => Boolean(world.deleted || pair.blockedAs || pair.suspended);

export const isFindable = (world: World, pair: Pair) =>
  world.profile.visible && !world.suspended && !isGone(world, pair) && !hidesFrom(world, pair);

export function rowOf(world: World, pair: Pair) {
  if (isGone(world, pair)) return 'gone';
  if (pair.revealed) return 'identity';
  if (isFindable(world, pair) || openScout(world, pair)) return pair.verified ? 'public' : 'cautious';
  return pair.scouts.length > 0 ? 'codeOnly' : 'unknown';
}

export const hasCard = (world: World, pair: Pair) =>
  ['identity', 'public', 'cautious'].includes(rowOf(world, pair));

function seekerFor(world: World, pair: Pair) {
  const { fullName, email, phone } = world.profile;
  const { gradYear, jobTypes, areas, skills, intro, schoolOrEmployer, photoUrl } = pair.lastSeen;
  const empty = { photoUrl: null, gradYear: null, jobTypes: [], areas: [], skills: [] };
  const codeOnly = { publicCode: world.publicCode, ...empty, intro: '', schoolOrEmployer: '' };
  const cautious = { ...codeOnly, gradYear, jobTypes, areas, skills };
  const shown = {
    ...cautious,
    intro,
    schoolOrEmployer,
    photoUrl: pair.lastSeen.photoAfterAccept ? null : photoUrl,
  };
  const identity = { ...shown, photoUrl, fullName, email, phone };
  return { identity, public: shown, cautious, codeOnly, gone: null, unknown: null }[rowOf(world, pair)];
}

/** All that the company should get, by every way that it has of looking. */
export function expectedView(world: World, pair: Pair) {
  const seeker = seekerFor(world, pair);
  const card = hasCard(world, pair) ? seeker : null;
  const found = isFindable(world, pair) ? [seeker] : [];
  const inReach = pair.notes.filter(({ duringReveal }) => !duringReveal || pair.revealed);
  return {
    card: card ?? 404,
    search: found,
    total: found.length,
    suggestions: found.flatMap(() => world.profile.skills),
    favorites: card && pair.favorite ? [card] : [],
    interested: card && pair.favorite && pair.interested ? [card] : [],
    scouts: pair.scouts.map(() => seeker),
    photo: card?.photoUrl ? 200 : 404,
    notes: card ? inReach.map(({ text }) => text).sort() : 404,
  };
}
