import { expect, expectAccessible, screenshot, test } from './harness';
import { button, field, heading, tab, text, toast } from './harness/controls';
import { OFFER, scouted } from './harness/scouted';

const LINK = 'https://kumo.example/採用/中途';
const LETTER = `We run the queues behind ticket sales. See ${LINK}.`;
const PAY = /¥6,000,000 – ¥8,500,000 a\syear/;

test('a position is written once, and each signed scout from it takes a pick and a line', async ({
  server,
  phone,
}) => {
  const seekers = [];
  for (let count = 0; count < 8; count++) seekers.push(await server.seeker());
  const [first, second] = seekers;
  const recruiter = await phone(await server.recruiter(), { path: 'company/positions' });
  await button(recruiter, 'New position').click();
  await field(recruiter, 'Position').fill(OFFER.position);
  await field(recruiter, 'Letter').fill(LETTER);
  await field(recruiter, 'Pay from').fill('900万');
  await field(recruiter, 'Pay up to').fill('850万');
  await recruiter.getByRole('combobox', { name: 'Work style' }).selectOption('Hybrid');
  await button(recruiter, 'Save position').click();
  await expect(text(recruiter, 'This is less than the lowest pay')).toBeVisible();
  await expectAccessible(recruiter);
  await field(recruiter, 'Pay from').fill('６，０００，０００');
  await expect(text(recruiter, 'This is less than the lowest pay')).toBeHidden();
  await button(recruiter, 'Save position').click();
  await expect(button(recruiter, PAY)).toBeVisible();
  await expectAccessible(recruiter);

  await button(recruiter, 'Back').click();
  await tab(recruiter, /Search/).click();
  const rowOf = ({ publicCode }) => text(recruiter, new RegExp(publicCode)).first();
  async function pickPositionFor(seeker, typedFirst = '') {
    await rowOf(seeker).click();
    await button(recruiter, 'Send scout').click();
    await field(recruiter, 'Message').fill(typedFirst);
    await button(recruiter, PAY).click();
  }
  await pickPositionFor(first, 'Your Go work stood out.');
  await expect(field(recruiter, 'A line for this person')).toBeFocused();
  await button(recruiter, 'Back').click();
  await button(recruiter, 'Send scout').click();
  await expect(field(recruiter, 'A line for this person')).toHaveValue('Your Go work stood out.');
  await button(recruiter, /^Add your signature/).click();
  await field(recruiter, 'Name').fill('Aoi');
  await field(recruiter, 'Job title').fill('Head of platform');
  await button(recruiter, 'Save signature').click();
  await expect(text(recruiter, 'Aoi · Head of platform')).toBeVisible();
  await expectAccessible(recruiter);
  await screenshot(recruiter, 'scout-form');
  await button(recruiter, 'Send scout').click();
  await expect(tab(recruiter, /Search/)).toBeVisible();
  await expect(rowOf(first)).toBeInViewport();

  await pickPositionFor(second);
  await button(recruiter, 'Send scout').click();
  await button(recruiter, 'Add a line').click();
  await expect(field(recruiter, 'A line for this person')).toBeFocused();
  await button(recruiter, 'Send scout').click();
  await expect.poll(async () => (await second.get('/scouts')).items).toMatchObject([{ message: LETTER }]);

  const seeker = await phone(first, { path: 'my-area?tab=scouts' });
  await button(seeker, PAY).click();
  await expect(seeker.getByTestId('terms')).toContainText('Hybrid');
  for (const words of [/^Your Go work stood out\.\s+We run/, 'Head of platform'])
    await expect(text(seeker, words)).toBeVisible();
  await expectAccessible(seeker);
  await seeker.getByRole('link', { name: LINK, exact: true }).click();
  await expect(heading(seeker, 'kumo.example')).toBeVisible();
});

test('a scout is saved as a position, which can be deleted, and two declines show the wait', async ({
  server,
  phone,
}) => {
  const { detail, scout, ...accounts } = await scouted(
    server,
    {},
    { terms: { payMin: 45, currency: 'EUR', payPeriod: 'hour' } },
  );
  const page = await phone(accounts.recruiter, { ...detail, locale: 'de-DE' });
  await expect(page.getByTestId('terms')).toContainText(/From 45\s€ an\shour/);
  await button(page, 'Save as position').click();
  await expect(field(page, 'Letter')).toHaveValue(OFFER.message);
  await Promise.all([toast(page, 'Position saved').waitFor(), button(page, 'Save position').click()]);

  const { seeker, recruiter } = accounts;
  await seeker.post(`/scouts/${scout.id}/decline`);
  const again = await recruiter.post('/scouts', { ...OFFER, publicCode: seeker.publicCode });
  await seeker.post(`/scouts/${again.id}/decline`);
  await button(page, 'View profile').click();
  await expect(
    text(page, /^They declined twice\. You can scout them again from \d+ \w{3} \d{4}/),
  ).toBeVisible();
  await expect(button(page, 'Send scout')).toHaveCount(0);

  await page.goto('/app/company/positions');
  await button(page, /From 45/).click();
  await button(page, 'Delete position').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No positions yet')).toBeVisible();
});
