import { readFile } from 'node:fs/promises';
import { addColleague } from '../server/src/testing/companies';
import { candidateOf } from '../server/src/testing/hiring';
import { sendScout } from '../server/src/testing/scouts';
import { expect, expectAccessible, test } from './harness';
import { button, field, inSheet, tab, text } from './harness/controls';
import { hostEvent } from './harness/events';
import { COMPANY, HANA } from './harness/scouted';

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

const select = (page, name) => page.getByRole('combobox', { name, exact: true });

test('a team finds a candidate, hands them over, keeps notes and exports its list', async ({
  server,
  phone,
}) => {
  const founder = await server.recruiter({ name: COMPANY });
  const noor = await addColleague(server, founder, 'Noor');
  const hana = await candidateOf(server, founder, HANA);
  await candidateOf(server, founder, { fullName: '佐藤 花子' });
  const decliner = await server.seeker();
  await decliner.post(`/scouts/${(await sendScout(founder, decliner)).id}/decline`, { reason: 'pay' });
  const page = await phone(noor, { path: 'scouts' });

  await expect(text(page, '佐藤 花子')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Find by name or code').fill('mori');
  await expect(text(page, '佐藤 花子')).toBeHidden();
  await text(page, HANA.fullName).click();
  await select(page, 'Stage').selectOption('Hired');
  await select(page, 'Owner').selectOption('Noor');
  await expect
    .poll(async () => (await founder.get(hana.path)).hiring)
    .toMatchObject({ stage: 'hired', ownerId: noor.id });

  await founder.post(`/seekers/${hana.seeker.publicCode}/notes`, { text: 'Met her at the fair' });
  await button(page, 'Notes').click();
  await field(page, `New note on ${HANA.fullName}`).fill('Can start in May');
  await button(page, 'Add note').dblclick();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Can start in April');
  await inSheet(page, 'Save').click();
  await expect(page.getByTestId('note')).toHaveText([
    /^Noor.*editedCan start in April/,
    /Met her at the fair$/,
  ]);
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await inSheet(page, 'Delete note').click();
  await expect(page.getByTestId('note')).toHaveCount(1);

  await page.goto(`/app/seekers/${hana.seeker.publicCode}`);
  await expect(text(page, 'Met her at the fair')).toBeVisible();
  await page.goto('/app/scouts');
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await expect(text(page, HANA.fullName)).toBeVisible();
  await expect(text(page, '佐藤 花子')).toBeHidden();
  await select(page, 'Stage').selectOption('Offer');
  await button(page, /^Show all/).click();
  await expect(text(page, '佐藤 花子')).toBeVisible();

  await button(page, 'Export CSV').click();
  expect(await downloaded(page, inSheet(page, 'Export'))).toMatch(/^\ufeff"Code"[^]*佐藤 花子[^]*Hana Mori/);
  await select(page, 'Stage').selectOption('Hired');
  await tab(page, /Dashboard/).click();
  await expect(page.getByTestId('funnel')).toHaveText(
    /Sent\s*3\s*Opened\s*3\s*Accepted\s*2\s*Interviewed\s*1\s*Hired\s*1/,
  );
  await expect(page.getByTestId('declines')).toHaveText(/pay\D*1/i);
  await expectAccessible(page);
  await button(page, /1 Declined$/).click();
  await expect(button(page, /Backend engineer/)).toHaveText([new RegExp(decliner.publicCode)]);
  await select(page, 'Status').selectOption('Accepted');
  await tab(page, /Inbox/).click();
  await tab(page, /Scouts/).click();
  await expect(button(page, /Backend engineer/)).toHaveCount(2);

  const seekers = await phone(hana.seeker, { path: 'profile/disclosures' });
  await expect(text(seekers, /exported/i)).toBeVisible();
});

test('an interview is proposed in Tokyo, chosen in London, put in a calendar and cancelled', async ({
  server,
  phone,
}) => {
  const year = new Date().getFullYear() + 1;
  const recruiter = await server.recruiter({ name: COMPANY });
  const { seeker, scout } = await candidateOf(server, recruiter, HANA);
  const company = await phone(recruiter, { path: `scouts/${scout.id}/chat`, timezoneId: 'Asia/Tokyo' });
  const page = await phone(seeker, { timezoneId: 'Europe/London' });

  await button(company, 'Propose an interview').click();
  await company.getByLabel('Time 1', { exact: true }).fill('2020-01-06T18:00');
  await button(company, 'Send proposal').click();
  await expect(text(company, 'Give a place or a link')).toBeVisible();
  await field(company, 'Link').fill('meet.example/room-4');
  await expect(text(company, 'Give a place or a link')).toBeHidden();
  await button(company, 'Send proposal').click();
  await expect(text(company, 'This time has passed. Choose a later one')).toBeVisible();
  await button(company, 'Add another time').click();
  await company.getByLabel('Time 1', { exact: true }).fill(`${year}-07-06T18:00`);
  await company.getByLabel('Time 2', { exact: true }).fill(`${year}-07-07T19:30`);
  await expectAccessible(company);
  await button(company, 'Send proposal').click();
  await expect(company.getByTestId('interview')).toContainText('Proposed');

  const next = page.getByTestId('next-interview');
  await button(next, new RegExp(`7 Jul ${year}, 11:30`)).click();
  await expect(next).toHaveText(
    new RegExp(`Next interview.*7 Jul ${year}, 11:30.*Europe/London \\(GMT\\+1\\)`),
  );
  await expect(company.getByTestId('interview')).toHaveText(
    new RegExp(`\\w{3} 7 Jul ${year}, 19:30.*Asia/Tokyo \\(GMT\\+9\\)`),
  );
  await expectAccessible(page);

  await button(next, 'Add to calendar').click();
  await expectAccessible(page);
  const entry = await downloaded(page, inSheet(page, 'Add'));
  expect(entry).toMatch(new RegExp(`DTSTART:${year}0707T103000Z[^]*SUMMARY:Appointment`));
  expect(entry).not.toMatch(/Example Works|meet\.example/);

  await button(company, 'Interview details').click();
  await expectAccessible(company);
  await button(company, 'Cancel interview').click();
  await inSheet(company, 'Cancel interview').click();
  await expect(next).toBeHidden();
  await page.goto(`/app/scouts/${scout.id}/chat`);
  await expect(page.getByTestId('interview')).toContainText(`Cancelled by ${COMPANY}`);

  const event = await hostEvent(recruiter);
  await seeker.post(`/events/${event.id}/book`);
  await page.goto(`/app/events/${event.id}`);
  await button(page, 'Add to calendar').click();
  await page.getByRole('switch', { name: 'Include company and place' }).click();
  expect(await downloaded(page, inSheet(page, 'Add'))).toContain(`SUMMARY:${event.title}`);
});
