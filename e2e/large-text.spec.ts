import { TERMS } from '../server/src/testing/scouts';
import { agreeOnInterview, candidateOf, proposalAt } from '../server/src/testing/hiring';
import { openSocket } from '../server/src/testing/socket';
import { expect, expectAccessible, test } from './harness';
import { button, text } from './harness/controls';
import { hostEvent } from './harness/events';
import { brokenWords, enlargeText } from './harness/large-text';
import { COMPANY, HANA, OFFER, scouted } from './harness/scouted';
import { SMALL_PHONE } from './harness/windows';

/** A seeker and a company with something in every list. */
async function busyPair(server) {
  const { seeker, recruiter, scout } = await scouted(server, {}, { terms: TERMS });
  const event = await hostEvent(recruiter);
  await recruiter.put(`/favorites/${seeker.publicCode}`);
  await seeker.post(`/events/${event.id}/book`);
  const socket = await openSocket(server.url, recruiter);
  await socket.succeed('message:send', { conversationId: scout.conversationId, text: 'Shall we talk?' });
  return { seeker, recruiter, scout, event };
}

/** Each screen is a path, a text that shows once it has loaded, and perhaps a button that opens a sheet. */
async function expectReadable(page, screens) {
  await page.setViewportSize(SMALL_PHONE);
  await enlargeText(page);
  for (const [path, shows, opener] of screens) {
    await test.step(`/${path}`, async () => {
      await page.goto(`/app/${path}`);
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
      if (opener) await button(page, opener).click();
      await expectAccessible(page);
      expect.soft(await page.evaluate(brokenWords)).toEqual([]);
    });
  }
}

test('at 200%, Welcome keeps its words whole', async ({ phone }) => {
  const page = await phone();
  await expectReadable(page, [
    ['', /^Continue with/],
    ['scan', /camera/i],
    ['qr/unknown', 'no longer valid'],
  ]);
  await page.goto('/app/');
  await expect(text(page, /^Continue with/)).toHaveCSS('font-size', '32px');
});

test('at 200%, newcomers can read the choice of role', async ({ phone }) => {
  await expectReadable(await phone('newcomer'), [['role', 'How will you use the app?']]);
});

test('at 200%, seekers can read every screen', async ({ server, phone }) => {
  const { seeker, recruiter, scout, event } = await busyPair(server);
  await expectReadable(await phone(seeker), [
    ['', event.title],
    ['', event.title, 'Account menu'],
    ['companies', COMPANY],
    [`companies/${recruiter.companyId}`, event.title],
    ['events', event.title],
    [`events/${event.id}`, event.description],
    ['my-area', COMPANY],
    ['inbox', COMPANY],
    [`scouts/${scout.id}`, OFFER.message],
    [`scouts/${scout.id}`, OFFER.message, 'Accept'],
    [`scouts/${scout.id}`, OFFER.message, 'Decline'],
    [`scouts/${scout.id}/chat`, 'Shall we talk?'],
    ['profile', 'Full name'],
    ['profile/privacy', 'Who cannot find me'],
    ['profile/card', 'Name kept private'],
    ['profile/disclosures', 'No company knows your name'],
    ['profile/blocks', 'No company is blocked'],
    ['settings', 'Notifications'],
    ['settings', 'Notifications', 'Request data deletion'],
  ]);
});

test('at 200%, recruiters can read every screen', async ({ server, phone }) => {
  const { seeker, recruiter, scout, event } = await busyPair(server);
  const stranger = await server.seeker();
  await seeker.post(`/scouts/${scout.id}/accept`);
  await expectReadable(await phone(recruiter), [
    ['', COMPANY],
    ['search', stranger.publicCode],
    ['search/passed', 'Nobody passed'],
    ['favorites', HANA.fullName],
    ['scouts', HANA.fullName],
    ['inbox', 'accepted'],
    [`seekers/${seeker.publicCode}`, HANA.email],
    [`seekers/${stranger.publicCode}/scout`, 'left this month'],
    [`scouts/${scout.id}`, OFFER.message],
    [`scouts/${scout.id}/chat`, 'Shall we talk?'],
    ['company', 'Industry'],
    ['company/positions', 'No positions yet'],
    ['company/position', 'Letter'],
    ['company/events', event.title],
    [`events/${event.id}`, event.description],
    [`company/event/${event.id}`, 'Title'],
    [`company/event/${event.id}/attendees`, 'Mark'],
    ['company/colleagues', 'Invite'],
  ]);
});

test('at 200%, both sides can read interviews, and recruiters their notes', async ({ server, phone }) => {
  const recruiter = await server.recruiter({ name: COMPANY });
  const { seeker, scout, path } = await candidateOf(server, recruiter, HANA);
  const { slots } = await recruiter.post(`${path}/interviews`, proposalAt(server.now()));
  await agreeOnInterview(recruiter, { seeker, path }, slots[0]);
  await recruiter.post(`/seekers/${seeker.publicCode}/notes`, { text: 'Can start in April' });
  await expectReadable(await phone(seeker), [
    ['', 'Next interview', 'Add to calendar'],
    [`scouts/${scout.id}/chat`, 'Choose a time'],
  ]);
  await expectReadable(await phone(recruiter), [
    [`scouts/${scout.id}/interview`, 'Add another time', 'Add another time'],
    [`seekers/${seeker.publicCode}/notes`, 'Can start in April', 'Edit'],
  ]);
});
