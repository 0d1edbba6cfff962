import { LIMITS } from '@job-scouting/contract/limits';
import type { Seeker } from '@job-scouting/contract/profiles';
import { scoutInput } from '@job-scouting/contract/scouts';
import type { ScreenProps } from '@/app/navigation/routes';
import { Missing, shownData } from '@/components/data/QueryView';
import { FormSection } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { ScoutObstacle } from '@/components/scouts/ScoutObstacle';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import { useDraft } from '@/hooks/useDraft';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';
import { useScoutQuotaQuery, useSendScoutMutation } from '@/store/api/scouts';
import { useSeekerQuery } from '@/store/api/search';
import { showToast } from '@/utils/toast';

/** Writes a scout to one seeker. The text stays through a refusal, and through leaving the screen. */
export default function ScoutFormScreen({ route, navigation }: ScreenProps<'ScoutForm'>) {
  const { publicCode } = route.params;
  const seekerQuery = useSeekerQuery(publicCode);
  const card = shownData(seekerQuery);
  const { data: quota } = useScoutQuotaQuery();
  const unverified = useOwnCompanyQuery().data?.verified === false;
  const [sendScout] = useSendScoutMutation();
  const [position, keepPosition] = useDraft(`scout-position:${publicCode}`);
  const [message, keepMessage] = useDraft(`scout-message:${publicCode}`);
  const { control, submit, formState } = useSchemaForm(scoutInput, { publicCode, position, message });

  const send = submit(async (input) => {
    const { id } = await sendScout(input).unwrap();
    keepPosition('');
    keepMessage('');
    showToast('success', scoutTexts.sent);
    navigation.replace('Chat', { id });
  });

  if (!card && !position && !message) return <Missing query={seekerQuery} />;
  return (
    <Screen
      action={
        <>
          {quota && (
            <Text variant="caption" centered>
              {scoutTexts.quota(quota.left, quota.limit)}
            </Text>
          )}
          <Button
            label={scoutTexts.send}
            icon="paper-plane"
            busy={formState.isSubmitting}
            disabled={unverified || quota?.left === 0}
            needsConnection
            onPress={send}
          />
        </>
      }
    >
      {card && <Recipient seeker={card.seeker} />}
      <ScoutObstacle unverified={unverified} quota={quota} latest={card?.scout} />
      <FormSection>
        <TextField
          control={control}
          name="position"
          label={scoutTexts.position}
          placeholder={scoutTexts.positionExample}
          onChangeText={keepPosition}
        />
        <TextField
          control={control}
          name="message"
          label={scoutTexts.message}
          hint={scoutTexts.messageHint}
          limit={LIMITS.scoutMessage}
          multiline
          onChangeText={keepMessage}
        />
      </FormSection>
    </Screen>
  );
}

function Recipient({ seeker }: { seeker: Seeker }) {
  return (
    <Row gap="md">
      <SeekerPhoto photoUrl={seeker.photoUrl} />
      <Column gap="xs" grow>
        <Text variant="title">{scoutTexts.to(seeker.fullName ?? seeker.publicCode)}</Text>
        {seeker.skills.length > 0 && (
          <Text variant="small" numberOfLines={2}>
            {seeker.skills.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}
