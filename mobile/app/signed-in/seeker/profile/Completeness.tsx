import { completeness } from '@job-scouting/contract/completeness';
import { profileInput } from '@job-scouting/contract/profiles';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { profileTexts } from '@/constants/texts/profile';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { allSkills, type ProfileControl, type ProfileDraft } from './profileForm';

interface Props {
  control: ProfileControl;
  hasPhoto: boolean;
}

/** Scores what is typed, before it is saved. */
function useCompleteness({ control, hasPhoto }: Props) {
  // Every field has a default, so none is ever absent.
  const draft = useWatch({ control }) as ProfileDraft;
  const gradYear = profileInput.shape.gradYear.safeParse(draft.gradYear).data ?? null;
  return completeness({ ...draft, hasPhoto, gradYear, skills: allSkills(draft) });
}

function Bar({ score }: { score: number }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${score}%` }]} />
    </View>
  );
}

export function CompletenessCard(props: Props) {
  const { score, missing } = useCompleteness(props);
  return (
    <Card>
      <Row spread wrap>
        <Text variant="title" role="heading">
          {profileTexts.completeness}
        </Text>
        <Text variant="figure" color="action">{`${score}%`}</Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={profileTexts.completeness}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={score}
      >
        <Bar score={score} />
      </View>
      {score > 0 && missing.length > 0 ? (
        <Callout
          icon="bulb"
          title={profileTexts.missing}
          text={missing.map((part) => profileTexts.parts[part]).join(' · ')}
        />
      ) : (
        <Text variant="small">{score > 0 ? profileTexts.complete : profileTexts.notStarted}</Text>
      )}
    </Card>
  );
}

/** Pinned by the Save button, because the card has scrolled away by the time anyone types. */
export function CompletenessStrip(props: Props) {
  const { score } = useCompleteness(props);
  return (
    <View aria-hidden>
      <Row gap="md">
        <Bar score={score} />
        <Text variant="caption">{profileTexts.percentComplete(score)}</Text>
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexGrow: 1,
    height: 8,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', backgroundColor: colors.action },
}));
