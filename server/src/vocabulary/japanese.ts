import { splitGrade } from './grades';
import { replacerOf } from './short-tables';

const inUsualWords = replacerOf(
  'いっきゅう:1級 にきゅう:2級 さんきゅう:3級 よんきゅう:4級 じゅん:準 いっしゅ:1種 にしゅ:2種 さんしゅ:3種',
  'iii級:3級 ii級:2級 i級:1級 iii種:3種 ii種:2種 i種:1種',
  'けんてい:検定 けいけん:経験 しかく:資格 めんきょ:免許 しけん:試験 げんご:言語 かいはつ:開発',
  '技術検定:技士 技能検定:技能士 製作:制作 障がい:障害 障碍:障害 志向:指向 運転士:運転手',
);

const ENDINGS = [
  // Not 士, 師 or 者, which make a licence of a field, nor 補助 or 助手, which make another job.
  '作業|職人|[員業系]|関連|関係|さん|のお?仕事|(?<=開発)者|要員|人材|案件|工程',
  '(?:の|での|としての|に関する)?(?:ご?経験者?|実務|業務|知見|(?:基礎)?知識|すきる)|担当者?|職|全般',
];
const ENDING = new RegExp(`(?<=..)(?:${ENDINGS.join('|')})$`);
const MOST_ENDINGS = 3;
/** After a certificate's name or score. */
const HOLDING =
  /(?<=[士師者級種]|検定|講習|免許)(?:(?:国家)?(?:資格|試験)|(?:合格|取得|保有|保持|有資格|修了|受講)[者証]?){1,3}$|(?<=\d)点$/;

/** With kanji for the kana of a grade or filler, and then less one ending after another: 経理の仕事 is 経理. */
export function usualJapaneseOf(spelling: string): string[] {
  let usual = inUsualWords(spelling).replace(HOLDING, '');
  const forms = [usual];
  while (forms.length <= MOST_ENDINGS && ENDING.test(usual)) forms.push((usual = usual.replace(ENDING, '')));
  return forms;
}

export const hasJapanese = (spelling: string) => /[ぁ-ゖ一-鿿]/.test(spelling);

/** A lone kana after a kanji, as in 取り扱い and 組立て, and the words that only join two others. */
const OPTIONAL =
  /(?<=[一-鿿])[いえきけげしちてびみり](?=[一-鿿]|$)|(?<=..)(?:系|等の?|の(?=[一-鿿a-z])|(?<=[一-鿿a-z])の)(?=..)/g;
const KIND_OF_TEST = /(?:(?:技能|能力)?(?:検定|認定)(?:試験)?|技能士)$/;

/** The same for the ways to write one usual form: 調理士 and 調理師, or 2級染色技能士 and 染色2級. */
export function looseJapaneseOf(usual: string): string {
  const loose = usual
    .replace(OPTIONAL, '')
    .replaceAll('師', '士')
    .replace(/(?<=[a-zぁ-ゖ])技術者$/, 'えんじにあ');
  const graded = splitGrade(loose.replace(/准(?=\d)/, '準'));
  return graded ? graded.name.replace(KIND_OF_TEST, '') + graded.grade : loose.replace(KIND_OF_TEST, '検定');
}
