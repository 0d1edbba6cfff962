import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { renderApp, USERS } from '@/testing/render';
import { conversationId, Device, Network } from '@/utils/chat/testing/network';
import { deliverAll } from '@/utils/chat/testing/party';
import { sealedStorage } from '@/utils/sealedStorage';
import { draftChanged } from './drafts';
import { openStore } from './persistence';
import { signedIn, signedOut } from './session';
import { threadFor } from './threads';

const DRAFT = '森 花です 👩‍💻 '.repeat(200);
const NOTHING = { texts: {}, forms: {}, unsent: {} };

/** A run of the app that has a draft, and two messages on their way, safely on the disk. */
async function runWithUnsentText() {
  const network = new Network();
  const store = await openStore();
  store.dispatch(signedIn({ token: 'token', user: USERS.seeker }));
  const thread = store.dispatch(threadFor(new Device(network, 'seeker'), conversationId));
  thread.send('I am Hana Mori');
  thread.send('Call me');
  store.dispatch(draftChanged({ key: 'chat', text: DRAFT }));
  await waitFor(async () => expect(await sealedStorage.getItem('drafts')).toContain(DRAFT));
  return { network, store };
}

test('after a kill the draft is back, and unsent messages go once and in order with no chat open', async () => {
  const { network } = await runWithUnsentText();
  // The first is stored, and the app is killed before it hears so.
  network.packets.shift().deliver();
  network.packets.length = 0;

  const { store } = await renderApp({ store: await openStore(), transport: new Device(network, 'seeker') });
  await act(() => deliverAll(network));
  expect(network.messages.map(({ text }) => text)).toEqual(['I am Hana Mori', 'Call me']);
  expect(store.getState().drafts).toEqual({ ...NOTHING, texts: { chat: DRAFT } });
  await waitFor(async () => expect(await sealedStorage.getItem('drafts')).not.toContain('Call me'));
  screen.unmount();
});

test('app storage holds only cipher text, which is no use without the keychain', async () => {
  await runWithUnsentText();
  expect(Buffer.from(await AsyncStorage.getItem('drafts'), 'base64').toString()).not.toMatch(/Hana|花です/);
  keychain.delete('drafts.secret');
  expect((await openStore()).getState().drafts).toEqual(NOTHING);
});

test('signing out removes the text and its secret, and a late answer brings nothing back', async () => {
  const { network, store } = await runWithUnsentText();
  store.dispatch(signedOut());
  await waitFor(async () => expect([await AsyncStorage.getAllKeys(), keychain.size]).toEqual([[], 0]));

  store.dispatch(signedIn({ token: 'other', user: USERS.recruiter }));
  // The first message and its acknowledgement, which leaves the second one unsent.
  network.packets.shift().deliver();
  network.packets.shift().deliver();
  await act(async () => {});
  expect(store.getState().drafts).toEqual(NOTHING);
});

test("another account's text is not loaded", async () => {
  await runWithUnsentText();
  keychain.set('session', JSON.stringify({ token: 'other', user: USERS.recruiter }));
  expect((await openStore()).getState().drafts).toEqual(NOTHING);
  await waitFor(async () => expect(await AsyncStorage.getItem('drafts')).toBeNull());
});
