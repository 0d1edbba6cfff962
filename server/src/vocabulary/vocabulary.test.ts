import { describe, expect, test } from 'vitest';
import { PACKAGE_FILES } from '../package-files';
import { readCatalog } from '../platform/config/catalog';
import { tokensOfCard } from './card-tokens';
import { holds } from './conditions';
import { readKeywords, skillToken } from './keywords';
import { sieveFor } from './sieve';
import { vocabularyOf } from './vocabulary';

const catalog = readCatalog(PACKAGE_FILES.catalog);
const vocabulary = vocabularyOf(catalog);
const groups = [...catalog.skills.tools, ...catalog.skills.subjects];

const BLANK = {
  publicCode: 'K7M2QX4P',
  gradYear: null,
  jobTypes: [],
  areas: [],
  skills: [],
  intro: '',
  schoolOrEmployer: '',
};
const tokensOf = (fields, hiddenNames = []) =>
  tokensOfCard(catalog, { ...BLANK, ...fields }, hiddenNames).tokens;
const finds = (typed, fields, hiddenNames) =>
  holds(readKeywords(vocabulary, typed).match, tokensOf(fields, hiddenNames));
const hasSkill = (typed, tag, hiddenNames) =>
  tokensOf({ skills: [tag] }, hiddenNames).includes(skillToken(vocabulary, typed));

describe('the catalogue', () => {
  test('has at least 400 groups of several names', () => {
    expect(groups.filter((names) => names.length > 1).length).toBeGreaterThanOrEqual(400);
  });

  test('gives no spelling to two skills', () => {
    const { names, listed } = vocabulary;
    expect(
      names.filter(({ spelling, skill }) => listed.get(spelling) !== skill).map(({ name }) => name),
    ).toEqual([]);
  });

  test('has only everyday words that are names of skills', () => {
    expect([...vocabulary.everydayWords.keys()].filter((word) => !vocabulary.listed.has(word))).toEqual([]);
  });

  test('lets each name of a group find its usual name and be found by it, as a skill and as a keyword', () => {
    const pairs = groups.flatMap(([usual, ...others]) =>
      others.flatMap((name) => [
        [usual, name],
        [name, usual],
      ]),
    );
    expect(pairs.filter(([typed, tag]) => !hasSkill(typed, tag))).toEqual([]);
    expect(pairs.filter(([typed, tag]) => !finds(typed, { skills: [tag] }))).toEqual([]);
  });
});

test.each([
  ['spacing', 'Snow Pipe', 'snowpipe'],
  ['punctuation', 'Front\u2011end', 'front end'],
  ['width', 'Ｃ＋＋', 'c++'],
  ['a sharp', 'C♯', 'C#'],
  ['kana', 'きつけ', 'ｷﾂｹ'],
  ['a long vowel', 'プリンター修理', 'プリンタ修理'],
  ['Arabic letters', 'إدارة', 'ادارة'],
  ['a js ending', 'Preact.js', 'preact'],
  ['a js ending of a known skill', 'ReduxJS', 'Redux'],
  ['a maker', 'Adobe Photoshop', 'フォトショ'],
  ['a maker of an unknown skill', 'Apache Druid', 'Druid'],
  ['a version', 'Python 3.12', 'python'],
  ['a version without a space', 'C++17', 'cpp'],
  ['a maker and a version', 'MS Excel 2019', 'Excel'],
  ['a js ending and a version', 'Vue.js 3', 'VueJS'],
  ['a kind of tool', 'Go言語', 'golang'],
  ['British spelling', 'Colour grading', 'Color grading'],
  ['a plural', 'Design pattern', 'design patterns'],
  ['a plural of an unknown skill', 'Greenhouses', 'greenhouse'],
  ['a filler', '経理経験', 'Accounting skills'],
  ['a licence or its exam', '薬剤師免許', '薬剤師国家試験'],
  ['a job title', 'Brand manager', 'Brand management'],
  ['a job title in katakana', 'ゲームデザイナー', 'Game design'],
  ['a filler in front', 'Strong negotiation skills', 'Negotiation'],
  ['a filler after a maker', 'Microsoft Excel skills', 'エクセル'],
  ['a spoken language', 'Spanish speaking', 'Spanish language skills'],
  ['a verb in front', 'Editing videos', '動画編集'],
  ['a verb for a noun', 'Managing vendors', 'Vendor management'],
  ['a word for certified', 'ACLS certified', 'ACLS'],
  ['a passed exam', '宅建合格', '宅地建物取引士'],
  ['a vehicle licence in full', '大型特殊自動車運転免許証', '大特'],
  ['a grade in front', '2級秘書技能検定', '秘書検定2級'],
  ['a grade inside', '中型自動車第二種免許', '中型二種'],
  ['a class and a kind', '乙種第6類消防設備士', '消防設備士乙6'],
  ['a grade in English', 'TOPIK level 4', '韓国語能力試験4級'],
  ['a clipped word', 'Vendor mgmt', 'Vendor management'],
  ['a grade in kanji', '秘書検定二級', '秘書技能検定2級'],
  ['a grade of an unknown certificate', '書道三級', '書道3級'],
  ['letters in katakana', 'シーエスエス', 'CSS'],
  ['an abbreviation in brackets', 'Natural Language Processing (NLP)', 'nlp'],
  ['letters that end in a long vowel', 'ブイビーエー', 'VBA'],
  ['letters and a digit in katakana', 'イーシーツー', 'EC2'],
  ['words in katakana', 'アマゾンエススリー', 'S3'],
  ['letters beside words in katakana', 'アイピーブイフォー', 'IPv4'],
  ['katakana beside Latin letters', 'Azureファンクションズ', 'Azure Functions'],
  ['katakana of an unknown skill', 'ドローンレーシング', 'Drone racing'],
  ['a slip in a long loanword', 'エラスチックサーチ', 'Elasticsearch'],
  ['several endings', 'データ入力業務のご経験', 'データ入力'],
  ['a holder of a certificate', '秘書検定2級合格者', '秘書検定2級'],
  ['a grade in Roman numerals', '秘書検定II級', '秘書検定2級'],
  ['a grade in front of an unknown certificate', '1級凧揚げ技能士', '凧揚げ検定1級'],
  ['kana after a kanji', '危険物取り扱い者', '危険物取扱者'],
  ['士 for 師', '臨床検査技士', '臨床検査技師'],
  ['a particle inside', 'インフラの構築', 'インフラ構築'],
  ['phases behind a tool', 'Terraform設計・構築', 'Terraform'],
  ['a score in points', 'TOEIC 800点', 'TOEIC800'],
  ['a grade in kana', '秘書検定にきゅう', '秘書検定2級'],
  ['a filler in kana', '経理けいけん', '経理'],
  ['a job ending', '経理の仕事', '経理'],
  ['a kind behind a tool', 'Datadog platform', 'Datadog'],
  ['a purpose behind a tool', 'Matplotlib visualization dashboards', 'Matplotlib'],
  ['a language beside a tool', 'Python Matplotlib', 'Matplotlib'],
  ['a job behind a tool', 'Kotlin engineer', 'Kotlin導入'],
  ['a filler behind a subject', 'Recruiting activities', 'Recruiting'],
  ['a short form', 'Digital mktg', 'Digital marketing'],
  ['an inner plural', 'Projects management', 'Project management'],
  ['a plural of an abbreviation', 'CDNs', 'CDN'],
  ['order around "of"', 'Management of projects', 'Project management'],
  ['order around "and"', 'Acquisitions and mergers', 'Mergers and acquisitions'],
  ['a plain verb', 'Manage projects', 'Perform project management'],
  ['a verb of an unknown skill', 'Gathering truffles', 'Gather truffles'],
  ['two names without brackets', 'SEO Search Engine Optimization', 'SEO'],
  ['an abbreviation that is not listed', 'PM (Project management)', 'Project management'],
  ['an abbreviation', 'k8s', 'Kubernetes'],
  ['a former name', 'G Suite', 'Google Workspace'],
  ['its own name', 'Deutsch', 'German'],
])('one skill, whatever the %s: %s, %s', (_, one, other) => {
  expect([hasSkill(one, other), hasSkill(other, one)]).toEqual([true, true]);
});

test.each([
  ['C', 'C++'],
  ['C', 'C#'],
  ['C', 'C2'],
  ['R', 'A/R'],
  ['Java', 'JavaScript'],
  ['Angular', 'AngularJS'],
  ['Angular 17', 'Angular.js'],
  ['React', 'React Native'],
  ['.NET', 'net'],
  ['Photoshop', 'PS5'],
  ['TOEIC 600', 'TOEIC 900'],
  ['TOEIC', 'TOEIC 900'],
  ['IELTS 6.5', 'IELTS 7.5'],
  ['JLPT N1', 'JLPT N2'],
  ['簿記2級', '簿記3級'],
  ['秘書検定一級', '秘書検定準1級'],
  ['電験二種', '電験3種'],
  ['電気工事士', '第二種電気工事士'],
  ['大型一種', '大型自動車第二種免許'],
  ['普通免許', '普通免許(AT限定)'],
  ['消防設備士甲種4類', '乙種第4類消防設備士'],
  ['準2級英検', '英検2級'],
  ['全商簿記2級', '簿記2級'],
  ['AWS certified', 'AWS'],
  ['Fluent Spanish', 'Basic Spanish'],
  ['Product knowledge', 'Product'],
  ['PM', 'Project management'],
  ['FE', 'Frontend'],
  ['FE', '基本情報技術者'],
  ['栄養士', '管理栄養士'],
  ['採用', '採用試験'],
  ['プロジェクトマネージャー', 'プロジェクトマネージャ試験'],
  ['Sales', 'Sales manager'],
  ['Six Sigma Green Belt', 'Six Sigma Black Belt'],
  ['ISO 9001', 'ISO 27001'],
  ['Google Analytics', 'Adobe Analytics'],
  ['Google Forms', 'Microsoft Forms'],
  ['Adobe Marketing', 'Marketing'],
  ['MSc', 'C'],
  ['SAP R/3', 'R'],
  ['Python testing', 'Python'],
  ['Slack monitoring', 'Slack'],
  ['NextAuth', 'Next.js'],
  ['Design research', 'Research design'],
  ['Research framework', 'Research'],
  ['Accounting (UK)', 'Accounting (US)'],
  ['Accounting software sales', 'Account software sales'],
  ['経理補助', '経理'],
  ['ビール', 'ビル'],
  ['バッグ修理', 'バグ修理'],
  ['リード', 'LEED'],
  ['ビーエム', 'BEM'],
  ['エスエス', 'SAS'],
  ['オープンジーエル', 'OpenCL'],
  ['ワイヤーカット', 'WireGuard'],
  ['凧揚げ検定上級', '凧揚げ検定中級'],
  ['TOEIC 600点', 'TOEIC 800点'],
  ['CV0-003', 'C'],
  ['Oracle Linux', 'Linux'],
  ['English (basic)', 'English (native)'],
])('two skills: %s, %s', (one, other) => {
  expect([hasSkill(one, other), hasSkill(other, one)]).toEqual([false, false]);
});

test.each([
  ['CSS', 'HTML/CSS'],
  ['英語', 'English (business)'],
  ['Zig', 'Rust, Zig'],
])('%s is among the skills of the tag %s', (typed, tag) => expect(hasSkill(typed, tag)).toBe(true));

describe('keywords', () => {
  test.each([
    ['backend', 'Six years of back-end work.'],
    ['back end', 'サーバーサイドエンジニアです。'],
    ['Go with PostgreSQL', 'I write Golang against Postgres 15.'],
    ['golang', 'Mostly Go, lately.'],
    ['go', 'mostly go and rust'],
    ['AWS', 'We ran on Amazon Web Services.'],
    ['Python 3', 'Python3で開発'],
    ['react', 'Apps in React Native.'],
    ['.net', 'ASP.NET since school.'],
    ['designing', 'A designer of shops.'],
    ['team', 'I led two teams.'],
    ['project management', 'I managed large projects.'],
    ['CRM', 'I am a customer relationship manager.'],
    ['エンジニア', 'ウェブエンジニアでした'],
    ['machine learning', '大学で機械学習を学びました'],
    ['経理の経験', '経理経験は五年です'],
    ['プリンター', 'プリンタを直します'],
    ['ﾃﾞｻﾞｲﾝ', 'でざいんが好き'],
    ['猫', '子猫と暮らす'],
    ['猫', '好きなのは猫'],
    ['toeic', 'TOEIC900点です'],
    ['cafe', 'I ran a Café.'],
    ['🎨', 'I paint 🎨'],
  ])('%s finds "%s"', (typed, intro) => {
    expect(finds(typed, { intro })).toBe(true);
    const { each } = readKeywords(vocabulary, typed);
    expect(sieveFor(vocabulary, each)([intro], each)).toEqual([{ sentence: intro, mayMeet: each }]);
  });

  test('read katakana as the listed name that it spells', () => {
    expect(finds('アマゾンエススリー', { intro: 'We kept it all in S3.' })).toBe(true);
  });

  test.each([
    ['Go', 'I am going places.'],
    ['golang', 'I go hiking.'],
    ['Next.js', 'Ready for my next job, and the next 5 years.'],
    ['IT', 'It is what I like about it.'],
    ['Rails', 'I worked in rail.'],
    ['IAM', 'I am a cook.'],
    ['TimescaleDB', 'I meet tight timescales.'],
    ['Active Directory', 'It adds up.'],
    ['Redis', 'For me red is best.'],
    ['D', "I'd like to teach."],
    ['iOS', 'Fast IO matters.'],
    ['Excel', 'An excellent listener.'],
    ['C', 'C++ and C# only.'],
    ['C++', 'Plain C.'],
    ['R', 'Five years in R&D.'],
    ['Java', 'JavaScript, or Java Script.'],
    ['JavaScript', 'Node.js only.'],
    ['.NET', 'A safety net.'],
    ['ML', 'I fixed the machine. Learning is fun.'],
    ['Go Rust', 'Only Go.'],
    ['grafana automation', 'Only Grafana.'],
    ['京都', '東京の都市'],
    ['%', 'Anything at all.'],
    ["a' | !b:*", 'Anything at all.'],
  ])('%s does not find "%s"', (typed, intro) => expect(finds(typed, { intro })).toBe(false));

  test('are looked for in the job types, the school and the public code too', () => {
    const card = { jobTypes: ['human-resources'], schoolOrEmployer: 'Lakeside College' };
    for (const typed of ['HR', '人事', 'lakeside', 'k7m2qx4p', 'K7M2-QX4P'])
      expect(finds(typed, card), typed).toBe(true);
  });
});

describe('a name under "Hide me from"', () => {
  test.each([
    ['Marlowick Software, Inc.', 'At MARLOWICK SOFTWARE since 2021.', 'marlowick'],
    ['Marlowick Software', 'I built Marlowick’s shop.', 'marlowick'],
    ['Marlo Wick', 'Known as one of the Marlowicks.', 'marlowick'],
    ['Tester at Larkfield Robotics since 2020', 'I test arms for Larkfield.', 'larkfield'],
    ['開発部 株式会社タヌキ', 'タヌキの社員です', 'タヌキ'],
    ['Senior engineer Larkfield Labs', 'I lead a team at Larkfield.', 'larkfield'],
    ['Senior engineer Larkfield Labs', 'Find us as larkfieldlabs.', 'larkfield labs'],
    ['Senior engineer Toyota', 'I lead a team at Toyota.', 'toyota'],
    ['Sales manager Cisco', 'I lead a team at Cisco.', 'cisco'],
    ['My employer Blue Sky Data Systems', 'Find us as blueskydatasystems.', 'blueskydatasystems'],
    ['My employer Design Systems Lab', 'Find us as designsystemslab.', 'designsystemslab'],
    [`${'so it is '.repeat(6)}Larkfield Labs`, 'Find us as larkfieldlabs.', 'larkfieldlabs'],
    ['Mueller Logistik', 'Drei Jahre bei Müller.', 'Müller'],
    ['Müller Logistik', 'Drei Jahre bei Mueller.', 'Mueller'],
    ['Sales manager Sprint', 'I lead a team at Sprint.', 'sprint'],
    ['Currently sales manager Target', 'I joined Target in May.', 'target'],
    ['コンサル 東京支社', 'コンサルで働いています', 'コンサル'],
    ['Entwickler bei Larkfield', 'I lead a team at Larkfield.', 'larkfield'],
    ['Works for Lathe Brothers', 'With Lathe Brothers since May.', 'brothers'],
    ['株式会社キツネに勤務', 'キツネで営業をしています', 'キツネ'],
    ['現職：元山猫電機', '山猫電機で営業をしています', '山猫電機'],
    ['Salesforce Japan', 'セールスフォースで営業をしています', 'Salesforce'],
    ['株式会社セールスフォース', 'I sell at Salesforce.', 'セールスフォース'],
    ['Hale & Brandt', 'Counsel at Hale and Brandt.', 'brandt'],
    ['株式会社タヌキ商事', '現在はタヌキで働いています', 'たぬき'],
    ['山猫電機(株)', '前職は山猫電機製造部です', '山猫'],
  ])('%s is cut from "%s"', (name, text, typed) => {
    for (const card of [{ intro: text }, { schoolOrEmployer: text }, { skills: [text] }])
      expect([finds(typed, card), finds(typed, card, [name])]).toEqual([true, false]);
  });

  test.each([
    [{ intro: 'I joined Resilience in May.' }, false],
    [{ intro: 'i work at resilience' }, false],
    [{ schoolOrEmployer: 'resilience' }, false],
    [{ intro: 'Known for my resilience.' }, true],
    [{ skills: ['Resilience'] }, true],
  ])('that starts with a field of work leaves that word of %o: %s', (card, isLeft) => {
    expect([finds('resilience', card), finds('resilience', card, ['Resilience Labs'])]).toEqual([
      true,
      isLeft,
    ]);
  });

  test('leaves the rest of the text, and the skill that a maker is cut from', () => {
    const card = { intro: 'I design software at Marlowick Software and at Design Partners.' };
    expect(finds('design software', card, ['Marlowick Software', 'Design Partners'])).toBe(true);
    expect(hasSkill('Excel', 'Microsoft Excel', ['Microsoft'])).toBe(true);
    expect(hasSkill('Marlowick Suite', 'Marlowick Suite', ['Marlowick'])).toBe(false);
  });
});
