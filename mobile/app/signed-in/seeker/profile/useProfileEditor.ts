import type { ProfileFinding } from '@job-scouting/contract/identifying-text';
import { hidingIn, type Profile } from '@job-scouting/contract/profiles';
import { useState } from 'react';
import { profileTexts } from '@/constants/texts/profile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useHideProfileMutation } from '@/store/api/hiding';
import { useSaveProfileMutation } from '@/store/api/profile';
import { isApiError } from '@/utils/apiError';
import { showToast } from '@/utils/toast';
import { draftOf, profileForm } from './profileForm';

/** The profile's form, and the two questions that can come between Save and a saved profile. */
export function useProfileEditor(profile: Profile) {
  const [saveProfile] = useSaveProfileMutation();
  const [hideProfile] = useHideProfileMutation();
  const form = useSchemaForm(profileForm, draftOf(profile), { draft: 'profile', followsServer: true });
  const [findings, setFindings] = useState<ProfileFinding[]>([]);
  const [sheet, setSheet] = useState<'workplace' | 'findings'>();
  const closeSheet = () => setSheet(undefined);

  const submit = (acknowledged: boolean) =>
    form.submit(
      async (values) => {
        closeSheet();
        const saving = saveProfile({ ...values, acknowledged });
        const { error } = await saving;
        if (!error) setFindings([]);
        if (isApiError(error) && error.findings) {
          setFindings(error.findings);
          setSheet('findings');
        }
        return saving.unwrap();
      },
      { toast: form.getValues('visible') ? profileTexts.saved : profileTexts.savedHidden, values: draftOf },
    );

  async function save() {
    const draft = form.getValues();
    if (draft.visible && !profile.visible && !profile.workplaceAnswered)
      return form.check(() => setSheet('workplace'))();
    // Sent apart, so that it takes effect whatever else in the form is refused.
    const switches = hidingIn(draft, profile);
    const hiding = switches && hideProfile(switches);
    if ((await submit(false)()) || !hiding || (await hiding).error) return;
    showToast('info', switches.visible === false ? profileTexts.onlyHidden : profileTexts.onlySwitches);
  }

  function editFindings() {
    closeSheet();
    const [first] = findings;
    // Once the sheet has let go of the focus.
    if (first) requestAnimationFrame(() => form.setFocus(first.field));
  }

  return {
    form,
    findings,
    sheet,
    save,
    saveAnyway: submit(true),
    becomeVisible: submit(false),
    editFindings,
    closeSheet,
  };
}
