import { expect, screenshot, test } from './harness';
import { button, field, heading, tab, text } from './harness/controls';
import { messages, say } from './harness/conversation';
import { COMPANY, HANA, OFFER } from './harness/scouted';

const meter = (page) => page.getByRole('progressbar', { name: 'Profile completeness' });

test('from sign-up to a revealed name, with both people on screen and no reload', async ({
  server,
  phone,
}) => {
  const seeker = await phone();
  await button(seeker, /^Continue with .*demo/).click();
  await heading(seeker, 'Choose a demo account').waitFor();
  await screenshot(seeker, 'chooser');
  await seeker.getByRole('link', { name: /New account/ }).click();
  await seeker.getByRole('radio', { name: /Seeker/ }).click();
  await button(seeker, 'Continue').click();
  await button(seeker, 'Confirm').click();
  await expect(meter(seeker)).toHaveAttribute('aria-valuenow', '0');
  await screenshot(seeker, 'profile');

  await field(seeker, 'Full name').fill(HANA.fullName);
  await field(seeker, 'E-mail').fill(HANA.email);
  await field(seeker, 'Graduation year').fill('２０２７');
  await field(seeker, 'School or last employer').fill('Example University');
  await field(seeker, 'Self-introduction').fill('I build message queues.');
  await seeker.getByRole('switch', { name: 'Visible to companies' }).click();
  await expect(meter(seeker)).toHaveAttribute('aria-valuenow', '50');
  await button(seeker, 'Save profile').click();
  await seeker.getByRole('checkbox', { name: 'Nowhere' }).click();
  await button(seeker, 'Become visible').click();
  await expect(text(seeker, 'Profile saved')).toBeVisible();
  await button(seeker, 'Back').click();
  await screenshot(seeker, 'home');
  await tab(seeker, /My area/).click();
  await expect(text(seeker, 'No favorites yet')).toBeVisible();

  const account = await server.recruiter({ name: COMPANY });
  const { publicCode } = (await account.get('/seekers')).items[0].seeker;
  const recruiter = await phone(account);
  await screenshot(recruiter, 'dashboard');
  await tab(recruiter, /Search/).click();
  await text(recruiter, 'I build message queues.').waitFor();
  await screenshot(recruiter, 'search');
  await text(recruiter, 'I build message queues.').click();
  await expect(button(recruiter, /^Send scout/)).toBeVisible();
  await expect(text(recruiter, new RegExp(publicCode)).first()).toBeVisible();
  await expect(recruiter.locator('body')).not.toContainText(/Hana|hana\.mori/);

  const heart = recruiter.getByRole('checkbox', { name: /^Favorite/ }).filter({ visible: true });
  await heart.click();
  await expect(text(seeker, COMPANY)).toBeVisible();
  await screenshot(seeker, 'favorited-me');
  await screenshot(recruiter, 'card');
  await heart.click();
  await expect(text(seeker, 'No favorites yet')).toBeVisible();

  await button(recruiter, /^Send scout/).click();
  await field(recruiter, 'Position').fill(OFFER.position);
  await field(recruiter, 'Message').fill(OFFER.message);
  await button(recruiter, 'Send scout').click();
  await tab(recruiter, /Scouts/).click();
  await text(recruiter, OFFER.position).click();
  await expect(recruiter.getByTestId('pinned-scout')).toContainText('Sent');

  await tab(seeker, /Scouts/).click();
  await text(seeker, OFFER.position).click();
  await expect(recruiter.getByTestId('pinned-scout')).toContainText('Read');
  await button(seeker, /^Chat/).click();
  await say(seeker, 'Is it remote?');
  await expect(messages(recruiter)).toContainText(['Is it remote?']);
  await say(recruiter, 'Three days a week.');
  await expect(messages(seeker)).toContainText(['Three days a week.', 'Is it remote?']);
  await expect(recruiter.locator('body')).not.toContainText(/Hana|hana\.mori/);

  await button(seeker, /Respond/).click();
  await button(seeker, 'Accept').click();
  await button(seeker, 'Accept and reveal').click();
  await expect(heading(recruiter, HANA.fullName)).toBeVisible();
  await expect(text(recruiter, HANA.email)).toBeVisible();
  await screenshot(recruiter, 'revealed');
});
