import { splitSkills } from '@job-scouting/contract/skill-list';
import type { Cutter } from './cutting';
import { remembered } from './remembered';
import { respell, spellingOf } from './spelling';
import { occurrencesIn, stemToken, TOKEN } from './tokens';
import { spell, unitsOf } from './units';
import type { Vocabulary } from './vocabulary';

/** A tag such as "HTML/CSS" or "English (business)" is also each known skill in it. */
function skillsInTag({ lookUp }: Vocabulary, tag: string): string[] {
  const isKnown = (label: string) => lookUp(spellingOf(label)) !== undefined;
  const listed = splitSkills(tag);
  return (listed.length > 0 ? listed : [tag]).flatMap((label) => {
    if (isKnown(label)) return label;
    const parts = label.split(/[/／・&()（）]/).map((part) => part.trim());
    // Single letters, as in "A/R", abbreviate something else.
    return [label, ...(parts.some(({ length }) => length > 1) ? parts.filter(isKnown) : [])];
  });
}

/** The skills that a card's tag stands for, and the keywords that find it. */
export function readTagAnew(vocabulary: Vocabulary, tag: string, cutNames?: Cutter) {
  const whole = unitsOf(tag);
  const units =
    cutNames?.(whole, vocabulary.listed.has(vocabulary.keyOf(tag)) ? 'knownSkill' : 'text') ?? whole;
  const labels =
    units.length === whole.length
      ? skillsInTag(vocabulary, tag)
      : [vocabulary.lookUp(respell(spell(units)))?.usualName ?? []].flat();
  const skills = labels.map((label) => ({ label, key: vocabulary.writtenKeyOf(label) }));
  const keys = skills.map(({ key }) => vocabulary.keyOfWritten(key));
  // As one word too, so that "snowpipe" finds "Snow Pipe".
  const asOneWord = keys.flatMap((key) => {
    if (vocabulary.listed.has(key)) return TOKEN.mention(key);
    return /^[a-z\d]+$/.test(key) ? stemToken(key) : [];
  });
  const words = [...occurrencesIn(vocabulary, units, 'label').map(({ token }) => token), ...asOneWord];
  const exact = keys.map(TOKEN.skill);
  return { skills, words, exact, rankTokens: [...exact, ...words.map(TOKEN.inSkills)] };
}

const tagReaders = new WeakMap<Vocabulary, (tag: string) => ReturnType<typeof readTagAnew>>();

export function readTag(vocabulary: Vocabulary, tag: string) {
  const read = tagReaders.get(vocabulary) ?? remembered((text) => readTagAnew(vocabulary, text));
  tagReaders.set(vocabulary, read);
  return read(tag);
}
