import type { CatalogFile } from '../platform/config/catalog';
import { fieldOf, withPlainVerb } from './fields';
import { splitGrade } from './grades';
import { japaneseRules } from './japanese-rules';
import { labelRules } from './labels';
import { nameReader } from './name-reader';
import { remembered } from './remembered';
import { singular, spellingOf } from './spelling';

export interface Skill {
  /** The spelling of its usual name. */
  key: string;
  usualName: string;
  names: string[];
  spellings: string[];
  isTool: boolean;
  /** Among the tools or among the subjects, where the commonest come first. */
  place: number;
}

export interface Name {
  name: string;
  spelling: string;
  words: string[];
  skill: Skill;
}

/** What the rules for a whole label build on. */
export interface Listing {
  names: Name[];
  listed: Map<string, Skill>;
  everydayWords: Map<string, string>;
  lookUp: (spelling: string) => Skill | undefined;
}

const VERSION = /^(?:(?:v|ver|version|cs|cc)?(?!0\d)\d{1,4}(?:\.\d+){0,2}[x+]?|cc)$/;
const LONGEST_VERSION = 14;
const KIND_OF_TOOL =
  /(?:js|lang|(?:programming)?language|programming|scripting|develop(?:ment|er)|framework|library|software|db|database|言語|開発|操作)$/;
/** Such a name can hold a company's, as "Toyota Production System" does. */
const PROPER_NAME = / \p{Lu}/u;
/** Dropped even from a skill that the catalogue lacks. Not Google or Amazon, whose products have plain names. */
const SELDOM_TELLING =
  /^(?:adobe|apache|atlassian|autodesk|hashicorp|jetbrains|microsoft)(?=.{3})|(?<=.{3})js$/g;

const inPlainForm = (spelling: string) => singular(withPlainVerb(spelling));

function createVocabulary({ tools, subjects, makers, everydayWords, loanwords }: CatalogFile['skills']) {
  const spellingOfWord = remembered(spellingOf);
  const names = [...tools, ...subjects].flatMap((group, index): Name[] => {
    const [usualName = ''] = group;
    const spellings = group.map(spellingOf);
    const isTool = index < tools.length;
    const skill: Skill = {
      key: spellings[0] ?? '',
      usualName,
      names: group,
      spellings,
      isTool,
      place: isTool ? index : index - tools.length,
    };
    return group.map((name, at) => ({
      name,
      spelling: spellings[at] ?? '',
      words: name.includes(' ') ? name.split(' ').map(spellingOfWord) : spellings.slice(at, at + 1),
      skill,
    }));
  });
  const listed = new Map(names.map(({ spelling, skill }) => [spelling, skill]));
  const inSingular = new Map(names.map(({ spelling, skill }) => [singular(spelling), skill]));
  const makerSpellings = makers.map(spellingOf);

  /** Two letters and a number are seldom a version: "PS5" is no Photoshop. */
  function toolNamed(spelling: string): Skill | undefined {
    const skill = listed.get(spelling);
    return skill?.isTool && (spelling.length > 2 || spelling === skill.key) ? skill : undefined;
  }

  /** One letter after a maker is chance: "MSc" is not C, nor "SAP R/3" R. */
  function lessMaker(spelling: string): Skill | undefined {
    let tool = toolNamed(spelling);
    for (const maker of makerSpellings)
      if (spelling[0] === maker[0] && spelling.length > maker.length + 1 && spelling.startsWith(maker))
        tool ??= toolNamed(spelling.slice(maker.length));
    return tool;
  }

  const lessKind = (spelling: string) =>
    lessMaker(spelling) ??
    (KIND_OF_TOOL.test(spelling) ? lessMaker(spelling.replace(KIND_OF_TOOL, '')) : undefined);

  /** The longest version first, since "Angular 17" is no version of "Angular 1". Nor is "C2" one of C. */
  function lessVersion(spelling: string): Skill | undefined {
    if (spelling.length <= 2 || !/\d|cc$/.test(spelling)) return undefined;
    let tool;
    for (let cut = Math.max(1, spelling.length - LONGEST_VERSION); cut < spelling.length; cut++)
      if (VERSION.test(spelling.slice(cut))) tool ??= lessKind(spelling.slice(0, cut));
    return tool;
  }

  const named = (spelling: string) => listed.get(spelling) ?? inSingular.get(singular(spelling));

  function inOtherWords(spelling: string): Skill | undefined {
    const plain = fieldOf(spelling);
    return plain === spelling ? undefined : (named(plain) ?? lessMaker(plain));
  }

  /** The same for each name of a certificate, wherever its grade stands. */
  function gradedKey(spelling: string): string | undefined {
    const graded = splitGrade(spelling);
    return graded && ((named(graded.name) ?? inOtherWords(graded.name))?.key ?? graded.name) + graded.grade;
  }

  const byGrade = new Map(names.map(({ spelling, skill }) => [gradedKey(spelling), skill]));
  byGrade.delete(undefined);

  /** By the rules that are safe on any words in a row, as in an intro. */
  const lookUpInProse = remembered(
    (spelling) =>
      named(spelling) ??
      lessKind(spelling) ??
      lessVersion(spelling) ??
      inOtherWords(spelling) ??
      byGrade.get(gradedKey(spelling)),
  );

  const japanese = japaneseRules(names, loanwords, lookUpInProse);

  /** The catalogue's skill of this spelling, or of the one that a rule leads to. */
  const lookUp = remembered((spelling) => lookUpInProse(spelling) ?? japanese.lookUp(spelling));
  const listing: Listing = {
    names,
    listed,
    lookUp,
    everydayWords: new Map(everydayWords.map((word) => [spellingOf(word), word])),
  };
  const lookUpLabel = labelRules(listing);

  /** The catalogue's key for a label, or else one that begins as the label does, which suggestions need. */
  function writtenKeyOf(label: string): string {
    const spelling = spellingOf(label);
    const skill = lookUp(spelling) ?? lookUpLabel(label);
    if (skill) return skill.key;
    const bare = spelling.replace(SELDOM_TELLING, '');
    // If what is left is listed, it is a subject, and "Adobe Marketing" is not marketing.
    return inPlainForm(lookUp(bare) ? spelling : bare);
  }

  const keyOfWritten = (key: string) => (listed.has(key) ? key : inPlainForm(japanese.plainFormOf(key)));

  /** Two labels are of the same skill when their keys are the same. */
  const keyOf = (label: string) => keyOfWritten(writtenKeyOf(label));

  return {
    ...listing,
    writtenKeyOf,
    keyOfWritten,
    keyOf,
    startOfName: nameReader(listed, lookUpInProse),
    subjectWords: new Set(
      names.flatMap(({ name, words, skill }) => (skill.isTool || PROPER_NAME.test(name) ? [] : words)),
    ),
  };
}

export type Vocabulary = ReturnType<typeof createVocabulary>;

const vocabularies = new WeakMap<CatalogFile, Vocabulary>();

export function vocabularyOf(catalog: CatalogFile): Vocabulary {
  const vocabulary = vocabularies.get(catalog) ?? createVocabulary(catalog.skills);
  vocabularies.set(catalog, vocabulary);
  return vocabulary;
}
