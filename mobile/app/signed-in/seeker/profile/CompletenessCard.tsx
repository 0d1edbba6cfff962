import { completeness } from '@job-scouting/contract/completeness';
import { profileInput } from '@job-scouting/contract/profiles';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Badges';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { profileTexts } from '@/constants/texts/profile';
import { RADIUS } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { allSkills, type ProfileControl, type ProfileDraft } from './profileForm';

/** Scores what is typed, before it is saved. */
export function CompletenessCard({ control, hasPhoto }: { control: ProfileControl; hasPhoto: boolean }) {
  const styles = useStyles();
  // Every field has a default, so none is ever absent.
  const draft = useWatch({ control }) as ProfileDraft;
  const gradYear = profileInput.shape.gradYear.safeParse(draft.gradYear).data ?? null;
  const { score, missing } = completeness({ ...draft, hasPhoto, gradYear, skills: allSkills(draft) });
  return (
    <Card>
      <Row spread>
        <Text variant="title" role="heading">
          {profileTexts.completeness}
        </Text>
        <Text variant="figure" color="action">{`${score}%`}</Text>
      </Row>
      <View
        role="progressbar"
        aria-label={profileTexts.completeness}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={score}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${score}%` }]} />
      </View>
      <Text variant="small">{missing.length > 0 ? profileTexts.missing : profileTexts.complete}</Text>
      {missing.length > 0 && (
        <Row wrap>
          {missing.map((part) => (
            <Tag key={part} label={profileTexts.parts[part]} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.action },
}));
