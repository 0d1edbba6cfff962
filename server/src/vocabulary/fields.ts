/** Says nothing of which skill it is, as in "Excel skills", 経理経験 or 看護師免許. */
const FILLERS = [
  'skills?|abilit(?:y|ies)|experience|expertise|knowledge|proficiency|specialist',
  'techniques|methodolog(?:y|ies)|principles|(?:best)?practices',
  'の?(?:すきる|(?:実務|業務)?経験|知識|業務|実務|能力|資格)|力|職|担当者?|すたっふ',
  '(?<=[士師者])(?:(?:国家)?試験|免許)',
];
const FILLER = new RegExp(`(?:${FILLERS.join('|')})$`);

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
    まーけた: 'まーけてぃんぐ',
  }),
);
/** Only after another word: a bare "editor" or "planner" is as often a thing. */
const JOB = new RegExp(`(?<=.)(?:${[...FIELD_OF_JOB.keys()].join('|')})$`);

/** The field that a spelling names in more words, or by its job title: "brand manager" is brand management. */
export const fieldOf = (spelling: string) =>
  spelling.replace(FILLER, '').replace(JOB, (job) => FIELD_OF_JOB.get(job) ?? job);
