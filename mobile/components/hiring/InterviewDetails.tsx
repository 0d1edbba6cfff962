import type { Interview } from '@job-scouting/contract/interviews';
import { HOUR, shift } from '@job-scouting/contract/time';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { useNow } from '@/hooks/useNow';
import { useSide } from '@/hooks/useSide';
import { formatDateTime } from '@/utils/dates';
import { openOutside } from '@/utils/openOutside';
import { formatZone } from '@/utils/timeZone';
import { AddToCalendar } from './AddToCalendar';
import { interviewPhase, isCurrent } from './interviewPhase';
import { SlotChoices } from './SlotChoices';

/** The time or the times to choose from, on the reader's own clock. */
export function InterviewTimes({ interview }: { interview: Interview }) {
  const phase = interviewPhase(interview, useNow());
  const canChoose = useSide() === 'seeker' && phase === 'proposed';
  const times = interview.startsAt ? [interview.startsAt] : interview.slots;
  return (
    <Column gap={canChoose ? 'sm' : 'xs'}>
      {canChoose ? (
        <SlotChoices interview={interview} />
      ) : (
        <Text
          variant={interview.startsAt ? 'strong' : 'label'}
          color={isCurrent(phase) ? 'heading' : 'secondary'}
        >
          {times.map(formatDateTime).join('\n')}
        </Text>
      )}
      <Text variant="caption">{texts.zone(formatZone(times))}</Text>
    </Column>
  );
}

/** How long and where, and once a time is confirmed, the ways to get there. */
export function InterviewDetails({ interview }: { interview: Interview }) {
  const { id, startsAt, minutes, place, onlineUrl } = interview;
  const inAnHour = shift(useNow(), HOUR);
  return (
    <>
      <Column gap="xs">
        <IconText icon="time-outline">{texts.length(minutes)}</IconText>
        {place ? <IconText icon="location-outline">{place}</IconText> : null}
        {onlineUrl ? (
          <IconText icon="videocam-outline">{texts.online(new URL(onlineUrl).host)}</IconText>
        ) : null}
      </Column>
      {startsAt ? (
        <Row wrap>
          {onlineUrl ? (
            <Button
              compact
              variant={startsAt <= inAnHour ? 'primary' : 'secondary'}
              icon="videocam"
              label={texts.join}
              onPress={() => openOutside(onlineUrl)}
            />
          ) : null}
          <AddToCalendar kind="interview" id={id} />
        </Row>
      ) : null}
    </>
  );
}
