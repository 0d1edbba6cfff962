import type { Seeker } from '@job-scouting/contract/profiles';
import { isBlank } from '@job-scouting/contract/text';
import type { CatalogFile } from '../platform/config/catalog';
import { cutterOf } from './cutting';
import { pairTokensOf } from './skill-pairs';
import { readTag, readTagAnew } from './tags';
import { occurrencesIn, stemToken, TOKEN } from './tokens';
import { unitsOf } from './units';
import { vocabularyOf } from './vocabulary';

/** All that search knows of a card. Tokens may repeat. The companies in `hiddenNames` are cut from its text first. */
export function tokensOfCard(catalog: CatalogFile, card: Seeker, hiddenNames: string[]) {
  const vocabulary = vocabularyOf(catalog);
  const [intro, school] = [unitsOf(card.intro), unitsOf(card.schoolOrEmployer)];
  const cutNames =
    hiddenNames.length > 0
      ? cutterOf(vocabulary, hiddenNames, [intro, school, ...card.skills.map(unitsOf)])
      : undefined;
  const isEmpty = card.skills.length === 0 && card.jobTypes.length === 0 && isBlank(card.intro);
  const rankTokens = isEmpty ? [TOKEN.emptyCard] : [];
  const tokens = [
    TOKEN.anyone,
    stemToken(card.publicCode.toLowerCase()),
    ...card.jobTypes.map(TOKEN.jobType),
    ...card.areas.map(TOKEN.area),
    ...(card.gradYear === null ? [] : [TOKEN.gradYear(card.gradYear)]),
  ];
  const skills = [];
  const exact = [];
  for (const text of card.skills) {
    const tag = cutNames ? readTagAnew(vocabulary, text, cutNames) : readTag(vocabulary, text);
    skills.push(...tag.skills);
    exact.push(...tag.exact);
    rankTokens.push(...tag.rankTokens);
    tokens.push(...tag.words);
  }
  tokens.push(...rankTokens, ...pairTokensOf([...new Set(exact)]));
  for (const { id, label } of catalog.jobTypes)
    if (card.jobTypes.includes(id)) tokens.push(...readTag(vocabulary, label).words);
  for (const units of cutNames ? [cutNames(intro, 'text'), cutNames(school, 'school')] : [intro, school])
    for (const { token } of occurrencesIn(vocabulary, units, 'prose')) tokens.push(token);
  return { tokens, rankTokens, skills, isEmpty };
}
