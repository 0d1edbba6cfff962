import type { Seeker } from '@job-scouting/contract/profiles';
import { popPast } from '@/app/navigation/popPast';
import type { ScreenProps } from '@/app/navigation/routes';
import { Missing, shownData } from '@/components/data/QueryView';
import { SignatureRow } from '@/components/scouts/SignatureRow';
import { seekerName } from '@/components/seekers/seekerName';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { scoutFormTexts as texts } from '@/constants/texts/scoutForm';
import { useOwnCompanyQuery } from '@/store/api/ownCompany';
import { useScoutQuotaQuery } from '@/store/api/scouts';
import { useSeekerQuery } from '@/store/api/search';
import { ScoutFields } from './ScoutFields';
import { ScoutObstacle } from './ScoutObstacle';
import { useScoutForm } from './useScoutForm';

/** Writes a scout to one seeker. The text stays through a refusal, and through leaving the screen. */
export default function ScoutFormScreen({ route, navigation }: ScreenProps<'ScoutForm'>) {
  const { publicCode } = route.params;
  const seekerQuery = useSeekerQuery(publicCode);
  const card = shownData(seekerQuery);
  const { data: quota } = useScoutQuotaQuery();
  const { data: company } = useOwnCompanyQuery();
  // Past the seeker's card too, to the place in the list where the next person is.
  const draft = useScoutForm(publicCode, () => popPast(navigation, 'SeekerCard'));

  if (!card && !draft.form.formState.isDirty) return <Missing query={seekerQuery} />;
  return (
    <Screen
      action={
        <>
          {quota && (
            <Text variant="caption" centered>
              {texts.quota(quota.left, quota.limit)}
            </Text>
          )}
          <Button
            label={texts.send}
            icon="paper-plane"
            busy={draft.form.saving}
            disabled={company?.verified === false || quota?.left === 0 || !!card?.scout?.waitUntil}
            needsConnection
            onPress={draft.sendOrAsk}
          />
        </>
      }
    >
      {card && <Recipient seeker={card.seeker} />}
      <ScoutObstacle company={company} quota={quota} latest={card?.scout} />
      <ScoutFields draft={draft} />
      <SignatureRow />
      <Sheet
        visible={draft.asking}
        title={texts.impersonal.title}
        onClose={draft.addLine}
        footer={
          <>
            <Button label={texts.impersonal.write} onPress={draft.addLine} />
            <Button
              label={texts.impersonal.send}
              variant="secondary"
              needsConnection
              onPress={draft.sendAnyway}
            />
          </>
        }
      >
        <Text>{texts.impersonal.text}</Text>
      </Sheet>
    </Screen>
  );
}

/** Enough of the profile to write a personal line from. */
function Recipient({ seeker }: { seeker: Seeker }) {
  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <SeekerPhoto photoUrl={seeker.photoUrl} />
      <Column gap="xs" grow>
        <Text variant="title">{texts.to(seekerName(seeker))}</Text>
        {seeker.skills.length > 0 && (
          <Text variant="small" numberOfLines={2}>
            {seeker.skills.join(' · ')}
          </Text>
        )}
        {seeker.intro ? (
          <Text variant="caption" numberOfLines={3}>
            {seeker.intro}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
