/** The host of a secure link, or null for any other address. */
export function secureHost(url: string): string | null {
  try {
    const { protocol, host } = new URL(url);
    return protocol === 'https:' ? host : null;
  } catch {
    return null;
  }
}

const LINK = /(?<![a-z\d@.])(?:https?:\/\/|www\.)[\p{L}\p{M}\p{N}!#-;=?@[\]_~・]+/giu;
/** Japanese and Korean put no space between a link and the next word. */
const NEXT_WORD = /を|(?<=[a-z\d])[ぁ-ん가-힣]|[ァ-鿿](?<=^(?:https?:\/\/)?[^/]+\.[a-z]+.)/i;

function trimLink(link: string): string {
  const count = (bracket: string) => link.split(bracket).length;
  const trimmed = link.replace(count(')') > count('(') ? /[!',.:;?*\]・)]$/ : /[!',.:;?*\]・(]+$/, '');
  return trimmed === link ? link : trimLink(trimmed);
}

/** A text in pieces, where each link is one piece with its `url`. */
export function splitAtLinks(text: string): { text: string; url?: string }[] {
  const pieces = [];
  const links = new RegExp(LINK);
  let done = 0;
  for (let match = links.exec(text); match; match = links.exec(text)) {
    const link = trimLink(match[0].split(NEXT_WORD, 1)[0] ?? '');
    links.lastIndex = match.index + link.length;
    if (!link.includes('.')) continue;
    const url = link.replace(/^https?:/i, (scheme) => scheme.toLowerCase()).replace(/^www\./i, 'https://$&');
    pieces.push({ text: text.slice(done, match.index) }, { text: link, url });
    done = links.lastIndex;
  }
  return [...pieces, { text: text.slice(done) }];
}
