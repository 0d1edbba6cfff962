import type { Finding } from '@job-scouting/contract/identifying-text';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';

interface Props {
  findings: Finding[];
  companyName: string;
  onEdit: () => void;
  onSend: () => void;
}

/** Asks an anonymous seeker before a message gives them away. */
export function IdentityWarning({ findings, companyName, onEdit, onSend }: Props) {
  return (
    <Sheet
      visible={findings.length > 0}
      title={chatTexts.warningTitle}
      onClose={onEdit}
      footer={
        <>
          <Button label={chatTexts.edit} onPress={onEdit} />
          <Button label={chatTexts.sendAnyway} variant="secondary" onPress={onSend} />
        </>
      }
    >
      <Text>{chatTexts.warning(companyName)}</Text>
      {findings.map(({ kind, start, text }) => (
        <Callout key={start} tone="warning" icon="warning" title={chatTexts.findings[kind]} text={text} />
      ))}
    </Sheet>
  );
}
