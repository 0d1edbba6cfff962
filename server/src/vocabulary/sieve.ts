import { fold } from '@job-scouting/contract/text';
import { tokensIn, type Condition } from './conditions';
import { respell } from './spelling';
import { TOKEN, valueOf } from './tokens';
import type { Vocabulary } from './vocabulary';

/** Of English and Japanese. A word in another script leaves an empty clue, which every sentence holds. */
const lettersOf = (text: string) => text.replaceAll('&', 'and').replace(/[^a-z\dぁ-ゖ一-鿿\n]+/g, '');

/** Letters that any text with this token holds. A word ending or a job title can change the last few. */
function cluesTo({ listed }: Vocabulary, token: string): string[] {
  const value = valueOf(token) ?? '';
  const spellings = token === TOKEN.mention(value) ? (listed.get(value)?.spellings ?? [value]) : [value];
  return spellings.map((spelling) =>
    respell(lettersOf(spelling)).replace(
      /(?<=[a-z]{4})(?:istration|ment|[a-z]{1,3})$|(?<=[a-z])[ie]{1,2}$/,
      '',
    ),
  );
}

/** Returns a quick test of which conditions each sentence may meet. Reading one in full costs ten times as much. */
export function sieveFor(vocabulary: Vocabulary, conditions: Condition[]) {
  const anyClueTo = (condition: Condition) =>
    new RegExp([...new Set(tokensIn(condition))].flatMap((token) => cluesTo(vocabulary, token)).join('|'));
  const clues = new Map(conditions.map((condition) => [condition, anyClueTo(condition)]));
  return (sentences: string[], asked: Condition[]) =>
    respell(lettersOf(fold(sentences.join('\n'))))
      .split('\n')
      .map((spelled, at) => ({
        sentence: sentences[at]?.trim() ?? '',
        mayMeet: asked.filter((condition) => clues.get(condition)?.test(spelled)),
      }));
}

export type Sifted = ReturnType<ReturnType<typeof sieveFor>>;
