import type { Seeker } from '@job-scouting/contract/profiles';
import type { Match } from '@job-scouting/contract/search';
import { readTag } from '../vocabulary/tags';
import { evidenceFor, holds } from '../vocabulary/conditions';
import { readKeywords, skillToken } from '../vocabulary/keywords';
import { sieveFor, type Sifted } from '../vocabulary/sieve';
import { occurrencesIn, TOKEN, valueOf, type Occurrence } from '../vocabulary/tokens';
import { unitsOf } from '../vocabulary/units';
import type { Vocabulary } from '../vocabulary/vocabulary';
import type { Plan } from './plan';

const SENTENCE_END = /\n|(?<=[。！？])|(?<=[.!?])\s/;
/** A card shows one line, so the first match must come early in it: after a few words, or a few characters. */
const LEAD_IN = /(?<=\s)[ -~]{0,20}$|[^\s\p{M}]?[^\s -~]{0,7}$/u;

function inParts(sentence: string, marks: Occurrence[]): Match['line'] {
  const parts: Match['line'] = [];
  const isMarked = new Array<boolean>(sentence.length).fill(false);
  for (const { start, end } of marks) isMarked.fill(true, start, end);
  for (const [at, marked] of isMarked.entries()) {
    const last = parts.at(-1);
    if (last?.marked === marked) last.text += sentence.charAt(at);
    else parts.push({ text: sentence.charAt(at), marked });
  }
  const [lead, ...rest] = parts;
  if (!lead || lead.marked) return parts;
  const shown = LEAD_IN.exec(` ${lead.text}`)?.[0] ?? '';
  return [{ text: shown === lead.text ? shown : `…${shown}`, marked: false }, ...rest];
}

/** A word's pairs of characters overlap. One that stands alone is part of another word, as エン is of フロントエンド. */
function withoutStrays(found: Occurrence[]): Occurrence[] {
  const pairs = found.filter(({ token }) => token === TOKEN.pair(valueOf(token) ?? ''));
  const strays = pairs.filter(({ start }) => !pairs.some((other) => Math.abs(other.start - start) === 1));
  return strays.length === pairs.length ? found : found.filter((one) => !strays.includes(one));
}

/** The first of the sentences that have the most of what was asked for. */
function bestLine(vocabulary: Vocabulary, sentences: Sifted): Match['line'] {
  let best = { sentence: '', marks: [] as Occurrence[], answered: 0 };
  for (const { sentence, mayMeet } of sentences) {
    if (mayMeet.length <= best.answered) continue;
    const occurrences = occurrencesIn(vocabulary, unitsOf(sentence), 'prose');
    const tokens = occurrences.map(({ token }) => token);
    const evidence = mayMeet
      .map((condition) => evidenceFor(condition, tokens))
      .filter(({ length }) => length > 0);
    if (evidence.length <= best.answered) continue;
    best = {
      sentence,
      marks: evidence.flatMap((shown) =>
        withoutStrays(occurrences.filter(({ token }) => shown.includes(token))),
      ),
      answered: evidence.length,
    };
  }
  return inParts(best.sentence, best.marks);
}

/** Says why a card was found, from that card alone. A search by no word or skill needs no reason. */
export function explainerOf(vocabulary: Vocabulary, { keywords, skills }: Plan) {
  if (keywords.length + skills.length === 0) return undefined;
  const wanted = skills.map((typed) => ({
    asTag: skillToken(vocabulary, typed),
    inIntro: readKeywords(vocabulary, typed).match,
  }));
  const inSkills = [...keywords, ...wanted.map(({ asTag }) => asTag)];
  const sift = sieveFor(vocabulary, [...keywords, ...wanted.map(({ inIntro }) => inIntro)]);

  function tokensOf(tag: string): string[] {
    const { words, exact } = readTag(vocabulary, tag);
    return [...words, ...exact];
  }

  return (seeker: Seeker): Match => {
    const tags = seeker.skills
      .map((tag) => ({ tag, tokens: tokensOf(tag) }))
      .filter(({ tokens }) => inSkills.some((condition) => holds(condition, tokens)));
    const held = wanted.filter(({ asTag }) => tags.some(({ tokens }) => tokens.includes(asTag)));
    const asked = keywords.length > 0 ? keywords : held.map(({ inIntro }) => inIntro);
    return {
      skills: tags.map(({ tag }) => tag),
      line: bestLine(vocabulary, sift(seeker.intro.split(SENTENCE_END), asked)),
    };
  };
}
