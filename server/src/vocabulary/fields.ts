/** Says nothing of which skill it is, as in "Excel skills", "Spanish speaking", 経理経験 or 看護師免許. */
const FILLERS = [
  'skills?|abilit(?:y|ies)|experience|expertise|knowledge|proficiency|specialist',
  'techniques|methodolog(?:y|ies)|principles|(?:best)?practices|(?<=.{4})(?:language|speaking|speaker)',
  'の?(?:すきる|(?:実務|業務)?経験者?|知識|業務|実務|能力|(?:国家)?資格)|力|職|担当者?|すたっふ|全般',
  '(?<=[士師者])(?:(?:国家)?試験|免許|免状)|(?<=検定)試験|(?<=免許)[証状]',
  '合格|修了|(?<=[級種類士師者]|免許|資格|検定)(?:取得|保有)',
];
const FILLER = new RegExp(`(?:${FILLERS.join('|')}){1,2}$`);
/** Not "advanced" or "fluent", which are levels. */
const FILLER_IN_FRONT =
  /^(?:strong|excellent|good|effective|proven|valid|knowledgeof|(?:experienced?|skilled)(?:in|with)|国家資格)(?=.{3})/;

/** Katakana is as `spellingOf` leaves it. */
const FIELD_OF_JOB = new Map(
  Object.entries({
    accountant: 'accounting',
    admin: 'administration',
    administrator: 'administration',
    analyst: 'analysis',
    auditor: 'audit',
    consultant: 'consulting',
    coordinator: 'coordination',
    designer: 'design',
    developer: 'development',
    editor: 'editing',
    engineer: 'engineering',
    manager: 'management',
    marketer: 'marketing',
    planner: 'planning',
    recruiter: 'recruiting',
    researcher: 'research',
    strategist: 'strategy',
    tester: 'testing',
    therapist: 'therapy',
    writer: 'writing',
    こんさる: 'こんさるてぃんぐ',
    こんさるたんと: 'こんさるてぃんぐ',
    でざいな: 'でざいん',
    まねじゃ: 'まねーじゃ',
    まーけた: 'まーけてぃんぐ',
  }),
);
/** Only after another word: a bare "editor" or "planner" is as often a thing. */
const JOB = new RegExp(`(?<=.)(?:${[...FIELD_OF_JOB.keys()].join('|')})$`);

const FIELD_OF_DOING = new Map(
  Object.entries({
    analyzing: 'analysis',
    coordinating: 'coordination',
    creating: 'creation',
    designing: 'design',
    developing: 'development',
    managing: 'management',
    negotiating: 'negotiation',
    preparing: 'preparation',
    reconciling: 'reconciliation',
  }),
);
const DOINGS =
  'booking|building|drafting|editing|handling|onboarding|planning|processing|scheduling|training|writing';
/** As in "editing videos" or "managing budgets". */
const DOING_A_THING = new RegExp(`^(${[...FIELD_OF_DOING.keys(), DOINGS].join('|')})(.{3,}?)(?:(?<!s)s)?$`);

const inNounOrder = (_: string, doing: string, thing: string) => thing + (FIELD_OF_DOING.get(doing) ?? doing);

/** "Gathering data" is "gather data". Not any verb: accounting is no account. */
export const withPlainVerb = (spelling: string) =>
  spelling
    .replace(/^(analyz|creat|defin|ensur|evaluat|handl|manag|prepar|provid)ing(?=.{4})/, '$1e')
    .replace(/^(apply|assess|conduct|develop|gather|identify|implement|maintain|perform)ing(?=.{4})/, '$1');

/** The field that a spelling names in other words, or by its job title: "brand manager" is brand management. */
export const fieldOf = (spelling: string) =>
  spelling
    .replace(FILLER_IN_FRONT, '')
    .replace(FILLER, '')
    .replace(JOB, (job) => FIELD_OF_JOB.get(job) ?? job)
    .replace(DOING_A_THING, inNounOrder)
    .replace(/certifi(?:ed|cate)$/, 'certification')
    .replace(/(?<=.)(?:自動車)?(?:運転)?免許$/, '免許')
    .replace(/^うえぶ/, 'web');
