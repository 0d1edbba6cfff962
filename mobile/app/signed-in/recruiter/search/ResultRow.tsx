import type { SearchPage } from '@job-scouting/contract/search';
import { seekerName } from '@/components/seekers/seekerName';
import { SeekerRow } from '@/components/seekers/SeekerRow';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { searchTexts as texts } from '@/constants/texts/search';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { usePassing } from './passing';

export type Result = SearchPage['items'][number];

/** A card, or once it is passed, a line from which that can be undone. */
export function ResultRow(result: Result) {
  const styles = useStyles();
  const { busy, toggle } = usePassing(result.seeker.publicCode, result.passed);
  const name = seekerName(result.seeker);
  const press = { needsConnection: true, disabled: busy, onPress: toggle };
  if (!result.passed)
    return (
      <SeekerRow
        {...result}
        action={
          <Touchable aria-label={texts.passOn(name)} {...press}>
            <Text variant="badge" color="secondary" centered maxFontSizeMultiplier={1.3}>
              {texts.pass}
            </Text>
          </Touchable>
        }
      />
    );
  // Undo keeps away from where Pass was, so that a double tap does not reach it.
  return (
    <Row style={styles.passed}>
      <Button
        compact
        variant="link"
        icon="arrow-undo"
        label={texts.undo}
        aria-label={texts.undoPassOn(name)}
        {...press}
      />
      <Text variant="small" numberOfLines={2}>
        {texts.passedOn(name)}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  passed: {
    padding: SPACE.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
