import { SettingsRow } from '@/components/ui/SettingsRow';
import { settingsTexts } from '@/constants/texts/settings';
import { useExportDataMutation } from '@/store/api/dataExport';

const texts = settingsTexts.download;

export function DataDownload() {
  const [exportData, { isLoading }] = useExportDataMutation();
  return (
    <SettingsRow
      icon="download-outline"
      title={texts.action}
      subtitle={isLoading ? texts.busy : texts.hint}
      disabled={isLoading}
      needsConnection
      allowed="whileDeleting"
      onPress={() => exportData()}
    />
  );
}
