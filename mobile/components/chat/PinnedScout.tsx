import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { HiringBar } from '@/components/hiring/HiringBar';
import { CompanyChangeLine } from '@/components/scouts/CompanyChangeNote';
import { PartyPicture } from '@/components/scouts/PartyPicture';
import { ScoutStatusLine, ScoutStatusPill } from '@/components/scouts/ScoutStatusPill';
import { CardLink } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { chatTexts } from '@/constants/texts/chat';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useLargeText } from '@/hooks/useLargeText';
import { useScoutStatus } from '@/hooks/useScoutStatus';
import { useSide } from '@/hooks/useSide';
import { makeStyles } from '@/hooks/useTheme';

/** Stays above the thread, and leads to the scout's detail. A recruiter finds revealed contacts here. */
export function PinnedScout({ scout }: { scout: Scout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const side = useSide();
  const open = isOpen(useScoutStatus(scout));
  const contacts = [scout.seeker?.email, scout.seeker?.phone].filter(Boolean);
  // On a small phone, the contacts and the keyboard together would leave no room for messages.
  const typing = useKeyboardVisible();
  // Large text needs the whole width, so the picture and the time left stay on the scout's own screen.
  const largeText = useLargeText();
  const link = <CardLink label={open && side === 'seeker' ? chatTexts.respond : chatTexts.details} />;
  return (
    <View testID="pinned-scout" style={styles.bar}>
      <View style={styles.column}>
        <Touchable
          accessibilityHint={chatTexts.openScout}
          style={styles.scout}
          onPress={() => navigation.navigate('Scout', { id: scout.id }, { pop: true })}
        >
          {!largeText && <PartyPicture scout={scout} size={44} />}
          <Column gap="xs" grow>
            <Text variant="label" color="heading" numberOfLines={1}>
              {scout.position}
            </Text>
            {largeText ? (
              <Row wrap spread>
                <ScoutStatusPill scout={scout} />
                {link}
              </Row>
            ) : open ? (
              <ScoutStatusLine scout={scout} />
            ) : (
              <ScoutStatusPill scout={scout} />
            )}
          </Column>
          {!largeText && link}
        </Touchable>
        {side === 'seeker' && <CompanyChangeLine scout={scout} />}
        {side === 'company' && !typing && contacts.length > 0 && (
          <Row wrap gap="lg" style={styles.contacts}>
            {contacts.map((contact) => (
              <Text key={contact} variant="small" color="body" selectable numberOfLines={2}>
                {contact}
              </Text>
            ))}
          </Row>
        )}
        {scout.hiring && !typing && <HiringBar scout={scout} hiring={scout.hiring} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  contacts: { rowGap: 0 },
  scout: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.sm },
}));
