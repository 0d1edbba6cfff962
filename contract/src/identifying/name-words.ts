const setOf = (words: string) => new Set(words.split(' '));

/** Names that also follow "I am" as plain words. */
export const ADJECTIVES = setOf(
  'young long new rich frank strong green sharp smart good bright happy lucky swift short white black',
);

/** Names that are everyday words too, which a capital in mid-sentence gives away. All are folded. */
export const EVERYDAY_WORDS = setOf(
  'will can the van von del art mark grant hope bill chase page rose joy grace faith sue pat rob drew max miles dean ' +
    'ray dawn sky summer winter autumn spring day west north south park hall hill field wood stone brown gray ' +
    'cook price power case chance love law lane bell king major best little small read ward bank banks wells son sun ' +
    'man song tan ton hang guy chip jack fair rice bond low golden early ' +
    'gene angel baker hunter ocean river forest marine sales story church house post penny cash star street ' +
    '未来 希望 大地 勇気 元気 真実 自由 成功 文化 文明 建国 国际 高中 なお 하늘 사랑 지원 유지 경영 성장 수상 정보 지혜 ' +
    'امل نور سعيد جميل كريم حسن علي आशा प्रेम विकास प्रकाश ज्ञान',
);

/** Names that are also months, technologies or places, and so have a capital anyway. */
export const CAPITALISED_WORDS = setOf(
  'march april may june august julia ruby ada go swift spring pascal haskell crystal jasmine jenkins hugo maya ' +
    'sage django cassandra apollo aurora athena claude alexa watson hudson mac excel ai austin paris sydney georgia virginia ' +
    'victoria jordan india london washington dallas houston phoenix charlotte florence chad israel english french german',
);
