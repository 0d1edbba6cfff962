import type { ProfileFinding } from '@job-scouting/contract/identifying-text';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconText } from '@/components/ui/IconText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { profileTexts } from '@/constants/texts/profile';
import { allSkills, type ProfileControl } from './profileForm';
import { useProfileCheck } from './useProfileCheck';

interface Props {
  findings: ProfileFinding[];
  onEdit: () => void;
  onSave: () => void;
}

/** Asks before a public field gives the seeker away. */
export function FindingsSheet({ findings, onEdit, onSave }: Props) {
  return (
    <Sheet
      visible
      title={profileTexts.warningTitle}
      onClose={onEdit}
      footer={
        <>
          <Button label={chatTexts.edit} onPress={onEdit} />
          <Button label={profileTexts.saveAnyway} variant="secondary" needsConnection onPress={onSave} />
        </>
      }
    >
      <Text>{profileTexts.warning}</Text>
      {findings.map(({ field, kind, text }, index) => (
        <Callout
          key={index}
          tone="warning"
          icon="warning"
          title={`${profileTexts[field]}: ${chatTexts.findings[kind]}`}
          text={text}
        />
      ))}
    </Sheet>
  );
}

/** Pinned above Save, where no keyboard or scrolling hides it. Each finding stays until it is gone from the text. */
export function FindingsLeft({ control, refused }: { control: ProfileControl; refused: ProfileFinding[] }) {
  const { findings = refused } = useProfileCheck(control, (draft) => {
    const { fullName, phone, schoolOrEmployer, intro } = draft;
    return { fullName, phone, schoolOrEmployer, intro, skills: allSkills(draft) };
  });
  if (findings.length === 0) return null;
  return (
    <View role="status">
      <IconText icon="alert-circle" iconColor="danger" color="danger" numberOfLines={3}>
        {profileTexts.couldIdentify(findings.map(({ text }) => text))}
      </IconText>
    </View>
  );
}
