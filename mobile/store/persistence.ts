import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportCrash } from '@/utils/crashReports';
import { sealedStorage } from '@/utils/sealedStorage';
import { secureStorage } from '@/utils/secureStorage';
import { selectDraftsToKeep } from './drafts';
import { createStore, type AppStore, type RootState } from './index';
import { preferencesSlice } from './preferences';
import { upgradeDrafts, upgradeLists } from './upgradeStorage';

type Storage = typeof secureStorage;

/** One value of the state, kept between runs. Null leaves nothing behind. */
function kept<Value>(
  storage: Storage,
  key: string,
  select: (state: RootState) => Value | null,
  upgrade = (stored: Value) => stored,
) {
  return {
    /** Storage that is damaged or locked counts as empty. */
    read: () =>
      storage
        .getItem(key)
        .then((json) => (json ? upgrade(JSON.parse(json) as Value) : undefined))
        .catch(() => undefined),
    forget: () => storage.removeItem(key),
    /** With `rewrite`, the value that was read is stored again too. */
    follow(store: AppStore, { rewrite = false } = {}) {
      let value = rewrite ? null : select(store.getState());
      let writing = Promise.resolve();
      store.subscribe(() => {
        const next = select(store.getState());
        if (next === value) return;
        value = next;
        // In turn, so that a slow write cannot undo a sign-out. Only the latest value is written.
        writing = writing
          .then(() => {
            if (next !== value) return;
            return next === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(next));
          })
          .catch(reportCrash);
      });
    },
  };
}

export const keptSession = kept(secureStorage, 'session', (state) => state.session);
export const keptPreferences = kept(
  AsyncStorage,
  'preferences',
  (state) => state.preferences,
  (chosen) => ({ ...preferencesSlice.getInitialState(), ...chosen }),
);
const keptLists = kept(AsyncStorage, 'savedLists', (state) => state.savedLists, upgradeLists);
const keptDrafts = kept(sealedStorage, 'drafts', selectDraftsToKeep, (typed) => ({
  ...typed,
  drafts: upgradeDrafts(typed.drafts),
}));

/** The store as the last run left it. */
export async function openStore(): Promise<AppStore> {
  const [session, preferences, lists, typed] = await Promise.all([
    keptSession.read(),
    keptPreferences.read(),
    keptLists.read(),
    keptDrafts.read(),
  ]);
  const ownLists = lists?.accountId === session?.user.id;
  if (!ownLists) void keptLists.forget();
  const ownDrafts = typed?.accountId === session?.user.id;
  if (!ownDrafts) void keptDrafts.forget();
  const store = createStore({
    session: session && { token: session.token, user: session.user },
    preferences,
    savedLists: ownLists ? lists : null,
    drafts: ownDrafts ? typed?.drafts : undefined,
  });
  for (const value of [keptSession, keptPreferences, keptDrafts]) value.follow(store);
  // An earlier release may have stored fields that this one withholds.
  keptLists.follow(store, { rewrite: true });
  return store;
}
