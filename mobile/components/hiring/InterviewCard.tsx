import type { Interview } from '@job-scouting/contract/interviews';
import type { Scout } from '@job-scouting/contract/scouts';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { partyName } from '@/components/scouts/party';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { TARGET } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useSide } from '@/hooks/useSide';
import { useCancelInterviewMutation } from '@/store/api/interviews';
import { InterviewDetails, InterviewTimes } from './InterviewDetails';
import { interviewPhase, isCurrent } from './interviewPhase';
import { InterviewPill } from './InterviewPill';
import { ProposeButton } from './ProposeButton';

/** An interview in its chat. It starts folded, to leave room for messages, unless the seeker has to answer it. */
export function InterviewCard({ interview, scout }: { interview: Interview; scout: Scout }) {
  const side = useSide();
  const phase = interviewPhase(interview, useNow());
  const [unfolded, setUnfolded] = useState(side === 'seeker' && phase === 'proposed');
  const [cancel] = useCancelInterviewMutation();
  const current = isCurrent(phase);
  const { id, startsAt, cancelledBy } = interview;
  return (
    <Card
      testID="interview"
      edge={current ? 'action' : undefined}
      corner={
        current && (
          <IconButton
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={texts.details}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )
      }
    >
      <Row wrap style={current && styles.besideCorner}>
        <Icon name="calendar" color={current ? 'action' : 'secondary'} />
        <Text variant="strong">{texts.title}</Text>
        <InterviewPill interview={interview} />
      </Row>
      {(startsAt !== null || (current && unfolded)) && <InterviewTimes interview={interview} />}
      {cancelledBy && (
        <Text variant="small">
          {texts.cancelledBy(cancelledBy === side ? texts.self[side] : partyName(scout, side))}
        </Text>
      )}
      {current && unfolded && (
        <>
          <InterviewDetails interview={interview} />
          <Row wrap>
            <ConfirmButton
              compact
              label={startsAt ? texts.cancel.confirm : texts.dropProposal[side]}
              texts={startsAt ? texts.cancel : texts.dropping}
              act={() => cancel(id)}
            />
            {startsAt ? <ProposeButton scout={scout} label={texts.proposeAnother} /> : null}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ besideCorner: { paddingRight: TARGET, minHeight: 36 } });
