import { fold } from '@job-scouting/contract/text';
import { tokensIn, type Condition } from './conditions';
import { respell } from './spelling';
import { TOKEN, valueOf } from './tokens';
import type { Vocabulary } from './vocabulary';

/** Of English and Japanese. A word in another script leaves an empty clue, which every sentence holds. */
const lettersOf = (text: string) => text.replaceAll('&', 'and').replace(/[^a-z\dぁ-ゖ一-鿿\n]+/g, '');

/** Letters that any text with this token holds. A word ending can change the last few. */
function cluesTo({ names }: Vocabulary, token: string): string[] {
  const value = valueOf(token) ?? '';
  const spellings =
    token === TOKEN.mention(value)
      ? names.filter(({ skill }) => skill.key === value).map(({ spelling }) => spelling)
      : [value];
  return spellings.map((spelling) =>
    respell(lettersOf(spelling)).replace(/(?<=[a-z]{4})[a-z]{1,3}$|(?<=[a-z])[ie]{1,2}$/, ''),
  );
}

/** Returns a quick test that leaves the sentences worth reading in full, which costs ten times as much. */
export function sieveFor(vocabulary: Vocabulary, conditions: Condition[]) {
  const tokens = [...new Set(conditions.flatMap(tokensIn))];
  const anyClue = new RegExp(tokens.flatMap((token) => cluesTo(vocabulary, token)).join('|'));
  return (sentences: string[]) => {
    const spelled = respell(lettersOf(fold(sentences.join('\n')))).split('\n');
    return sentences.filter((_, at) => anyClue.test(spelled[at] ?? ''));
  };
}
