import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { candidateTexts } from '@/constants/texts/candidates';
import { useExportCandidatesMutation } from '@/store/api/hiring';

const { export: texts } = candidateTexts;
const DOWNLOAD = { needsConnection: true, allowed: 'whileDeleting' } as const;

export function ExportButton() {
  const [save, { isLoading }] = useExportCandidatesMutation();
  const [asking, setAsking] = useState(false);
  const confirm = async () => setAsking(!!(await save()).error);
  return (
    <>
      <Button
        {...DOWNLOAD}
        compact
        variant="link"
        icon="download-outline"
        label={texts.label}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={texts.title}
        text={texts.text}
        confirm={{ ...DOWNLOAD, label: texts.confirm, busy: isLoading, onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
