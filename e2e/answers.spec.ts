import { DAY } from '@job-scouting/contract/time';
import { expect, expectAccessible, test } from './harness';
import { button, heading, inSheet, tab, text, toast } from './harness/controls';
import { failOnce } from './harness/faults';
import { COMPANY, HANA, pair } from './harness/scouted';

const pill = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('a seeker says "Interested", and the recruiter is one tap from a scout', async ({ server, phone }) => {
  const { seeker, recruiter } = await pair(server);
  const terms = { payMin: 6_000_000, payMax: 8_000_000, currency: 'JPY', payPeriod: 'year' };
  await recruiter.post('/company/positions', { title: 'Platform engineer', terms, listed: true });
  server.clock.advance(-8 * DAY);
  await recruiter.post(`/seekers/${seeker.publicCode}/view`);
  server.clock.advance(8 * DAY);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const [mine, desk] = [await phone(seeker, { path: 'my-area' }), await phone(recruiter)];

  await expect(button(mine, /Favorited you/)).toContainText(/Platform engineer.*¥6,000,000/);
  await expect(
    mine.getByRole('img', { name: /viewed your card: 1\..*: 0\..*: 0\..*: 1\..*: 0$/ }),
  ).toBeVisible();
  await expect(button(mine, /Write a fuller intro.*Best next step/)).toBeVisible();
  await expect(tab(mine, 'Inbox')).toHaveAccessibleName('Inbox');
  await expectAccessible(mine);

  await failOnce(mine, `**/me/favorited-by/${recruiter.companyId}`);
  await Promise.all([
    toast(mine, 'Something went wrong').waitFor(),
    button(mine, `Interested in ${COMPANY}`).click(),
  ]);
  await button(mine, `Interested in ${COMPANY}`).click();
  await expect(text(mine, 'You are interested')).toBeVisible();
  await expect(heading(desk, 'Interested in you')).toBeVisible();
  await expect(desk.locator('body')).not.toContainText(HANA.fullName);
  await expectAccessible(desk);
  await button(desk, `Send scout to ${seeker.publicCode}`).click();
  await expect(desk).toHaveURL(`/app/seekers/${seeker.publicCode}/scout`);
  await button(desk, 'Back').click();

  await tab(desk, 'Inbox').click();
  await button(desk, 'Mark all read').click();
  await expect(tab(desk, 'Inbox')).toHaveAccessibleName('Inbox');
  await button(desk, /is interested in your company Favorite/).click();
  await expect(pill(desk, 'Interested in you')).toBeChecked();
  await expect(desk.getByTestId(`seeker-${seeker.publicCode}`)).toContainText('Interested');

  await button(mine, `Take back your answer to ${COMPANY}`).click();
  await expect.poll(async () => (await recruiter.get('/favorites?interested=true')).items).toEqual([]);
});

test('"Not for me" puts a card away, to be undone at once or later', async ({ server, phone }) => {
  const { seeker, recruiter } = await pair(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  const page = await phone(seeker, { path: 'my-area' });
  const [dismiss, undo] = [
    button(page, `Not for me: ${COMPANY}`),
    button(page, `Undo: bring back ${COMPANY}`),
  ];
  await dismiss.click();
  await expect(button(page, 'Put away (1)')).toBeVisible();
  await undo.click();
  await dismiss.click();
  await expect(undo).toBeEnabled();

  await tab(page, 'Home').click();
  await tab(page, 'My area').click();
  await expect(text(page, 'Nothing to answer')).toBeVisible();
  await button(page, 'Put away (1)').click();
  await undo.click();
  await expect(tab(page, 'Favorited me')).toHaveText('Favorited me1');
});

test("a hidden seeker's card says that no answer is seen, until the company clears its heart", async ({
  server,
  phone,
}) => {
  const { seeker, recruiter } = await pair(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.post('/me/hidden-from', { name: COMPANY });
  const mine = await phone(seeker, { path: 'my-area' });
  await expect(text(mine, /hidden from this company, so it cannot see your answer/)).toBeVisible();

  const desk = await phone(recruiter, { path: 'favorites' });
  await expect(text(desk, 'No favorites yet')).toBeVisible();
  await button(desk, 'Clear hidden favorites').click();
  await inSheet(desk, 'Clear them').click();
  await expect(text(mine, 'No favorites yet')).toBeVisible();
});
