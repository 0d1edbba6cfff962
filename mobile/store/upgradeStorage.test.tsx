import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import released from '@/testing/fixtures/storage-0.2.0.json';
import { openLink, renderApp } from '@/testing/render';
import { openStore } from './persistence';

/** With no server, so that all that shows comes from the old storage. */
async function startOn(device) {
  for (const [key, value] of Object.entries(device.keychain)) keychain.set(key, value);
  await AsyncStorage.multiSet(Object.entries(device.appStorage));
  return (await renderApp({ store: await openStore(), down: true })).store.getState();
}

async function expectScreens(texts) {
  for (const [link, text] of Object.entries(texts)) {
    await openLink(link);
    expect(await screen.findAllByText(text)).not.toEqual([]);
  }
}

test("a seeker's storage from 0.2.0 opens whole", async () => {
  const { session, preferences, drafts, savedLists } = await startOn(released.seeker);
  expect(session).toMatchObject({ token: 'token', user: { role: 'seeker' } });
  expect(preferences).toEqual({ theme: 'dark', notificationDetails: false });
  expect(Object.entries(drafts.texts)).toEqual([[expect.stringMatching(/^chat:/), 'When could we talk?']]);
  expect(savedLists.lists).toHaveLength(JSON.parse(released.seeker.appStorage.savedLists).lists.length);

  expect(await screen.findByText('Open day')).toBeOnTheScreen();
  const { companyId } = JSON.parse(released.recruiter.keychain.session).user;
  await expectScreens({
    companies: 'Example Works',
    events: 'Open day',
    'my-area?tab=favorites': 'Example Works',
    'my-area?tab=bookings': 'Open day',
    'my-area?tab=scouts': 'Example Works',
    inbox: /favorited you/,
    [`companies/${companyId}`]: 'Open day',
  });
});

test("a recruiter's storage from 0.2.0 opens whole, and sheds what may no longer be stored", async () => {
  const { drafts } = await startOn(released.recruiter);
  const { savedLists } = released.recruiter.appStorage;
  const [, code] = /scouts\(.*?publicCode\W+(\w+)/.exec(savedLists);
  expect(await screen.findByText('Open day')).toBeOnTheScreen();
  await expectScreens({ search: code, favorites: code, scouts: code, inbox: /accepted/ });

  await openLink(`seekers/${Object.keys(drafts.forms)[0].replace('scout:', '')}/scout`);
  expect(await screen.findByDisplayValue('Data analyst')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('We saw your SQL.')).toBeOnTheScreen();

  expect(savedLists).toContain('Backend engineer');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('savedLists')).not.toContain('Backend engineer'),
  );
});
