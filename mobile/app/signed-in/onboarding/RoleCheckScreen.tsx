import type { CompanySummary } from '@job-scouting/contract/companies';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListHeading } from '@/components/ui/Headings';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { onboardingTexts as texts } from '@/constants/texts/onboarding';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useUser';
import { useChooseRoleMutation, useLazyNamesakesQuery } from '@/store/api/account';
import type { ApiError } from '@/utils/apiError';
import { DeletionStatus } from '../settings/Deletion';
import { NamesakeSheet } from './NamesakeSheet';
import { RecruiterFields } from './RecruiterFields';
import { roleForm } from './roleForm';
import { RoleOption } from './RoleOption';

const BLANK = { name: '', invite: '', company: { name: '', industry: '', area: '' } };

/** A new account chooses its role for good. A recruiter with no company chooses only the company. */
export default function RoleCheckScreen() {
  const user = useUser();
  const hasRole = user?.role === 'recruiter';
  const [chooseRole] = useChooseRoleMutation();
  const [findNamesakes, { isFetching }] = useLazyNamesakesQuery();
  const [namesakes, setNamesakes] = useState<CompanySummary[]>([]);
  const [confirming, setConfirming] = useState(false);
  const form = useSchemaForm(roleForm, { ...BLANK, way: hasRole ? 'create' : undefined }, { draft: 'role' });
  const way = useWatch({ control: form.control, name: 'way' });
  const recruiting = way === 'create' || way === 'join';

  const save = form.submit((choice) =>
    chooseRole(choice)
      .unwrap()
      .catch((error: ApiError) => {
        throw error.code === 'INVITE_INVALID' ? { ...error, fields: { invite: error.message } } : error;
      })
      .finally(() => setConfirming(false)),
  );
  const proceed = hasRole ? save : () => setConfirming(true);
  const next = form.check(async (choice) => {
    const name = 'company' in choice ? choice.company?.name : undefined;
    // No name is ever refused, so a look-up that fails stops nothing.
    const found = name ? (await findNamesakes({ name })).data?.items : [];
    if (found?.length) setNamesakes(found);
    else await proceed();
  });

  if (user?.deletionRequestedAt) {
    return (
      <Screen>
        <DeletionStatus requestedAt={user.deletionRequestedAt} />
      </Screen>
    );
  }
  return (
    <Screen
      action={
        <Button
          label={texts.next}
          onPress={next}
          disabled={!way}
          busy={form.saving || isFetching}
          needsConnection
        />
      }
    >
      {hasRole ? (
        <ListHeading title={texts.rejoinTitle} subtitle={texts.rejoinSubtitle} />
      ) : (
        <>
          <ListHeading title={texts.title} subtitle={texts.subtitle} />
          <Column gap="md" role="radiogroup" aria-label={texts.title}>
            <RoleOption
              {...texts.seeker}
              icon="person"
              chosen={way === 'seek'}
              onPress={() => form.setValue('way', 'seek')}
            />
            <RoleOption
              {...texts.recruiter}
              icon="business"
              chosen={recruiting}
              onPress={() => recruiting || form.setValue('way', 'create')}
            />
          </Column>
        </>
      )}
      {recruiting && <RecruiterFields control={form.control} />}
      <NamesakeSheet
        companies={namesakes}
        onJoin={() => form.setValue('way', 'join')}
        onDifferent={proceed}
        onClose={() => setNamesakes([])}
      />
      <ConfirmSheet
        visible={confirming}
        title={texts.confirmTitle(recruiting ? texts.recruiter.title : texts.seeker.title)}
        text={texts.permanent}
        confirm={{ label: texts.confirm, onPress: save, busy: form.saving, needsConnection: true }}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
