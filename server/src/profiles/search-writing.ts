import { getTableColumns, sql } from 'drizzle-orm';
import type { PgSequence } from 'drizzle-orm/pg-core';
import {
  ERA_MARK,
  ERA_SIZE,
  eraPrefix,
  searchEntries,
  searchSkills,
  sliceToken,
  unverifiedOrdinals,
  verifiedOrdinals,
} from '../db/search';
import { givenRows } from '../platform/database/json';
import { param, prepared, type Db } from '../platform/database/queries';
import { noteWritten } from './waiting-tokens';

export interface EntryToWrite {
  seekerId: string;
  verified: boolean;
  /** Without these two, the entry goes to the top. */
  era?: number;
  ordinal?: number;
  liftedAt: string | null;
  cardDigest: string | null;
  /** These two are joined by spaces. */
  tokens: string;
  rankTokens: string;
  skills: { key: string; label: string }[];
}

/** Folding can make a skill many times longer, and its key must fit an index entry. */
const LONGEST_KEY = sql.raw('200');

const nextOf = ({ seqName }: PgSequence) => sql.raw(`nextval('${seqName}')`);

const prefix = eraPrefix(sql`verified`, sql`its.era`);
const prefixedTokens = sql`coalesce(replace(${sliceToken(sql`place`)}, ${ERA_MARK}, ${prefix})
  || replace(' ' || nullif(tokens, ''), ' ', ' ' || ${prefix}), '')`;

const upsertEntries = sql`
  insert into ${searchEntries} as stored (seeker_id, verified, era, ordinal, lifted_at, card_digest, rank_tokens, tokens)
  select "seekerId", verified, its.era, place, "liftedAt", "cardDigest", "rankTokens"::tsvector,
    array_to_tsvector(string_to_array(${prefixedTokens}, ' '))
  from (
    select *, coalesce(ordinal, case when verified then ${nextOf(verifiedOrdinals)} else ${nextOf(unverifiedOrdinals)} end) as place
    from json_to_recordset(${param('entries')}::text::json) as given ("seekerId" uuid, verified boolean, era int, ordinal bigint,
      "liftedAt" timestamptz, "cardDigest" text, "rankTokens" text, tokens text)) as entry,
    lateral (select coalesce(entry.era, place / ${ERA_SIZE}::int) as era) as its
  on conflict (seeker_id, verified) do update set (era, ordinal, lifted_at, card_digest, rank_tokens, tokens) =
    (excluded.era, excluded.ordinal, excluded.lifted_at, excluded.card_digest, excluded.rank_tokens, excluded.tokens)
  where (stored.card_digest, stored.tokens) is distinct from (excluded.card_digest, excluded.tokens)`;

const wantedSkills = sql`select distinct on (1, 2) "seekerId" as seeker_id, left(key, ${LONGEST_KEY}) as key, label
  from ${givenRows(param('skills'), getTableColumns(searchSkills))}`;

const dropSkills = sql`delete from ${searchSkills}
  where seeker_id = any(array(select seeker_id from written)) and (seeker_id, key) not in (select seeker_id, key from wanted)`;

const upsertSkills = sql`insert into ${searchSkills} as stored (seeker_id, key, label) select * from wanted
  on conflict (seeker_id, key) do update set label = excluded.label where stored.label <> excluded.label`;

/** One statement, since a save's time goes mostly on its round trips. */
const writeStatement = prepared((db) =>
  db
    .with(
      db.$with('written', {}).as(sql`${upsertEntries} returning seeker_id`),
      db.$with('wanted', {}).as(wantedSkills),
      db.$with('dropped', {}).as(dropSkills),
      db.$with('added', {}).as(upsertSkills),
    )
    .select({ written: sql`count(*)` })
    .from(sql`written`),
);

export async function writeEntries(db: Db, entries: EntryToWrite[]): Promise<void> {
  if (entries.length === 0) return;
  await writeStatement(db).execute({
    entries: JSON.stringify(entries.map(({ skills: _, ...entry }) => entry)),
    skills: JSON.stringify(
      entries.flatMap(({ seekerId, verified, skills }) =>
        verified ? [] : skills.map((skill) => ({ seekerId, ...skill })),
      ),
    ),
  });
  noteWritten(entries.length);
}
