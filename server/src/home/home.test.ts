import { LIMITS } from '@job-scouting/contract/limits';
import { DAY } from '@job-scouting/contract/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { addColleague, hostEvent } from '../testing/companies';
import { sendScout } from '../testing/scouts';
import { startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

// Home lists every company and event, so each test starts with none.
let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const titlesOf = (events) => events.map(({ title }) => title);

async function say(account, { conversationId }, ...texts) {
  const socket = await openSocket(server.url, account);
  for (const text of texts) await socket.succeed('message:send', { conversationId, text });
}

test("a seeker's counts follow their lists, and Home shows the same ones", async () => {
  const [seeker, other] = [await server.seeker(), await server.seeker()];
  const [first, second] = [await server.recruiter(), await server.recruiter()];
  async function expectCounts(counts) {
    expect(await seeker.get('/me/counts')).toEqual(counts);
    const { newScouts, newFavorites } = counts;
    expect(await seeker.get('/me/home')).toMatchObject({ newScouts, newFavorites });
  }
  await first.put(`/favorites/${other.publicCode}`);
  await say(first, await sendScout(first, other), 'For someone else');
  const none = {
    unreadInbox: 0,
    unreadMessages: 0,
    newScouts: 0,
    newFavorites: 0,
    scouts: 0,
    favorites: 0,
    dismissedFavorites: 0,
    bookings: 0,
  };
  await expectCounts(none);

  await first.put(`/favorites/${seeker.publicCode}`);
  await seeker.post('/me/favorited-by/seen');
  await second.put(`/favorites/${seeker.publicCode}`);
  await seeker.post(`/scouts/${(await sendScout(first, seeker)).id}/read`);
  await say(second, await sendScout(second, seeker), 'One', 'Two');
  const events = await Promise.all([3, 4, 30].map((inDays) => hostEvent(first, { inDays })));
  for (const { id } of events) await seeker.post(`/events/${id}/book`);
  await seeker.delete(`/events/${events[1].id}/book`);
  const [opened, ...unread] = (await seeker.get('/inbox')).items.filter(({ read }) => !read);
  await seeker.post(`/inbox/${opened.id}/read`);
  const some = {
    unreadInbox: unread.length,
    unreadMessages: 2,
    newScouts: 1,
    newFavorites: 1,
    scouts: 2,
    favorites: 2,
    dismissedFavorites: 0,
    bookings: 2,
  };
  await expectCounts(some);

  // No job runs: an expired scout and a past event stop counting by the clock alone.
  server.clock.advance(LIMITS.scoutDays * DAY);
  await expectCounts({ ...some, newScouts: 0, bookings: 1 });
  expect(await (await server.account()).get('/me/counts')).toEqual(none);
});

test('Home has the soonest events, two from a company, and features verified companies with the soonest events first', async () => {
  const seeker = await server.seeker();
  const company = (name, verified = true) => server.recruiter({ name, verified });
  const [idle, later, sooner] = [await company('Idle'), await company('Later'), await company('Sooner')];
  const [blocked, gone] = [await company('Blocked'), await company('Gone')];
  await company('Unverified', false);
  await seeker.put(`/me/blocks/${blocked.companyId}`);
  await gone.delete(`/company/members/${gone.id}`);
  await hostEvent(idle, { title: 'Draft', inDays: 1, publish: false });
  await idle.post(`/events/${(await hostEvent(idle, { title: 'Cancelled', inDays: 1 })).id}/cancel`);
  for (const inDays of [8, 7, 6, 5, 4]) await hostEvent(later, { title: `Day ${inDays}`, inDays });
  await hostEvent(sooner, { title: 'Day 2', inDays: 2 });
  async function home() {
    const { upcomingEvents, featuredCompanies } = await seeker.get('/me/home');
    return [titlesOf(upcomingEvents), featuredCompanies.map(({ name }) => name)];
  }

  expect(await home()).toEqual([
    ['Day 2', 'Day 4', 'Day 5'],
    ['Sooner', 'Later', 'Idle'],
  ]);
  server.clock.advance(3 * DAY);
  expect(await home()).toEqual([
    ['Day 4', 'Day 5'],
    ['Later', 'Idle', 'Sooner'],
  ]);

  for (const name of ['Fourth', 'Fifth', 'Sixth']) await company(name);
  expect((await home())[1]).toEqual(['Later', 'Idle', 'Sooner', 'Fourth', 'Fifth']);
});

test("the dashboard counts the company's own scouts by state, its unread chats and its events", async () => {
  const [company, rival] = [await server.recruiter(), await server.recruiter()];
  const colleague = await addColleague(server, company);
  const none = { sent: 0, read: 0, accepted: 0, declined: 0, expired: 0, withdrawn: 0 };
  async function scoutAfter(move, sender = company) {
    const seeker = await server.seeker();
    const scout = await sendScout(sender, seeker);
    if (move) await (move === 'withdraw' ? sender : seeker).post(`/scouts/${scout.id}/${move}`);
    return [seeker, scout];
  }
  await say(...(await scoutAfter('read', rival)), 'For the rival');
  await hostEvent(rival, { title: "The rival's" });
  expect(await company.get('/company/dashboard')).toMatchObject({
    scouts: none,
    unreadChats: 0,
    upcomingEvents: [],
  });

  for (const move of [undefined, undefined, 'decline', 'withdraw']) await scoutAfter(move);
  await say(...(await scoutAfter('read', colleague)), 'One', 'Two');
  await say(...(await scoutAfter('accept')), 'Three');
  await hostEvent(company, { title: 'Second', inDays: 20 });
  await hostEvent(company, { title: 'First', inDays: 2 });
  await hostEvent(company, { title: 'Draft', publish: false });

  const dashboard = await company.get('/company/dashboard');
  expect(dashboard).toMatchObject({
    scouts: { ...none, sent: 2, read: 1, accepted: 1, declined: 1, withdrawn: 1 },
    unreadChats: 2,
    unreadMessages: 3,
    quota: { left: LIMITS.scoutsPerMonth - 6 },
  });
  expect(titlesOf(dashboard.upcomingEvents)).toEqual(['First', 'Second']);
  expect(await colleague.get('/company/dashboard')).toEqual(dashboard);
  expect(await colleague.get('/me/counts')).toMatchObject({ unreadMessages: 3, scouts: 0, favorites: 0 });

  server.clock.advance(LIMITS.scoutDays * DAY);
  const later = await company.get('/company/dashboard');
  expect(later.scouts).toEqual({ ...none, expired: 3, accepted: 1, declined: 1, withdrawn: 1 });
  expect(titlesOf(later.upcomingEvents)).toEqual(['Second']);
});
