/** What an entry's tokens must satisfy. A bare string is a token that it must have. */
export type Condition =
  string | { startsWith: string } | { all: Condition[] } | { any: Condition[] } | { not: Condition };

export function holds(condition: Condition, tokens: string[]): boolean {
  if (typeof condition === 'string') return tokens.includes(condition);
  if ('startsWith' in condition) return tokens.some((token) => token.startsWith(condition.startsWith));
  if ('not' in condition) return !holds(condition.not, tokens);
  const partHolds = (part: Condition) => holds(part, tokens);
  return 'all' in condition ? condition.all.every(partHolds) : condition.any.some(partHolds);
}

/** The tokens by which a condition holds. */
export function evidenceFor(condition: Condition, tokens: string[]): string[] {
  if (!holds(condition, tokens)) return [];
  if (typeof condition === 'string') return [condition];
  if ('startsWith' in condition) return tokens.filter((token) => token.startsWith(condition.startsWith));
  if ('not' in condition) return [];
  return ('all' in condition ? condition.all : condition.any).flatMap((part) => evidenceFor(part, tokens));
}

export function tokensIn(condition: Condition): string[] {
  if (typeof condition === 'string') return [condition];
  if ('startsWith' in condition) return [condition.startsWith];
  if ('not' in condition) return tokensIn(condition.not);
  return ('all' in condition ? condition.all : condition.any).flatMap(tokensIn);
}

export function mapTokens(condition: Condition, change: (token: string) => string): Condition {
  const changePart = (part: Condition) => mapTokens(part, change);
  if (typeof condition === 'string') return change(condition);
  if ('startsWith' in condition) return { startsWith: change(condition.startsWith) };
  if ('not' in condition) return { not: changePart(condition.not) };
  return 'all' in condition ? { all: condition.all.map(changePart) } : { any: condition.any.map(changePart) };
}

/** No token holds a quote or a backslash, so none needs escaping. */
export function toTsquery(condition: Condition): string {
  if (typeof condition === 'string') return `'${condition}'`;
  if ('startsWith' in condition) return `'${condition.startsWith}':*`;
  if ('not' in condition) return `!${toTsquery(condition.not)}`;
  const parts = [...new Set(('all' in condition ? condition.all : condition.any).map(toTsquery))];
  return parts.length === 1 ? parts.join() : `(${parts.join('all' in condition ? '&' : '|')})`;
}
