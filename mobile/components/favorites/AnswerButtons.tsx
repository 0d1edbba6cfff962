import type { FavoriteAnswer } from '@job-scouting/contract/favorite-answers';
import { StyleSheet } from 'react-native';
import { StatusPill } from '@/components/ui/Badges';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { answerTexts as texts } from '@/constants/texts/answers';

interface Props {
  company: string;
  answer: FavoriteAnswer;
  hidden: boolean;
  /** While an answer is on its way, so that two cannot overtake each other. */
  disabled: boolean;
  onAnswer: (answer: FavoriteAnswer) => void;
}

/** A seeker's answer to a favorite, and what it tells the company. */
export function AnswerButtons({ company, answer, hidden, disabled, onAnswer }: Props) {
  const button = { compact: true, needsConnection: true, disabled };
  if (answer === 'dismissed') {
    return (
      <Row spread>
        <IconText icon="archive-outline" color="secondary">
          {texts.dismissed}
        </IconText>
        <Button
          {...button}
          variant="link"
          label={texts.undo}
          aria-label={texts.undoFor(company)}
          onPress={() => onAnswer(null)}
        />
      </Row>
    );
  }
  const told = answer ? texts.learnsCode : texts.explanation;
  return (
    <Column>
      {answer ? (
        <Row spread wrap>
          <Column>
            <StatusPill icon="checkmark-circle" tone="success" label={texts.saidInterested} />
          </Column>
          <Button
            {...button}
            variant="link"
            label={texts.takeBack}
            aria-label={texts.takeBackFrom(company)}
            onPress={() => onAnswer(null)}
          />
        </Row>
      ) : (
        <Row wrap>
          <Button
            {...button}
            label={texts.interested}
            aria-label={texts.interestedIn(company)}
            style={styles.half}
            onPress={() => onAnswer('interested')}
          />
          <Button
            {...button}
            variant="secondary"
            label={texts.dismiss}
            aria-label={texts.dismissOf(company)}
            style={styles.half}
            onPress={() => onAnswer('dismissed')}
          />
        </Row>
      )}
      <IconText icon={hidden ? 'eye-off' : 'lock-closed'} color="secondary">
        {hidden ? texts.hidden : told}
      </IconText>
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
