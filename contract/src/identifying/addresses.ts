import { spansOf, type Span } from './spans';

// Every repetition is bounded, so a scan stays linear in the length of the text.
const LOCAL = '[a-z0-9][a-z0-9._+-]{0,63}';
const LABEL = '[a-z0-9][a-z0-9-]{0,62}';
const bracketed = (words: string) => ` ?[[({<【] ?(?:${words}) ?[\\])}>】] ?`;
const AT = `(?:@|${bracketed('at|@|あっと')}|_at_|[★☆]|あっと(?:まーく)?)`;
const DOT = `(?:[.。]|${bracketed('dot|\\.')}| dot |_dot_|どっと)`;
const MAIL_HOSTS = 'gmail|googlemail|outlook|hotmail|icloud|protonmail';
const ENDINGS = 'com|net|org|edu|io|dev|me|co|jp|uk|de|fr|ac|ne|info';

const AFTER_LOCAL = [
  `${AT}${LABEL}(?:${DOT}${LABEL}){0,4}${DOT}[a-z]{2,24}`,
  ` ?@ ?${LABEL}(?:${DOT}${LABEL}){0,4} ?${DOT}(?:${ENDINGS})\\b`,
  // A bare "at" is ordinary English ("worked at example.com") unless the rest is spelled out too.
  ` at (?!(?:a|an|the|one|my|that|some|several|two) )${LABEL}(?: dot ${LABEL}){0,3} dot (?:${ENDINGS})\\b`,
  `(?:@| at (?=[a-z]{5,10}\\.))(?:${MAIL_HOSTS})\\b(?:\\.[a-z]{2,3}){0,2}`,
];
const EMAILS = AFTER_LOCAL.map((source) => new RegExp(LOCAL + source, 'g'));
/** Far quicker than the whole patterns, which are tried at every letter. */
const SIGN_OF_EMAIL = new RegExp(['@', ...AFTER_LOCAL].join('|'));

const ANY_SCRIPT_EMAIL =
  /(?<![\p{L}\p{M}\d._+-])[\p{L}\p{M}\d._+-]{1,64}@(?:[\p{L}\p{M}\d-]{1,63}\.){1,4}\p{L}{2,24}/gu;

export function findEmails(folded: string): Span[] {
  if (!SIGN_OF_EMAIL.test(folded)) return [];
  return [...EMAILS, ANY_SCRIPT_EMAIL].flatMap((pattern) => spansOf(folded, pattern));
}

const PATH = '[a-z0-9@~%_=?&#+./-]{0,200}[a-z0-9_/@]';
const PERSONAL_HOSTS =
  'github\\.io|gitlab\\.io|netlify\\.app|vercel\\.app|pages\\.dev|notion\\.site|wordpress\\.com|blogspot\\.com|' +
  'substack\\.com|medium\\.com|tumblr\\.com|wixsite\\.com|carrd\\.co|hatenablog\\.(?:com|jp)|bsky\\.social';
const COUNTRIES = 'ee|be|to|so|ru|es|it|nl|pl|se|ch|br|ca|au|in|cn|kr|tw|vn|id|us';
const NETWORKS =
  'line|twitter|x|instagram|insta|ig|github|telegram|discord|skype|wechat|kakao|tiktok|facebook|linkedin';
/** Names of technologies that look like a host with a path, as in "ASP.NET/C#". */
const TECHNOLOGY = /^(?:(?:asp|ado|vb|ml)\.net|socket\.io|fast\.ai)\//;

const LINKS = [
  `(?:https?://|\\bwww\\.)${PATH}`,
  `\\b(?:${LABEL}\\.){1,4}(?:${ENDINGS}|${COUNTRIES}|ai|tv|xyz|app|page|site|bio|link|social)/${PATH}`,
  `\\b${LABEL}\\.(?:${PERSONAL_HOSTS})\\b`,
  `\\b(?:portfolio|website|homepage|blog|my site)(?: is| at|:) ?(?:${LABEL}\\.){1,3}(?:${ENDINGS})\\b`,
  `\\b(?:${NETWORKS})(?: ?id ?[:は] ?@?| ?[:は] ?@| @)[a-z0-9_.-]{3,30}`,
  // Without an @, only what no ordinary word looks like: "GitHub: Actions" is a skill.
  `\\b(?:${NETWORKS})(?: ?:| is) ?(?:/?in/[a-z0-9-]{3,60}|[a-z]{2,30}[_0-9][a-z0-9_]{0,30})`,
  `@[a-z0-9_.]{3,30} on (?:${NETWORKS})\\b`,
].map((source) => new RegExp(source, 'g'));

/** Any link counts, since nothing in an address says whether the page is personal. */
export function findLinks(folded: string): Span[] {
  return LINKS.flatMap((pattern) => spansOf(folded, pattern)).filter(
    ({ start, end }) => !TECHNOLOGY.test(folded.slice(start, end)),
  );
}
