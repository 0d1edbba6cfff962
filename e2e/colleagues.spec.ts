import { addColleague, hostEvent } from '../server/src/testing/companies';
import { eventAt } from '../server/src/testing/events';
import { sendScout } from '../server/src/testing/scouts';
import { openSocket } from '../server/src/testing/socket';
import { expect, expectAccessible, signIn, test } from './harness';
import { button, field, heading, text, toast } from './harness/controls';
import { COMPANY, HANA, scouted } from './harness/scouted';

test('a colleague joins by an invite, and loses every list and name the moment they are removed', async ({
  server,
  phone,
}) => {
  const { seeker, recruiter, scout } = await scouted(server);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.post(`/scouts/${scout.id}/accept`);
  const host = await phone(recruiter, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(host, 'Colleagues').click();
  await button(host, 'Invite a colleague').click();
  await expect(text(host, /It works once, for 7 days/)).toBeVisible();
  await expectAccessible(host);
  const invite = await host.getByTestId('invite-code').innerText();
  await button(host, 'Copy code').click();
  await expect
    .poll(() => host.evaluate(() => navigator.clipboard.readText()))
    .toBe(invite.replaceAll('-', ''));
  await button(host, 'Close').click();

  const guest = await phone('guest');
  async function join() {
    await guest.getByRole('tab', { name: 'I have an invite' }).click();
    await field(guest, 'Your name').fill('Ren Sato');
    await field(guest, 'Invite code').fill(invite);
    await button(guest, 'Continue').click();
  }
  await guest.getByRole('radio', { name: 'Recruiter' }).click();
  await join();
  await button(guest, 'Confirm').click();
  await expect(heading(guest, COMPANY)).toBeVisible();
  await guest.getByRole('tab', { name: 'Favorites' }).click();
  await expect(text(guest, HANA.fullName)).toBeVisible();

  await expect(text(host, 'Ren Sato')).toBeVisible();
  await expectAccessible(host);
  await button(host, 'Remove Ren Sato').click();
  await expectAccessible(host);
  await button(host, 'Remove colleague').click();
  await expect(text(host, 'Ren Sato')).toBeHidden();
  await expect(button(guest, 'Scan QR')).toBeVisible();
  const kept = () => guest.evaluate(() => document.body.innerHTML + JSON.stringify({ ...localStorage }));
  await expect.poll(kept).not.toMatch(new RegExp(`${HANA.fullName}|${seeker.publicCode}`));

  await signIn(guest, 'guest');
  await expect(heading(guest, 'Choose your company')).toBeVisible();
  await join();
  await expect(text(guest, /^This invite is used or has expired/)).toBeVisible();
  await expect(field(guest, 'Invite code')).toHaveAttribute('aria-invalid', 'true');
});

test('the last recruiter is warned before leaving', async ({ server, phone }) => {
  const { seeker, recruiter, scout } = await scouted(server);
  const page = await phone(recruiter, { path: 'company/colleagues' });
  await button(page, 'Leave').click();
  await expect(text(page, 'You are the last active recruiter')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Leave company').click();
  await expect(page.getByRole('alert')).toContainText('You left the company');
  await expect(button(page, 'Scan QR')).toBeVisible();
  expect((await seeker.get(`/scouts/${scout.id}`)).status).toBe('withdrawn');
});

test('the dashboard follows verification, scouts, chats and events while it is open', async ({
  server,
  phone,
}) => {
  const seeker = await server.seeker();
  const recruiter = await server.recruiter({ verified: false });
  const page = await phone(recruiter);
  await expect(text(page, 'Waiting for verification')).toBeVisible();
  await expectAccessible(page);
  await (await server.operator()).post(`/operator/companies/${recruiter.companyId}/verify`);
  await expect(text(page, 'Waiting for verification')).toBeHidden();

  await sendScout(recruiter, await server.seeker());
  const { id, conversationId } = await sendScout(recruiter, seeker);
  await expect(button(page, /2 Sent$/)).toBeVisible();
  await expect(text(page, '48 of 50 scouts left this month')).toBeVisible();
  await seeker.post(`/scouts/${id}/accept`);
  await (await openSocket(server.url, seeker)).succeed('message:send', { conversationId, text: 'Thank you' });
  await hostEvent(recruiter);
  await expect(button(page, /1 Sent$/)).toBeVisible();
  await expect(text(page, '1 chat has unread messages')).toBeVisible();
  await expect(button(page, /Open day/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /1 Accepted$/).click();
  await expect(button(page, /Backend engineer/)).toHaveText([/Thank you/]);
});

test('saving the company page keeps what a colleague changed meanwhile', async ({ server, phone }) => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter);
  const page = await phone(recruiter, { path: 'company' });
  await field(page, 'Description').fill('We make pumps.');

  await colleague.put('/company', { ...(await colleague.get('/company')), culture: 'Quiet mornings.' });
  await expect(field(page, 'Culture')).toHaveValue('Quiet mornings.');
  await Promise.all([toast(page, 'saved').waitFor(), button(page, 'Save').click()]);
  expect(await colleague.get('/company')).toMatchObject({
    description: 'We make pumps.',
    culture: 'Quiet mornings.',
  });
});

test('saving an event keeps the time that a colleague moved it to meanwhile', async ({ server, phone }) => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter);
  const { id } = await hostEvent(recruiter);
  const page = await phone(recruiter, { path: `company/event/${id}` });
  await field(page, 'Title').fill('Factory tour');

  const moved = { ...eventAt(server.now()), place: 'Hall B' };
  await colleague.put(`/events/${id}`, moved);
  await expect(field(page, 'Place')).toHaveValue('Hall B');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await Promise.all([toast(page, 'saved').waitFor(), button(page, 'Save changes').click()]);
  expect(await colleague.get(`/events/${id}`)).toMatchObject({ ...moved, title: 'Factory tour' });
});

test('a position or a draft that a colleague deletes keeps what was typed, and is saved anew', async ({
  server,
  phone,
}) => {
  const recruiter = await server.recruiter();
  const colleague = await addColleague(server, recruiter);
  const position = await colleague.post('/company/positions', {
    title: 'Welder',
    message: 'Join us.',
    listed: false,
  });
  const draft = await colleague.post('/events', eventAt(server.now()));
  const page = await phone(recruiter);
  for (const [editor, record, list, label, save] of [
    [
      `position/${position.id}`,
      `/company/positions/${position.id}`,
      'positions',
      'Position',
      'Save position',
    ],
    [`event/${draft.id}`, `/events/${draft.id}`, 'events', 'Title', 'Save draft'],
  ]) {
    await page.goto(`/app/company/${editor}`);
    await field(page, label).fill('Still wanted');
    await colleague.delete(record);
    await expect(text(page, /was deleted\. Saving/)).toBeVisible();
    await button(page, save).click();
    await expect(page).toHaveURL('/app/');
    expect((await colleague.get(`/company/${list}`)).items).toMatchObject([{ title: 'Still wanted' }]);
  }
});
