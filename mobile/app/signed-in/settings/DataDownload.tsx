import { SettingsRow } from '@/components/ui/SettingsRow';
import { settingsTexts } from '@/constants/texts/settings';
import { useOnline } from '@/hooks/useOnline';
import { useExportDataMutation } from '@/store/api/dataExport';

const texts = settingsTexts.download;

export function DataDownload() {
  const [exportData, { isLoading }] = useExportDataMutation();
  const online = useOnline();
  return (
    <SettingsRow
      icon="download-outline"
      title={texts.action}
      subtitle={isLoading ? texts.busy : texts.hint}
      disabled={isLoading || !online}
      onPress={() => exportData()}
    />
  );
}
