import type { Profile } from '@job-scouting/contract/profiles';
import { useState } from 'react';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { Missing } from '@/components/data/QueryView';
import { Screen } from '@/components/ui/Screen';
import { privacyTexts } from '@/constants/texts/privacy';
import { useProfileQuery } from '@/store/api/profile';
import { WorkplaceSheet } from '../privacy/WorkplaceSheet';
import { CompletenessCard, CompletenessStrip } from './Completeness';
import { FindingsLeft, FindingsSheet } from './Findings';
import { FirstSteps } from './FirstSteps';
import { PhotoSection } from './PhotoSection';
import { PrivacyLinks } from './PrivacyLinks';
import { IdentityFields, PublicFields } from './ProfileFields';
import { SaveButton } from './SaveButton';
import { useProfileEditor } from './useProfileEditor';
import { VisibilitySection } from './VisibilitySection';

export default function ProfileScreen() {
  const query = useProfileQuery();
  return query.data ? <ProfileEditor profile={query.data} /> : <Missing query={query} />;
}

function ProfileEditor({ profile }: { profile: Profile }) {
  const { form, findings, sheet, ...editor } = useProfileEditor(profile);
  // Fixed for the visit, so that nothing moves under the finger at the first save.
  const [isNew] = useState(profile.completeness === 0);
  const { control } = form;
  const scored = { control, hasPhoto: profile.photoUrl !== null };
  const visibility = <VisibilitySection control={control} saved={profile.visible} />;
  return (
    <Screen
      action={
        <>
          {findings.length > 0 && <FindingsLeft control={control} refused={findings} />}
          <CompletenessStrip {...scored} />
          <SaveButton control={control} profile={profile} busy={form.saving} onPress={editor.save} />
        </>
      }
    >
      {isNew && <FirstSteps />}
      <CompletenessCard {...scored} />
      {!isNew && visibility}
      <PublicFields control={control} />
      <PhotoSection control={control} photoUrl={profile.photoUrl} />
      <IdentityFields control={control} />
      {isNew && visibility}
      <PrivacyLinks />
      {sheet === 'findings' && (
        <FindingsSheet findings={findings} onEdit={editor.editFindings} onSave={editor.saveAnyway} />
      )}
      {sheet === 'workplace' && (
        <WorkplaceSheet
          title={privacyTexts.beforeVisible}
          confirmLabel={privacyTexts.becomeVisible}
          profile={{ ...profile, ...form.getValues() }}
          onAnswered={editor.becomeVisible}
          onClose={editor.closeSheet}
        />
      )}
      {/* A Back that waited for the save is forgotten when the warning comes, so only one sheet is open. */}
      <LeaveGuard key={sheet} form={form} />
    </Screen>
  );
}
