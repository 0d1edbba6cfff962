import { toRequest, type Input, type Reply } from '@job-scouting/contract/calls';
import type { Endpoint } from '@job-scouting/contract/endpoints';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { now } from '../dates';
import { bearer, http, toApiError } from '../http';
import type { BackgroundCheck, Wording } from './notification';
import { notifier } from './notifier';

const TASK = 'check-notices';
const SINCE_KEY = 'noticesSince';
/** The least that either system allows. */
const INTERVAL_MINUTES = 15;

/** Aborted at sign-out, so that a reply still on its way shows nothing. */
let session = new AbortController();

async function check(token: string, wording: Wording, signal: AbortSignal): Promise<void> {
  async function ask<E extends Endpoint>(endpoint: E, input: Input<E>) {
    return (await http.request<Reply<E>>({ ...toRequest(endpoint, input), headers: bearer(token), signal }))
      .data;
  }
  const since = (await AsyncStorage.getItem(SINCE_KEY)) ?? undefined;
  const notices = await ask('GET /push/notices', { since });
  await Promise.all(notices.items.map((notice) => notifier.show(notice, wording)));
  const reminders = await ask('GET /push/reminders', undefined);
  await Promise.all([
    notifier.setReminders(reminders.items, wording),
    AsyncStorage.setItem(SINCE_KEY, notices.since),
  ]);
}

export const backgroundCheck: BackgroundCheck = {
  define: (readAccount) =>
    defineTask(TASK, async () => {
      const { signal } = session;
      const account = await readAccount();
      // The keychain is still shut after a restart, until the phone's first unlock.
      if (!account) return BackgroundTaskResult.Failed;
      try {
        await check(account.token, account, signal);
        return BackgroundTaskResult.Success;
      } catch (failure) {
        // Signed out from another device.
        if (toApiError(failure).code === 'UNAUTHENTICATED')
          await Promise.all([backgroundCheck.stop(), notifier.clear()]);
        return BackgroundTaskResult.Failed;
      }
    }),

  async start() {
    // What was in the Inbox at sign-in is not news.
    if (!(await AsyncStorage.getItem(SINCE_KEY))) await AsyncStorage.setItem(SINCE_KEY, now());
    await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
  },

  async stop() {
    session.abort();
    session = new AbortController();
    await AsyncStorage.removeItem(SINCE_KEY);
    await unregisterTaskAsync(TASK);
  },
};
