import { fieldOf } from './fields';
import { hasJapanese, looseJapaneseOf, usualJapaneseOf } from './japanese';
import { agreed, likenessIndex } from './likeness';
import { loanwordReader } from './loanwords';
import { roughSoundOf } from './rough-sound';
import type { Listing, Skill } from './vocabulary';

const KATAKANA = /[ァ-ヶ]{2}/;

const looseKeyOf = (spelling: string) => looseJapaneseOf(usualJapaneseOf(spelling)[0] ?? spelling);

/** The rules for a whole spelling with Japanese in it, on top of those that `lookUp` applies. */
export function japaneseRules(names: Listing['names'], loanwords: string[][], lookUp: Listing['lookUp']) {
  const inEnglish = loanwordReader(loanwords);
  const writtenLike = likenessIndex(names, ({ spelling }) =>
    hasJapanese(spelling) ? looseKeyOf(spelling) : undefined,
  );
  const soundingLike = likenessIndex(names, ({ name, spelling }) =>
    KATAKANA.test(name) ? roughSoundOf(spelling) : undefined,
  );

  function asLoanword(usual: string): Skill | undefined {
    const readings = [...new Set([usual, fieldOf(usual)])].flatMap(inEnglish);
    // What reads as words is no slip for something else: デジタルアート is not デジタルアド.
    return readings.length > 0 ? agreed(readings.map(lookUp)) : soundingLike(roughSoundOf(usual));
  }

  return {
    lookUp(spelling: string): Skill | undefined {
      let skill;
      for (const usual of hasJapanese(spelling) ? usualJapaneseOf(spelling) : [])
        skill ??= lookUp(usual) ?? writtenLike(looseJapaneseOf(usual)) ?? asLoanword(usual);
      return skill;
    },
    /** What the ways to write a skill that the catalogue lacks have in common. */
    plainFormOf(spelling: string): string {
      if (!hasJapanese(spelling)) return spelling;
      const loose = looseKeyOf(spelling);
      const plain = inEnglish(loose)[0] ?? loose;
      // `lookUp` has found it too doubtful to be that skill.
      return lookUp(plain) ? spelling : plain;
    },
  };
}
