import * as z from 'zod';
import { isEmail, parsePhone, tidyEmail, tidyPhone } from './contacts';
import { LIMITS } from './limits';
import { countCharacters, isBlank, narrow, withPlainDigits } from './text';

/** The cap behind a length limit: room for a family emoji, but not for endless combining marks. */
const UNITS_PER_CHARACTER = 16;
// PostgreSQL cannot store NUL, and a lone surrogate would come back changed.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const REQUIRED = 'This is required';

export function text(limit: number) {
  return z
    .string({ error: (issue) => (issue.input === undefined ? REQUIRED : 'Expected text') })
    .trim()
    .max(limit * UNITS_PER_CHARACTER, { error: `Use at most ${limit} characters`, abort: true })
    .refine((value) => !UNSTORABLE.test(value), 'This has a character that cannot be stored')
    .refine(
      (value) => value.length <= limit || countCharacters(value) <= limit,
      `Use at most ${limit} characters`,
    );
}

export function requiredText(limit: number) {
  return text(limit).refine((value) => !isBlank(value), REQUIRED);
}

/** A form sends "" for a field left empty, and a program may send null or nothing. */
export function orNull<Schema extends z.ZodType<string, string>>(schema: Schema) {
  return schema.nullish().transform((value) => value || null);
}

export const emailOrEmpty = text(LIMITS.email)
  .overwrite(tidyEmail)
  .refine((value) => value === '' || isEmail(value), 'Enter an e-mail address such as name@example.com');

export const phoneOrEmpty = text(LIMITS.phone)
  .overwrite(tidyPhone)
  .refine((value) => value === '' || parsePhone(value) !== null, 'Enter a phone number of 6 to 15 digits');

const httpsAddress = z.url({ protocol: /^https$/ });
/** A link as people type it, such as `example.com/jobs`. */
const BARE_HOST = /^(?:[\p{L}\d-]+\.)+\p{L}{2,}(?:[/?#]|$)/u;

export const httpsUrlOrEmpty = text(LIMITS.url)
  .overwrite(narrow)
  .overwrite((value) => value.replace(/^https:/i, 'https:').replace(BARE_HOST, 'https://$&'))
  .refine(
    (value) => value === '' || (value.startsWith('https://') && httpsAddress.safeParse(value).success),
    'Enter a link that starts with https://',
  );

export const httpsUrl = httpsUrlOrEmpty.refine((value) => value !== '', REQUIRED);

/** A whole number, or its digits as typed in either width. */
export function wholeNumber(least: number, most: number) {
  const error = `Enter a whole number from ${least} to ${most}`;
  const digits = z
    .string()
    .overwrite((value) => withPlainDigits(narrow(value)))
    .regex(/^\d{1,15}$/, error);
  return z
    .union([z.number(), digits], { error })
    .transform(Number)
    .pipe(z.int(error).min(least, error).max(most, error));
}

export const id = z.guid('Expected an id').toLowerCase();

/** A code that people may read out or type: public codes, invites and QR codes. */
export const typedCode = requiredText(64).overwrite((value) =>
  narrow(value).replace(/[\s-]/g, '').toUpperCase(),
);

/** The id of a job type, area or industry in the catalogue. */
export const catalogId = requiredText(64);

/** A time in a reply. */
export const instant = z.iso.datetime();

/** A time in a request, with any offset. */
export const instantInput = z.iso
  .datetime({ offset: true, error: 'Expected a time such as 2027-04-01T09:00:00Z', abort: true })
  .transform((value) => new Date(value).toISOString())
  .refine((value) => value >= '1970' && value < '3000', 'Expected a year from 1970 to 2999');

export const flag = z.stringbool({ error: 'Expected true or false' });

/** A query parameter that may be given several times. */
export function repeated<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (value) => [value ?? []].flat(),
      z.array(schema).max(LIMITS.choices, `Use at most ${LIMITS.choices} values`),
    )
    .default([]);
}

export const pageSize = wholeNumber(1, LIMITS.largestPage).default(LIMITS.defaultPage);

export const pageQuery = z.object({ cursor: z.string().max(4000).optional(), limit: pageSize });
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const idParams = z.object({ id });
export const companyIdParams = z.object({ companyId: id });
