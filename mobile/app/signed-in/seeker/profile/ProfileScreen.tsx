import type { ProfileFinding } from '@job-scouting/contract/identifying-text';
import type { Profile } from '@job-scouting/contract/profiles';
import { useState } from 'react';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Missing } from '@/components/data/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { profileTexts } from '@/constants/texts/profile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useProfileQuery, useSaveProfileMutation } from '@/store/api/profile';
import { isApiError } from '@/utils/apiError';
import { showToast } from '@/utils/toast';
import { CompletenessCard, CompletenessStrip } from './Completeness';
import { FindingsSheet } from './FindingsSheet';
import { PhotoSection } from './PhotoSection';
import { ProfileFields } from './ProfileFields';
import { draftOf, profileForm } from './profileForm';
import { PrivacyLinks, VisibilitySection } from './VisibilitySection';

export default function ProfileScreen() {
  const query = useProfileQuery();
  return query.data ? <ProfileEditor profile={query.data} /> : <Missing query={query} />;
}

function ProfileEditor({ profile }: { profile: Profile }) {
  const [saveProfile] = useSaveProfileMutation();
  const [findings, setFindings] = useState<ProfileFinding[]>([]);
  const form = useSchemaForm(profileForm, draftOf(profile), { draft: 'profile', followsServer: true });
  const { control, setError } = form;

  const saveWhole = (acknowledged: boolean) =>
    form.submit(
      async (values) => {
        setFindings([]);
        const saving = saveProfile({ ...values, acknowledged });
        const { error } = await saving;
        if (isApiError(error) && error.findings) setFindings(error.findings);
        return saving.unwrap();
      },
      { toast: profileTexts.saved, values: draftOf },
    );

  /** Hiding takes effect whatever else in the form is refused. */
  const save = (acknowledged: boolean) => async () => {
    const hides = profile.visible && !form.getValues('visible');
    if ((await saveWhole(acknowledged)()) || !hides) return;
    const { error } = await saveProfile({ ...draftOf(profile), visible: false });
    if (!error) showToast('info', profileTexts.onlyHidden);
  };

  function editFindings() {
    setFindings([]);
    // Once the sheet has let go of the focus. Backwards, so that the first field keeps it.
    requestAnimationFrame(() => {
      for (const { field } of [...findings].reverse()) {
        const parts = findings.filter((finding) => finding.field === field).map(({ text }) => text);
        setError(field, { message: profileTexts.couldIdentify(parts) }, { shouldFocus: true });
      }
    });
  }

  const scored = { control, hasPhoto: profile.photoUrl !== null };
  return (
    <Screen
      action={
        <>
          <CompletenessStrip {...scored} />
          <Button label={profileTexts.save} busy={form.saving} needsConnection onPress={save(false)} />
        </>
      }
    >
      <CompletenessCard {...scored} />
      <VisibilitySection control={control} saved={profile.visible} />
      <PhotoSection photoUrl={profile.photoUrl} />
      <ProfileFields control={control} />
      <PrivacyLinks />
      <FindingsSheet findings={findings} onEdit={editFindings} onSave={save(true)} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
