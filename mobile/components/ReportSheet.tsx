import { LIMITS } from '@job-scouting/contract/limits';
import { reportInput, type ReportInput } from '@job-scouting/contract/reports';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { reportTexts } from '@/constants/texts/reports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useReportMutation } from '@/store/api/reports';

interface Props extends Pick<ReportInput, 'target' | 'targetId'> {
  onClose: () => void;
}

/** Reports a company, a seeker, a message, a scout or an event to the operators. */
export function ReportSheet({ visible, ...props }: Props & { visible: boolean }) {
  return visible ? <OpenReportSheet {...props} /> : null;
}

function OpenReportSheet({ target, targetId, onClose }: Props) {
  const [report] = useReportMutation();
  // A stray tap on the scrim closes the sheet, and must not cost the text.
  const { control, submit, saving } = useSchemaForm(
    reportInput,
    { target, targetId, reason: '' },
    { draft: `report:${targetId}` },
  );
  const send = submit((input, clientId) => report({ ...input, clientId }).unwrap(), {
    toast: reportTexts.sent,
    leave: onClose,
  });

  return (
    <Sheet
      visible
      title={reportTexts.titles[target]}
      onClose={onClose}
      footer={<Button label={reportTexts.send} icon="flag" busy={saving} needsConnection onPress={send} />}
    >
      <Callout text={reportTexts.privacy} />
      <TextField
        control={control}
        name="reason"
        label={reportTexts.reason}
        limit={LIMITS.reportReason}
        multiline
      />
    </Sheet>
  );
}
