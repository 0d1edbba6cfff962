import type { User } from '@job-scouting/contract/accounts';
import { LIMITS } from '@job-scouting/contract/limits';
import { DAY, shift } from '@job-scouting/contract/time';
import { useState } from 'react';
import { LastRecruiterWarning } from '@/components/LastRecruiterWarning';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { settingsTexts } from '@/constants/texts/settings';
import { useUser } from '@/hooks/useUser';
import { useRequestDeletionMutation } from '@/store/api/account';
import { formatDate } from '@/utils/dates';

const texts = settingsTexts.deletion;

export function DeletionStatus({ requestedAt }: { requestedAt: string }) {
  const due = shift(requestedAt, LIMITS.deletionDays * DAY);
  return (
    <Callout
      tone="warning"
      icon="hourglass"
      title={texts.pendingTitle}
      text={texts.pending(formatDate(requestedAt), formatDate(due))}
    />
  );
}

/** The request, behind a confirmation that says what goes and when. */
export function DeletionRequest({ role }: Pick<User, 'role'>) {
  const [requestDeletion, { isLoading }] = useRequestDeletionMutation();
  const [asking, setAsking] = useState(false);
  const hasCompany = !!useUser()?.companyId;
  const effects = role === 'seeker' || role === 'recruiter' ? texts[role] : texts.other;
  return (
    <>
      <SettingsRow icon="trash-outline" tone="danger" title={texts.request} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={texts.title}
        confirm={{
          label: texts.confirm,
          variant: 'danger',
          busy: isLoading,
          needsConnection: true,
          allowed: 'whileDeleting',
          onPress: requestDeletion,
        }}
        cancelLabel={texts.keep}
        onClose={() => setAsking(false)}
      >
        {hasCompany && <LastRecruiterWarning />}
        <Callout tone="neutral" icon="eye-off" title={texts.atOnce} text={effects.atOnce} />
        <Callout tone="neutral" icon="trash" title={texts.later} text={effects.later} />
        <Text variant="label" color="danger">
          {texts.final}
        </Text>
      </ConfirmSheet>
    </>
  );
}
