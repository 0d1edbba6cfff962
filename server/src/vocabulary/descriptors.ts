import type { Listing, Skill } from './vocabulary';

/** The last one or two of these words. Japanese ones need no space. */
const endingIn = (...lines: string[]) =>
  new RegExp(`(?:(?: |(?![a-z]))(?:${lines.join(' ').replaceAll(' ', '|')})s?){1,2}$`);

/** What anyone does with any tool. */
const USE = endingIn(
  'engineer programmer coding usage えんじにあ ぷろぐらみんぐ ぷろぐらま 構築 導入 運用 活用 使用 利用',
  '設計 保守 実装 設定 環境 での開発 を用いた開発',
);
/** What a tool is. Not "server", "cloud", "studio" or "ads", which make other products. */
const KINDS =
  'platform tool app suite (?:web.|ui.|css.)?framework sdk api ide cms orm bi crm erp ats lms pos ehr emr hris ' +
  'hrms cad iac ai ml nlp etl siem blockchain bundler linter formatter つーる そふと';
const KIND = endingIn(KINDS);
/** Not after an everyday word: "greenhouse monitoring" names no product. */
const KIND_OR_PURPOSE = endingIn(
  KINDS,
  'application system service engine editor protocol board workspace workflow dashboard wiki cache monitoring',
  'testing automation integration deployment visualization messaging authentication auth payment accounting',
  'logging streaming (?:project|state).management load.testing 決済',
);
const LANGUAGE = '(?:python|java|javascript|typescript|js|php|ruby|rust|kotlin|golang|go|nodejs)';
const IN_A_LANGUAGE = new RegExp(`^${LANGUAGE} | ${LANGUAGE}$`);
/** Not "strategy", "process" or "management", which make other work. */
const FILLER = endingIn('method activity activities duty duties task concept');
const MOST_RELATIVES = 1;

/** Returns a look-up of a listed name beside words that only describe it: "Jest testing", "Kanban method". */
export function descriptorRules({ names, everydayWords, lookUp }: Listing) {
  const skillsByStart = new Map<string, Set<Skill>>();

  function indexStarts() {
    for (const { words, skill } of names)
      for (let count = 1; count < Math.min(words.length, 3); count++) {
        const start = words.slice(0, count).join('');
        skillsByStart.set(start, (skillsByStart.get(start) ?? new Set()).add(skill));
      }
  }

  /** Python and Salesforce start other skills' names, so "Python testing" may be one more of those. */
  function standsAlone(skill: Skill): boolean {
    if (skillsByStart.size === 0) indexStarts();
    const relatives = new Set(skill.spellings.flatMap((start) => [...(skillsByStart.get(start) ?? [])]));
    relatives.delete(skill);
    return relatives.size <= MOST_RELATIVES;
  }

  return (words: string[]): Skill | undefined => {
    const less = (descriptor: RegExp) => words.join(' ').replace(descriptor, '').replaceAll(' ', '');
    const toolIn = (rest: string) => (rest.length > 2 && lookUp(rest)?.isTool ? lookUp(rest) : undefined);
    const lessPurpose = less(KIND_OR_PURPOSE);
    const described =
      toolIn(less(KIND)) ??
      toolIn(less(IN_A_LANGUAGE)) ??
      (everydayWords.has(lessPurpose) ? undefined : toolIn(lessPurpose)) ??
      lookUp(less(/ framework$/));
    if (described && standsAlone(described)) return described;
    const subject = lookUp(less(FILLER));
    return subject && !subject.isTool ? subject : toolIn(less(USE));
  };
}
