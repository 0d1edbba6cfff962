import { DAY, HOUR } from '@job-scouting/contract/time';
import { expect, test } from './harness';

test('offline, saved events show under a banner and Book is disabled', async ({ server, phone }) => {
  const recruiter = await server.recruiter();
  const start = Date.now() + 7 * DAY;
  const { id } = await recruiter.post('/events', {
    title: 'Open day',
    kind: 'event',
    mode: 'inPerson',
    place: 'Hall 1',
    capacity: 10,
    description: '',
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + HOUR).toISOString(),
  });
  await recruiter.post(`/events/${id}/publish`);
  const page = await phone(await server.seeker(), { path: 'events' });
  const event = page.getByRole('button', { name: /Open day/ });
  const banner = page.getByText('Offline', { exact: true }).filter({ visible: true });
  const book = page.getByRole('button', { name: 'Book', exact: true });
  await expect(event).toBeVisible();

  // A restart as on a phone: the app's own files are there, and the server is not.
  const isApi = (url) => !url.pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await expect(banner).toBeVisible();
  await event.click();
  await expect(book).toBeDisabled();

  await page.unroute(isApi);
  await expect(book).toBeEnabled();
  await expect(banner).toBeHidden();
});
