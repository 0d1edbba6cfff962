import { getTableName, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestDatabase } from '../testing/database';
import { RECRUITER_SECTIONS, SEEKER_SECTIONS } from './export-sections';
import { RETENTION } from './retention';

const COMPANY_WORK =
  'A recruiter’s work on a seeker: it is the company’s, and their export holds nothing of any seeker';
const COMPANY_SECRET = 'The company’s own, which no seeker may learn';

/** Columns that refer to a user and are in no export, each with the reason. */
const NOT_EXPORTED = {
  'candidates.owner_id': COMPANY_WORK,
  'favorites.recruiter_id': COMPANY_WORK,
  'messages.author_id': COMPANY_WORK,
  'scouts.recruiter_id': COMPANY_WORK,
  'seeker_notes.author_id': COMPANY_WORK,
  'seeker_notes.seeker_id': COMPANY_SECRET,
  'passes.seeker_id': COMPANY_SECRET,
  'reports.seeker_id': 'A report on them would give its author away',
  'hidings.seeker_id': 'Derived from the exported entries and blocks',
  'search_entries.seeker_id': 'Derived from the exported profile',
  'search_skills.seeker_id': 'Derived from the exported profile',
  'provider_grants.user_id': 'A credential',
  'operator_log.seeker_id': 'Each decision and its reason is in the exported Inbox',
  'operator_log.operator_id': 'The record of what operators did to others',
};

/** Columns whose rows outlive the account and have no entry in `RETENTION`, each with the reason. */
const NOT_PURGED = {
  'favorites.recruiter_id': 'The company’s, and the emptied column is all that it had of the recruiter',
  'seeker_notes.author_id': 'The company’s, like the recruiter’s messages',
  'provider_grants.user_id': 'Deleted by a job, once the provider has revoked it',
  'operator_log.seeker_id': 'No call may change the log, and it holds no name or code',
  'operator_log.operator_id': 'Operators cannot erase their trail',
};

let database;
beforeAll(async () => {
  database = await openTestDatabase();
});
afterAll(() => database.close());

/** By a foreign key, or by its name where the key was left out. */
async function userColumns() {
  const { rows } = await database.db.execute(sql`
    select relname as "table", relname || '.' || attname as name, confdeltype = 'c' as cascades
    from pg_attribute
    join pg_class on pg_class.oid = attrelid and relkind = 'r' and relnamespace = 'public'::regnamespace
    left join pg_constraint on conrelid = attrelid and attnum = any(conkey) and confrelid = 'users'::regclass
    where confrelid is not null or attname ~ '(user|seeker|recruiter|operator|author|owner|reporter)_id$'`);
  return rows;
}

const namesOf = (columns) => columns.map(({ name }) => name).sort();

async function unexported() {
  const sections = [...Object.values(SEEKER_SECTIONS), ...Object.values(RECRUITER_SECTIONS)];
  const exported = sections.map(({ owner }) => `${getTableName(owner.table)}.${owner.name}`);
  return namesOf(await userColumns()).filter((name) => !exported.includes(name));
}

async function unpurged() {
  const rewritten = Object.values(RETENTION).map(({ table }) => getTableName(table));
  return namesOf(
    (await userColumns()).filter(({ table, cascades }) => !cascades && !rewritten.includes(table)),
  );
}

test('every column that refers to a user is exported, or exempt with a reason', async () => {
  expect(await unexported()).toEqual(Object.keys(NOT_EXPORTED).sort());
});

test('every row that refers to a user goes with them, is rewritten, or is exempt with a reason', async () => {
  expect(await unpurged()).toEqual(Object.keys(NOT_PURGED).sort());
});

test('a new table is noticed, with or without a foreign key', async () => {
  await database.db.execute(sql`create table diary (writer uuid references users, seeker_id uuid)`);
  const columns = expect.arrayContaining(['diary.writer', 'diary.seeker_id']);
  expect([await unexported(), await unpurged()]).toEqual([columns, columns]);
});
