import type { Terms } from '@job-scouting/contract/terms';
import { termsTexts } from '@/constants/texts/terms';

/** The terms beside pay that were stated, each with its icon. */
export function workingTerms(terms: Terms | null) {
  const { employment, workStyle, place } = terms ?? {};
  const all = [
    { icon: 'briefcase-outline', text: employment && termsTexts.employments[employment] },
    { icon: 'laptop-outline', text: workStyle && termsTexts.workStyles[workStyle] },
    { icon: 'location-outline', text: place },
  ] as const;
  return all.flatMap(({ icon, text }) => (text ? { icon, text } : []));
}
