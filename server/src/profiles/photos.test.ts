import { readFileSync } from 'node:fs';
import { LIMITS } from '@job-scouting/contract/limits';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { images } from '../db/images';
import { cameraPicture, plainPicture } from '../testing/pictures';
import { startTestServer } from '../testing/server';

/** Made with libheif in an iPhone's layout: 48 tiles, a quarter turn, and "Hana Mori" in its EXIF. */
const HEIC = readFileSync(new URL('fixtures/sideways.heic', import.meta.url));

let server, seeker;
beforeAll(async () => {
  server = await startTestServer({ environment: { RATE_LIMITS: 'off' } });
  seeker = await server.seeker();
});
afterAll(() => server.close());

const download = (url, { token }) => fetch(url, { headers: token && { authorization: `Bearer ${token}` } });

async function stored(upload) {
  const { photoUrl } = await seeker.put('/me/photo', upload);
  return Buffer.from(await (await download(photoUrl, seeker)).arrayBuffer());
}

async function colourAt(bytes, left, top) {
  const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test.each([
  ['JPEG', cameraPicture, 480, 640],
  ['HEIC', () => HEIC, 384, 512],
])('a %s from a phone is turned upright, and loses its metadata', async (_, make, width, height) => {
  const original = await make();
  expect(original.includes('Hana Mori')).toBe(true);
  const photo = await stored(original);

  const metadata = await sharp(photo).metadata();
  expect(metadata).toMatchObject({ format: 'webp', width, height });
  for (const kind of ['exif', 'xmp', 'iptc', 'icc', 'orientation']) expect(metadata).not.toHaveProperty(kind);
  expect(photo.includes('Hana')).toBe(false);
  expect(await colourAt(photo, width - 9, 9)).toEqual([1, 0, 0]);
  expect(await colourAt(photo, 9, height - 9)).toEqual([0, 0, 1]);
});

test.each([
  ['a PNG', () => plainPicture().png(), [1, 0, 0]],
  ['a 16-bit PNG', () => plainPicture().toColourspace('rgb16').png(), [1, 0, 0]],
  ['a WebP', () => plainPicture().webp(), [1, 0, 0]],
  ['a CMYK JPEG', () => plainPicture().toColourspace('cmyk').jpeg(), [1, 0, 0]],
  ['a transparent PNG, on white', () => plainPicture().ensureAlpha(0).png(), [1, 1, 1]],
])('%s is kept', async (_, make, colour) => {
  expect(await colourAt(await stored(await make().toBuffer()), 4, 4)).toEqual(colour);
});

test.each([
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => plainPicture().gif().toBuffer()],
  ['a TIFF', () => plainPicture().tiff().toBuffer()],
  ['an AVIF', () => plainPicture(16, 16).avif().toBuffer()],
  ['text', () => Buffer.from('not a picture')],
  ['an empty file', () => Buffer.alloc(0)],
  ['half a JPEG', async () => (await cameraPicture()).subarray(0, 4000)],
  ['a HEIC without its tiles', () => HEIC.subarray(0, HEIC.indexOf('mdat') + 4)],
  ['a HEIC without its last tiles', () => HEIC.subarray(0, -300)],
])('%s is refused, and the old photo stays', async (_, make) => {
  const { photoUrl } = await seeker.put('/me/photo', await plainPicture().png().toBuffer());
  const { status, body } = await seeker.call('PUT', '/me/photo', await make());
  expect([status, body.message]).toEqual([400, expect.stringContaining('JPEG, PNG, WebP or HEIC')]);
  expect(await seeker.get('/me/profile')).toMatchObject({ photoUrl });
});

test('15 MB is taken, and one byte more is refused by name', async () => {
  const padded = async (length) => Buffer.concat([await plainPicture().jpeg().toBuffer()], length);
  expect((await stored(await padded(LIMITS.imageBytes))).length).toBeLessThan(1000);
  const { status, body } = await seeker.call('PUT', '/me/photo', await padded(LIMITS.imageBytes + 1));
  expect([status, body.message]).toEqual([413, expect.stringContaining('15 MB')]);
});

test('a small file that claims too many pixels is refused before it is decoded', async () => {
  const jpeg = await plainPicture().jpeg().toBuffer();
  const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8000, frame + 5);
  jpeg.writeUInt16BE(8001, frame + 7);
  const { status, body } = await seeker.call('PUT', '/me/photo', jpeg);
  expect([status, body.message]).toEqual([413, expect.stringContaining('64 megapixels')]);
});

test('a photo needs a token that may see the card, is never cached, and is erased when removed', async () => {
  const { photoUrl } = await seeker.put('/me/photo', await cameraPicture());
  const viewers = [await server.recruiter(), await server.seeker(), server.stranger];
  const replies = await Promise.all(viewers.map((viewer) => download(photoUrl, viewer)));
  expect(replies.map(({ status }) => status)).toEqual([200, 404, 401]);
  expect(replies[0].headers.get('cache-control')).toBe('no-store');
  expect(await server.db.$count(images)).toBe(1);

  expect(await seeker.delete('/me/photo')).toMatchObject({ photoUrl: null });
  expect(await server.db.$count(images)).toBe(0);
});
