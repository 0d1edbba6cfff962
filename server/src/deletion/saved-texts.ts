import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { positions } from '../db/positions';
import { savedSearches } from '../db/search';
import type { Context } from '../platform/context';
import { redactorFor } from './redact';
import { RETENTION } from './retention';
import { rewrite } from './rewrite';

const fullWidth = (letter: string) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
const anyForm = (letter: string) => `(${letter}|${fullWidth(letter)}|${fullWidth(letter.toLowerCase())})`;

/**
 * Any company may have typed the code into a search or a position. Only the code goes: a company that saved a list
 * of names beside it would otherwise see which one was struck.
 */
export async function strikeCodeFromSavedTexts(context: Context, publicCode: string): Promise<void> {
  const redact = redactorFor({ publicCode, identities: [], contacts: new Set() });
  const pattern = Array.from(publicCode, anyForm).join('( |-|　|－)?');
  const holdsCode = (...columns: PgColumn[]) => sql`concat(${sql.join(columns, sql`, `)}) ~* ${pattern}`;

  const inSearch = holdsCode(savedSearches.name, savedSearches.query);
  await rewrite(
    context,
    { table: savedSearches, where: inSearch, order: savedSearches.ordinal },
    RETENTION.savedSearch,
    redact,
  );
  const inPosition = holdsCode(positions.title, positions.message, positions.terms);
  await rewrite(
    context,
    { table: positions, where: inPosition, order: positions.ordinal },
    RETENTION.position,
    redact,
  );
}
