import type { Drafts } from './drafts';
import { contentOf, storable, type SavedLists } from './offline/savedLists';

/** Today's rules fill in the fields that an earlier release lacked, and drop what may no longer be stored. */
export function upgradeLists({ accountId, lists }: SavedLists): SavedLists {
  const upgraded = lists.flatMap((list) => {
    const json = storable(list.key, contentOf(list));
    return json ? { ...list, json } : [];
  });
  return { accountId, lists: upgraded };
}

/** 0.2.0 kept these fields one by one. Each is now an edit of its form. */
const FORM_FIELDS: Partial<Record<string, [form: string, field: string]>> = {
  'scout-position': ['scout', 'position'],
  'scout-message': ['scout', 'message'],
  report: ['report', 'reason'],
};

export function upgradeDrafts({ texts, unsent, forms }: Omit<Drafts, 'forms'> & Partial<Drafts>): Drafts {
  const drafts: Drafts = { texts: {}, unsent, forms: { ...forms } };
  for (const [key, text] of Object.entries(texts)) {
    const [kind = '', id = ''] = key.split(':');
    const [form, field] = FORM_FIELDS[kind] ?? [];
    const name = `${form}:${id}`;
    if (field) drafts.forms[name] = { edits: { ...drafts.forms[name]?.edits, [field]: text } };
    else drafts.texts[key] = text;
  }
  return drafts;
}
