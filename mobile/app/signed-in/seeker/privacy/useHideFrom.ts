import { privacyTexts } from '@/constants/texts/privacy';
import { useAddHiddenNameMutation } from '@/store/api/hiding';
import { showToast } from '@/utils/toast';

/** The props of a button that hides the seeker from this name with one tap. */
export function useHideFrom(name: string) {
  const [addName, { isLoading }] = useAddHiddenNameMutation();
  async function onPress() {
    if (!(await addName({ name })).error) showToast('success', privacyTexts.nameAdded(name));
  }
  const label = privacyTexts.hideFrom(name);
  return { label, busy: isLoading, needsConnection: true, allowed: 'whileSuspended', onPress } as const;
}
