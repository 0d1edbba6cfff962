import { LIMITS } from '@job-scouting/contract/limits';
import { reportInput, type ReportInput } from '@job-scouting/contract/reports';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Sheet } from '@/components/ui/Sheet';
import { reportTexts } from '@/constants/texts/reports';
import { useDraft } from '@/hooks/useDraft';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useReportMutation } from '@/store/api/reports';
import { showToast } from '@/utils/toast';

interface Props extends Omit<ReportInput, 'reason'> {
  onClose: () => void;
}

/** Reports a company, a seeker or a message to the operators. */
export function ReportSheet({ visible, ...props }: Props & { visible: boolean }) {
  return visible ? <OpenReportSheet {...props} /> : null;
}

function OpenReportSheet({ target, targetId, onClose }: Props) {
  const [report] = useReportMutation();
  // A stray tap on the scrim closes the sheet, and must not cost the text.
  const [reason, keepReason] = useDraft(`report:${targetId}`);
  const { control, submit, formState } = useSchemaForm(reportInput, { target, targetId, reason });
  const send = submit(async (input) => {
    await report(input).unwrap();
    keepReason('');
    showToast('success', reportTexts.sent);
    onClose();
  });

  return (
    <Sheet
      visible
      title={reportTexts.titles[target]}
      onClose={onClose}
      footer={
        <Button
          label={reportTexts.send}
          icon="flag"
          busy={formState.isSubmitting}
          needsConnection
          onPress={send}
        />
      }
    >
      <Callout text={reportTexts.privacy} />
      <TextField
        control={control}
        name="reason"
        label={reportTexts.reason}
        limit={LIMITS.reportReason}
        multiline
        onChangeText={keepReason}
      />
    </Sheet>
  );
}
