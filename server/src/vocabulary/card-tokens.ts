import type { Seeker } from '@job-scouting/contract/profiles';
import { splitSkills } from '@job-scouting/contract/skill-list';
import { isBlank } from '@job-scouting/contract/text';
import type { CatalogFile } from '../platform/config/catalog';
import { cutNothing, cutterOf } from './cutting';
import { pairTokensOf } from './skill-pairs';
import { remembered } from './remembered';
import { respell, spellingOf } from './spelling';
import { occurrencesIn, stemToken, TOKEN } from './tokens';
import { spell, unitsOf } from './units';
import { vocabularyOf, type Vocabulary } from './vocabulary';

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
function readTagAnew(vocabulary: Vocabulary, tag: string, cutNames = cutNothing) {
  const whole = unitsOf(tag);
  const units = cutNames(whole, 'skill');
  const labels =
    units.length === whole.length
      ? skillsInTag(vocabulary, tag)
      : [vocabulary.lookUp(respell(spell(units)))?.usualName ?? []].flat();
  const skills = labels.map((label) => ({ label, key: vocabulary.keyOf(label) }));
  // As one word too, so that "snowpipe" finds "Snow Pipe".
  const asOneWord = skills.flatMap(({ key }) => {
    if (vocabulary.listed.has(key)) return TOKEN.mention(key);
    return /^[a-z\d]+$/.test(key) ? stemToken(key) : [];
  });
  return {
    skills,
    words: [...occurrencesIn(vocabulary, units, 'label').map(({ token }) => token), ...asOneWord],
  };
}

const tagReaders = new WeakMap<Vocabulary, (tag: string) => ReturnType<typeof readTagAnew>>();

export function readTag(vocabulary: Vocabulary, tag: string) {
  const read = tagReaders.get(vocabulary) ?? remembered((text) => readTagAnew(vocabulary, text));
  tagReaders.set(vocabulary, read);
  return read(tag);
}

/** All that search knows of a card. The companies in `hiddenNames` are cut from its text first. */
export function tokensOfCard(catalog: CatalogFile, card: Seeker, hiddenNames: string[]) {
  const vocabulary = vocabularyOf(catalog);
  const [intro, school] = [unitsOf(card.intro), unitsOf(card.schoolOrEmployer)];
  const cutNames =
    hiddenNames.length > 0
      ? cutterOf(vocabulary, hiddenNames, [intro, school, ...card.skills.map(unitsOf)])
      : cutNothing;
  const tags = card.skills.map((tag) =>
    hiddenNames.length > 0 ? readTagAnew(vocabulary, tag, cutNames) : readTag(vocabulary, tag),
  );
  const skills = tags.flatMap((tag) => tag.skills);
  const skillWords = tags.flatMap((tag) => tag.words);
  const jobTypeWords = catalog.jobTypes
    .filter(({ id }) => card.jobTypes.includes(id))
    .flatMap(({ label }) => readTag(vocabulary, label).words);
  const isEmpty = card.skills.length === 0 && card.jobTypes.length === 0 && isBlank(card.intro);
  const skillTokens = [...new Set(skills.map(({ key }) => TOKEN.skill(key)))];
  const rankTokens = new Set([
    ...skillTokens,
    ...skillWords.map(TOKEN.inSkills),
    ...(isEmpty ? [TOKEN.emptyCard] : []),
  ]);
  const tokens = new Set([
    TOKEN.anyone,
    stemToken(card.publicCode.toLowerCase()),
    ...card.jobTypes.map(TOKEN.jobType),
    ...card.areas.map(TOKEN.area),
    ...(card.gradYear === null ? [] : [TOKEN.gradYear(card.gradYear)]),
    ...rankTokens,
    ...pairTokensOf(skillTokens),
    ...skillWords,
    ...jobTypeWords,
  ]);
  for (const units of [cutNames(intro, 'intro'), cutNames(school, 'school')])
    for (const { token } of occurrencesIn(vocabulary, units, 'prose')) tokens.add(token);
  return { tokens: [...tokens], rankTokens: [...rankTokens], skills, isEmpty };
}
