import type { ProfileFinding } from '@job-scouting/contract/identifying-text';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { profileTexts } from '@/constants/texts/profile';

interface Props {
  findings: ProfileFinding[];
  onEdit: () => void;
  onSave: () => void;
}

/** Asks before a public field gives the seeker away. */
export function FindingsSheet({ findings, onEdit, onSave }: Props) {
  return (
    <Sheet
      visible={findings.length > 0}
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
