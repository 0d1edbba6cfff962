import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { images } from '../db/images';
import { plainPicture } from '../testing/pictures';
import { sendScout } from '../testing/scouts';
import { PROFILE, startTestServer } from '../testing/server';
import { openSocket } from '../testing/socket';

let server, operator;
let companies = 0;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.operator();
});
afterAll(() => server.close());

const setPhoto = async (seeker, colour) =>
  seeker.put('/me/photo', await plainPicture(8, 8, colour).png().toBuffer());
const isStored = async ({ photoUrl }) =>
  (await server.db.$count(images, eq(images.id, new URL(photoUrl).searchParams.get('v')))) === 1;

/** A seeker with a photo, and a company that has favorited and scouted them. */
async function scouted(profile = {}) {
  const name = `Hollin Works ${++companies}`;
  const [seeker, company] = [await server.seeker(profile), await server.recruiter({ name })];
  const photo = await setPhoto(seeker, 'red');
  await company.put(`/favorites/${seeker.publicCode}`);
  const { id } = await sendScout(company, seeker);
  return {
    ...{ name, seeker, company, photo },
    answer: (move) => seeker.post(`/scouts/${id}/${move}`),
    save: (changes) => seeker.put('/me/profile', { ...PROFILE, ...changes }),
    view: async () => ({
      ...(await company.get(`/scouts/${id}`)).seeker,
      photo: await company.call('GET', `/seekers/${seeker.publicCode}/photo`),
    }),
  };
}

test('the company that hired someone neither sees nor hears their next search', async () => {
  const { name, seeker, company, answer, save, view } = await scouted();
  await answer('accept');
  const [hired, socket] = [await view(), await openSocket(server.url, company)];

  await save({ schoolOrEmployer: name, visible: false });
  await save({ schoolOrEmployer: name, intro: 'Ready for something new', skills: ['Rust'] });
  await setPhoto(seeker, 'blue');
  await save({ schoolOrEmployer: name, photoAfterAccept: true });
  await seeker.delete('/me/photo');
  await seeker.post('/me/hidden-from', { name });

  expect(await view()).toEqual(hired);
  expect([await socket.heard('changed'), await socket.heard('inbox:new')]).toEqual([[], []]);
  expect((await seeker.get('/me/hidden-from')).keepingCard).toMatchObject([{ name }]);
});

test('once nothing hides the seeker, the card is live again and the old photo is erased', async () => {
  const { name, seeker, photo, save, view } = await scouted();
  const entry = await seeker.post('/me/hidden-from', { name });
  const { photoUrl } = await setPhoto(seeker, 'blue');
  await save({ intro: 'Second' });
  expect(await isStored(photo)).toBe(true);

  await seeker.delete(`/me/hidden-from/${entry.id}`);
  expect(await isStored(photo)).toBe(false);
  await seeker.post('/me/hidden-from', { name });
  await save({ intro: 'Third' });
  expect(await view()).toMatchObject({ intro: 'Second', photoUrl });
});

test.each([
  ['a block', ({ seeker, company }) => seeker.put(`/me/blocks/${company.companyId}`)],
  ['a deletion request', ({ seeker }) => seeker.post('/me/deletion')],
  [
    'an operator',
    ({ seeker }) => operator.post(`/operator/seekers/${seeker.publicCode}/remove-photo`, { reason: 'Rude' }),
  ],
])('%s erases the photo that only a frozen card still had', async (_, end) => {
  const pair = await scouted();
  await pair.seeker.post('/me/hidden-from', { name: pair.name });
  await setPhoto(pair.seeker, 'blue');
  await end(pair);
  expect(await isStored(pair.photo)).toBe(false);
});

test('"only after I accept" keeps the photo from the card, the preview and its address until then', async () => {
  const { seeker, photo, answer, view } = await scouted({ photoAfterAccept: true });
  expect(await view()).toMatchObject({ photoUrl: null, photo: { status: 404 } });
  expect((await seeker.get('/me/card')).seeker.photoUrl).toBeNull();
  expect((await seeker.call('GET', `/seekers/${seeker.publicCode}/photo`)).status).toBe(200);
  await answer('accept');
  expect(await view()).toMatchObject({ photoUrl: photo.photoUrl, photo: { status: 200 } });
});

test('a removed photo that the company never saw is not kept for it', async () => {
  const { name, seeker, photo, answer, view } = await scouted({ photoAfterAccept: true });
  await seeker.post('/me/hidden-from', { name });
  await setPhoto(seeker, 'blue');
  await answer('accept');
  expect([(await view()).photoUrl, await isStored(photo)]).toEqual([null, false]);
});
