import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { SLICE_SIZE } from '../db/search';
import { transact } from '../platform/context';
import { indexProfiles } from '../profiles/search-entry';
import { codesFound, skipOrdinals } from '../testing/searching';
import { startTestServer } from '../testing/server';
import { holds } from '../vocabulary/conditions';
import { pairTokensOf } from '../vocabulary/skill-pairs';
import { shortlistOf } from './shortlist';

const SKILLS = ['Go', 'Rust', 'Haskell', 'Figma', 'Excel', 'Kotlin', 'Scala', 'Docker', 'Perl', '着付け'];

test.each([10, 7, 3, 0])(
  'with %i of ten merits being skills, a shortlist has every card that belongs, and few more',
  (split) => {
    const merits = { skills: SKILLS.slice(0, split), words: SKILLS.slice(split) };
    const cards = Array.from({ length: 2 ** SKILLS.length }, (_, set) =>
      SKILLS.filter((_, bit) => set & (1 << bit)),
    )
      .filter((held) => split === 0 || held.some((skill) => merits.skills.includes(skill)))
      .map((held) => ({ has: held.length, tokens: [...held, ...pairTokensOf(held)] }));
    for (let count = 1; count <= SKILLS.length; count++) {
      const all = shortlistOf(count, merits);
      const isListed = ({ tokens }) => holds({ all }, tokens);
      expect(cards.filter((card) => card.has >= count && !isListed(card))).toEqual([]);
      expect(
        cards.filter((card) => card.has === 1 && count > 1 && isListed(card)).length,
      ).toBeLessThanOrEqual(5);
    }
  },
);

test('a pool too large to count is ranked and paged as by brute force', { timeout: 180_000 }, async () => {
  const server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  onTestFinished(server.close);
  const recruiter = await server.recruiter();
  const drawn = fc.sample(fc.noBias(fc.subarray(SKILLS, { minLength: 1, maxLength: 5 })), {
    seed: 18,
    numRuns: 1200,
  });
  // The best are the oldest, and one has too many skills to pair.
  const crowded = [...SKILLS, 'HTML/CSS/Sass', ...Array.from({ length: 19 }, (_, nth) => `craft${nth}`)];
  const cards = [crowded, SKILLS.slice(1), SKILLS.slice(3), ...drawn].map((skills, nth) => ({
    code: `C${nth}`,
    skills,
  }));

  for (let from = 0; from < cards.length; from += 50) {
    const { rows } = await server.db.execute(sql`with card as (
        select * from json_to_recordset(${JSON.stringify(cards.slice(from, from + 50))}::text::json) as card (code text, skills text[])),
      made as (insert into users (auth_id, created_at) select code, now() from card returning id, auth_id as code)
      insert into profiles (user_id, public_code, skills, intro, visible, updated_at)
      select id, code, skills, 'I have read of Docker, Perl and Scala.', true, now() from card join made using (code) returning user_id`);
    await transact(server.context, (tx) =>
      indexProfiles(
        tx,
        rows.map((row) => row.user_id),
      ),
    );
    await skipOrdinals(server, 5 * SLICE_SIZE);
  }

  const newestFirst = await codesFound(recruiter, { limit: 50 });
  expect(newestFirst).toHaveLength(cards.length);
  for (const [anySkill, words] of [
    [SKILLS, []],
    [SKILLS.slice(0, 8), ['Perl', 'Scala']],
    [[], ['Docker', 'Perl', 'Scala']],
  ]) {
    const held = (code, wanted) =>
      wanted.filter((skill) => cards[code.slice(1)].skills.includes(skill)).length;
    const score = (code) => held(code, anySkill) + held(code, words);
    const expected = newestFirst.filter((code) => anySkill.length === 0 || held(code, anySkill) > 0);
    expect(expected.length).toBeGreaterThan(1001);
    expect(await codesFound(recruiter, { anySkill, q: words.join(' '), limit: 50 })).toEqual(
      expected.sort((a, b) => score(b) - score(a)),
    );
  }
});
