import type { KeyboardEvent } from 'react';

const CONTROL = 'button, a[href], [tabindex="0"]';

function walk(event: KeyboardEvent<HTMLElement>) {
  const { target, currentTarget: row, key } = event;
  // React also brings the keys of a row's sheet here, and an input has its own use for them.
  if (!(target instanceof Element) || !row.contains(target) || !target.matches(CONTROL)) return;
  const rows = [...document.querySelectorAll<HTMLElement>('[data-row]')].filter(
    (each) => each.offsetParent && each.querySelector(CONTROL),
  );
  const index = rows.indexOf(row);
  const next = rows[{ ArrowDown: index + 1, ArrowUp: index - 1, Home: 0, End: rows.length - 1 }[key] ?? -1];
  if (!next) return;
  event.preventDefault();
  next.querySelector<HTMLElement>(CONTROL)?.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'nearest' });
}

/** A row's props: Up, Down, Home and End move the focus between the rows on screen. */
export const walkable = (opened: boolean): object => ({
  dataSet: { row: '' },
  'aria-current': opened || undefined,
  onKeyDown: walk,
});
