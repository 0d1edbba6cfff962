import { useSyncExternalStore } from 'react';

export function onAddressChange(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** An address is `#PAGE/ID` or `#PAGE?FILTERS`, so Back and a reload find a list as it was left. */
export function useAddress() {
  const [path = '', query] = useSyncExternalStore(onAddressChange, () => location.hash).split('?');
  const [hash, id] = path.split('/');
  const filters: Partial<Record<string, string>> = Object.fromEntries(new URLSearchParams(query));
  return { hash, id, filters };
}

export function setFilter(name: string, value: string) {
  const [path, query] = location.hash.split('?');
  const filters = new URLSearchParams(query);
  filters.set(name, value);
  location.replace(`${path}?${filters}`);
}
