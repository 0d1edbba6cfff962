import type { CatalogFile } from '../platform/config/catalog';
import { inLatinLetters } from './spelled-letters';
import { spellingOf } from './spelling';

export interface Skill {
  /** The spelling of its usual name. */
  key: string;
  usualName: string;
  isTool: boolean;
}

const VERSION = /^(?:(?:v|ver|version|cs|cc)?\d{1,4}(?:\.\d+){0,2}[x+]?|cc)$/;
const LONGEST_VERSION = 14;
const KIND_OF_TOOL =
  /(?:js|lang|(?:programming)?language|programming|scripting|develop(?:ment|er)|framework|library|db|database|言語|開発)$/;
const FILLER =
  /(?:skills?|experience|knowledge|techniques|methodolog(?:y|ies)|の?(?:すきる|経験|知識|業務|能力|資格))$/;
/** A shorter word can change its meaning with an "s": Rails, Teams, pandas. */
const PLURAL = /(?<=.{6})(?:ies|(?<=ss)es|(?<=.{6}[^su])s)$/;
const TWO_NAMES = /^([^(（]+)[(（]([^(（]+)[)）]$/;
/** Dropped even from a skill that the catalogue lacks, since no two products differ by them alone. */
const NEVER_TELLING = /^apache(?=.{3})|(?<=.{3})js$/g;

const singular = (spelling: string) => spelling.replace(PLURAL, (ending) => (ending === 'ies' ? 'y' : ''));

/** The longest version first, since "Angular 17" is no version of "Angular 1". */
function withoutVersion(spelling: string): string[] {
  if (!/\d|cc$/.test(spelling)) return [];
  return Array.from({ length: LONGEST_VERSION }, (_, index) => index - LONGEST_VERSION)
    .filter((cut) => VERSION.test(spelling.slice(cut)))
    .map((cut) => spelling.slice(0, cut));
}

function createVocabulary({ tools, subjects, makers, everydayWords }: CatalogFile['skills']) {
  const names = [...tools, ...subjects].flatMap((group, index) => {
    const [usualName = ''] = group;
    const skill: Skill = { key: spellingOf(usualName), usualName, isTool: index < tools.length };
    return group.map((name) => ({
      name,
      spelling: spellingOf(name),
      words: name.split(' ').map(spellingOf),
      skill,
    }));
  });
  const listed = new Map(names.map(({ spelling, skill }) => [spelling, skill]));
  const inSingular = new Map(names.map(({ spelling, skill }) => [singular(spelling), skill]));
  const makerSpellings = makers.map(spellingOf);

  const withoutMaker = (spelling: string) =>
    makerSpellings.filter((maker) => spelling.startsWith(maker)).map(({ length }) => spelling.slice(length));

  function toolInside(spelling: string): Skill | undefined {
    for (const unversioned of [spelling, ...withoutVersion(spelling)]) {
      for (const name of new Set([unversioned, unversioned.replace(KIND_OF_TOOL, '')])) {
        for (const bare of [name, ...withoutMaker(name)]) {
          const skill = listed.get(bare);
          // Two letters and a number are seldom a version: "PS5" is no Photoshop, and "C2" no C.
          if (skill?.isTool && (bare.length > 2 || (bare === skill.key && spelling.length > 2))) return skill;
        }
      }
    }
    return undefined;
  }

  /** The catalogue's skill of this spelling, or of the one that a rule leads to. */
  const lookUp = (spelling: string) =>
    listed.get(spelling) ??
    inSingular.get(singular(spelling)) ??
    toolInside(spelling) ??
    listed.get(inLatinLetters(spelling) ?? spelling.replace(FILLER, ''));

  /** Two labels are of the same skill when their keys are the same. */
  function keyOf(label: string): string {
    const spelling = spellingOf(label);
    const [name, abbreviation] = (TWO_NAMES.exec(label)?.slice(1) ?? []).map((part) =>
      lookUp(spellingOf(part)),
    );
    const bare = spelling.replace(NEVER_TELLING, '');
    return (
      (lookUp(spelling) ?? (name === abbreviation ? name : undefined))?.key ??
      (listed.has(bare) ? spelling : singular(bare))
    );
  }

  return {
    names,
    listed,
    lookUp,
    keyOf,
    /** Every beginning of a listed spelling, so that a scan of a text knows when to give up. */
    beginnings: new Set(
      [...listed.keys()].flatMap((spelling) =>
        spelling.split('').map((_, last) => spelling.slice(0, last + 1)),
      ),
    ),
    everydayWords: new Map(everydayWords.map((word) => [spellingOf(word), word])),
  };
}

export type Vocabulary = ReturnType<typeof createVocabulary>;

const vocabularies = new WeakMap<CatalogFile, Vocabulary>();

export function vocabularyOf(catalog: CatalogFile): Vocabulary {
  const vocabulary = vocabularies.get(catalog) ?? createVocabulary(catalog.skills);
  vocabularies.set(catalog, vocabulary);
  return vocabulary;
}
