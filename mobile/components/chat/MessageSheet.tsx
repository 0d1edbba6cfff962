import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ReportSheet } from '@/components/ReportSheet';
import { Callout } from '@/components/ui/Callout';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { chatTexts } from '@/constants/texts/chat';
import { reportTexts } from '@/constants/texts/reports';
import type { Row } from '@/utils/chat/rows';
import { copyText } from '@/utils/clipboard';
import { splitAtLinks } from '@/utils/links';

interface Props {
  row: Row;
  /** Why the message was not sent. */
  failure: string | undefined;
  onDiscard: () => void;
  onClose: () => void;
}

/** What can be done with one message. A link shows its whole address here before it is opened. */
export function MessageSheet({ row: { id, text, delivery }, failure, onDiscard, onClose }: Props) {
  const navigation = useNavigation();
  const [reporting, setReporting] = useState(false);
  if (reporting) return <ReportSheet visible target="message" targetId={id} onClose={onClose} />;

  async function copy() {
    await copyText(text);
    onClose();
  }

  function open(url: string) {
    onClose();
    navigation.navigate('Browser', { url });
  }

  return (
    <Sheet visible title={chatTexts.message} onClose={onClose}>
      <Text color="secondary" numberOfLines={3}>
        {text || chatTexts.removed}
      </Text>
      {delivery === 'failed' && failure ? (
        <Callout tone="danger" icon="alert-circle" title={chatTexts.deliveries.failed} text={failure} />
      ) : null}
      {delivery === 'unconfirmed' && <Callout tone="neutral" icon="sync" text={chatTexts.unconfirmed} />}
      <SettingsGroup>
        {[...new Set(splitAtLinks(text).flatMap(({ url }) => url ?? []))].map((url) => (
          <SettingsRow
            key={url}
            icon="link"
            title={chatTexts.openLink}
            subtitle={url}
            onPress={() => open(url)}
          />
        ))}
        <SettingsRow icon="copy-outline" title={chatTexts.copy} onPress={copy} />
        {delivery === null && (
          <SettingsRow
            icon="flag-outline"
            tone="warning"
            title={reportTexts.titles.message}
            onPress={() => setReporting(true)}
          />
        )}
        {delivery === 'failed' && (
          <SettingsRow icon="trash-outline" tone="danger" title={chatTexts.discard} onPress={onDiscard} />
        )}
      </SettingsGroup>
    </Sheet>
  );
}
