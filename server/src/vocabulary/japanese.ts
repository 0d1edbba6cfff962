import { pairsIn } from './short-tables';

const USUAL_WORDS = new Map(
  pairsIn(
    'いっきゅう:1級 にきゅう:2級 さんきゅう:3級 よんきゅう:4級 じゅん:準 いっしゅ:1種 にしゅ:2種 さんしゅ:3種',
    'けんてい:検定 けいけん:経験 しかく:資格 めんきょ:免許 しけん:試験 げんご:言語 かいはつ:開発',
    '技術検定:技士 技能検定:技能士 製作:制作 障がい:障害 障碍:障害',
  ),
);
const OTHER_WORD = new RegExp([...USUAL_WORDS.keys()].join('|'), 'g');
/** Not 士, 師 or 者, which make a licence of a field, nor 補助 or 助手, which make another job. */
const JOB_ENDING = /(?<=..)(?:作業|職人|[員業系]|関連|関係|さん|のお?仕事|(?<=開発)者)$/;

/** With kanji for the kana of a grade or filler, and without a job ending: 経理の仕事 is 経理. */
export const inUsualJapanese = (spelling: string) =>
  spelling.replace(OTHER_WORD, (word) => USUAL_WORDS.get(word) ?? word).replace(JOB_ENDING, '');
