/** Each word with its short forms, and with the other forms that name the same work. */
const FORMS = [
  'operation ops, corporate corp, marketing mktg, management mgt manage managing, administration admin',
  'certification cert certificate certified, communication comm, organizational org organization, technical tech',
  'development dev develop developing, analysis analytic analyze analyzing, sale selling',
  'recruiting recruitment, testing test, modeling model, mapping map',
  'planning plan, auditing audit, advertising advertisement, application app, investment investing',
  'financial finance, strategy strategic, reporting report, forecasting forecast, engineering eng',
].flatMap((line) => line.split(', ').map((forms) => forms.split(' ')));
const USUAL_FORM = new Map(FORMS.flatMap(([usual = '', ...others]) => others.map((form) => [form, usual])));

const VERB = /^(?:manag|develop|analyz)(?:e|ing)?$/;
const LIGHT_VERB = /^(?:perform|conduct|apply)(?:ing)?$/;

function usualForm(word: string): string {
  const one = word.endsWith('s') ? word.replace(/ies$/, 'y').replace(/(?<=ss)es$|(?<=..[^sui])s$/, '') : word;
  return USUAL_FORM.get(one) ?? (/^(?:and|the)$/.test(one) ? '' : one);
}

/** The same for "Revenue ops" and "Revenue operation". A word alone says too little: "Ads", "Tests", "Models". */
export const wordingOf = (words: string[]) => (words.length > 1 ? words.map(usualForm).join('') : undefined);

/** As given, with a verb last, or turned round "of" or "and". No other order: research design is not design research. */
export function ordersOf(words: string[]): string[][] {
  const [first = '', ...rest] = words;
  if (LIGHT_VERB.test(first)) return [words, rest];
  if (VERB.test(first)) return [words, [...rest, first]];
  const at = words.findIndex((word) => word === 'of' || word === 'and');
  if (at < 1) return [words];
  const [before, after] = [words.slice(0, at), words.slice(at + 1)];
  if (words[at] === 'of') return [words, [...after, ...before]];
  return [words, [...after, 'and', ...before], [...after.slice(0, 1), 'and', ...before, ...after.slice(1)]];
}
