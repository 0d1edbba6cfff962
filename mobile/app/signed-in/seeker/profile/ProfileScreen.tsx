import { findInProfile, type ProfileFinding } from '@job-scouting/contract/identifying-text';
import type { Profile } from '@job-scouting/contract/profiles';
import { useEffect, useState } from 'react';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Missing } from '@/components/data/QueryView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { profileTexts } from '@/constants/texts/profile';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useProfileQuery, useSaveProfileMutation } from '@/store/api/profile';
import { showToast } from '@/utils/toast';
import { CompletenessCard } from './CompletenessCard';
import { FindingsSheet } from './FindingsSheet';
import { PhotoSection } from './PhotoSection';
import { ProfileFields } from './ProfileFields';
import { draftOf, profileForm } from './profileForm';
import { VisibilitySection } from './VisibilitySection';

export default function ProfileScreen() {
  const query = useProfileQuery();
  return query.data ? <ProfileEditor profile={query.data} /> : <Missing query={query} />;
}

function ProfileEditor({ profile }: { profile: Profile }) {
  const [saveProfile] = useSaveProfileMutation();
  const [findings, setFindings] = useState<ProfileFinding[]>([]);
  const { control, submit, reset, formState } = useSchemaForm(profileForm, draftOf(profile));
  const { dirtyFields, isSubmitting } = formState;

  // A save replaces everything, so untouched fields follow the server: a stale switch could undo hiding.
  useEffect(() => reset(draftOf(profile), { keepDirtyValues: true, keepErrors: true }), [profile, reset]);

  const save = (acknowledged: boolean) =>
    submit(async (values) => {
      const found = acknowledged ? [] : findInProfile(values);
      setFindings(found);
      if (found.length > 0) return;
      reset(draftOf(await saveProfile({ ...values, acknowledged }).unwrap()));
      showToast('success', profileTexts.saved);
    });

  return (
    <Screen
      action={<Button label={profileTexts.save} busy={isSubmitting} needsConnection onPress={save(false)} />}
    >
      <CompletenessCard control={control} hasPhoto={profile.photoUrl !== null} />
      <VisibilitySection control={control} saved={profile.visible} />
      <PhotoSection photoUrl={profile.photoUrl} />
      <ProfileFields control={control} />
      <FindingsSheet findings={findings} onEdit={() => setFindings([])} onSave={save(true)} />
      <LeaveGuard when={Object.values(dirtyFields).flat().some(Boolean) && !isSubmitting} />
    </Screen>
  );
}
