import { isBlank } from './text';

/** A comma inside brackets or inside a number parts nothing: "Excel (macros, pivots)", "10,000 words". */
const ITEM = /(?:[(（][^()（）\n]{0,40}[)）]|\d,(?=\d{3})|[^,;|•\t\r\n、，､；｜،])+/g;
const BULLET = /^\s*(?:[・･●■]|[-*]\s|\d{1,2}[.)]\s)/;

/** The skills in a typed or pasted list. */
export function splitSkills(typed: string): string[] {
  return (typed.match(ITEM) ?? [])
    .map((item) => item.replace(BULLET, '').trim())
    .filter((item) => !isBlank(item));
}
