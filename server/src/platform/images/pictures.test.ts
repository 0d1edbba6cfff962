import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cameraPicture, plainPicture } from '../../testing/pictures';
import { startTestServer } from '../../testing/server';

const ORANGE = [230, 90, 30];
/** Each is ORANGE as Display P3 writes it. One holds the profile, and one names it by number. */
const heic = (name) => readFileSync(new URL(`fixtures/${name}.heic`, import.meta.url));

let server, seeker, company;
beforeAll(async () => {
  server = await startTestServer();
  [seeker, company] = [await server.seeker(), await server.recruiter()];
});
afterAll(() => server.close());

const download = (url, { token }) => fetch(url, { headers: { authorization: `Bearer ${token}` } });
const pictureAt = async (url) => sharp(await (await download(url, company)).arrayBuffer());
const firstPixel = async (url) => [...(await (await pictureAt(url)).raw().toBuffer()).subarray(0, 3)];
const distance = (one, other) => Math.max(...one.map((value, index) => Math.abs(value - other[index])));
const inP3 = () => plainPicture(64, 64, `rgb(${ORANGE})`).withIccProfile('p3');

test.each([
  ['a JPEG', () => inP3().jpeg().toBuffer()],
  ['a 16-bit PNG', () => inP3().toColourspace('rgb16').png().toBuffer()],
  ['a HEIC with the profile', () => heic('p3-profile')],
  ['a HEIC that names it', () => heic('p3-named')],
])('%s in Display P3 keeps its colours', async (_, make) => {
  const { photoUrl } = await seeker.put('/me/photo', await make());
  expect(distance(await firstPixel(photoUrl), ORANGE)).toBeLessThan(7);
});

test('a HEIC that would take too much memory is refused before it is decoded', async () => {
  const file = heic('p3-profile');
  for (const side of [8, 12]) file.writeUInt32BE(7500, file.indexOf('ispe') + side);
  const { status, body } = await seeker.call('PUT', '/me/photo', file);
  expect([status, body.message]).toEqual([413, expect.stringContaining('50 megapixels')]);
});

test('a grey picture is kept', async () => {
  const grey = await plainPicture(8, 8, '#808080').toColourspace('b-w').jpeg().toBuffer();
  const { photoUrl } = await seeker.put('/me/photo', grey);
  expect(distance(await firstPixel(photoUrl), [128, 128, 128])).toBeLessThan(4);
});

test('the small size passes the same gate, and follows a new photo', async () => {
  const small = async (picture) => `${(await seeker.put('/me/photo', picture)).photoUrl}&size=small`;
  const url = await small(await cameraPicture());
  for (const _ of ['made', 'kept'])
    expect(await (await pictureAt(url)).metadata(), _).toMatchObject({ width: 168, height: 168 });
  expect((await download(url, await server.recruiter({ verified: false }))).status).toBe(404);

  const lime = await small(await plainPicture(900, 900, 'lime').png().toBuffer());
  expect(distance(await firstPixel(lime), [0, 255, 0])).toBeLessThan(7);
});

test.each([
  ['white', [9, 30, 96]],
  ['black', [255, 255, 255]],
])('a %s logo on transparency gets a ground that shows it', async (colour, ground) => {
  const logo = plainPicture(32, 32, colour).extend({ top: 32, left: 32, background: '#0000' });
  const { logoUrl } = await company.put('/company/logo', await logo.png().toBuffer());
  expect(distance(await firstPixel(logoUrl), ground)).toBeLessThan(7);
});

test('pictures past the queue are refused by name, and those in it are kept', async () => {
  const slow = await plainPicture(3000, 3000).png({ progressive: true }).toBuffer();
  const seekers = await Promise.all(Array.from({ length: 10 }, () => server.seeker()));
  const replies = await Promise.all(
    [...seekers, ...seekers, ...seekers].map((one) => one.call('PUT', '/me/photo', slow)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
  expect(replies.find(({ status }) => status === 429).body.message).toContain(
    '8 pictures are already waiting',
  );
});
