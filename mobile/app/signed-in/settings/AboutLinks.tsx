import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { settingsTexts as texts } from '@/constants/texts/settings';
import { useAboutQuery } from '@/store/api/reference';
import { openOutside } from '@/utils/openOutside';

/** The links that this deployment's operator has set. */
export function AboutLinks() {
  const { termsUrl, privacyUrl, contactEmail } = useAboutQuery().data ?? {};
  if (!termsUrl && !privacyUrl && !contactEmail) return null;
  return (
    <SettingsGroup title={texts.about}>
      {termsUrl ? (
        <SettingsRow icon="document-text-outline" title={texts.terms} onPress={() => openOutside(termsUrl)} />
      ) : null}
      {privacyUrl ? (
        <SettingsRow
          icon="shield-checkmark-outline"
          title={texts.privacy}
          onPress={() => openOutside(privacyUrl)}
        />
      ) : null}
      {contactEmail ? (
        <SettingsRow
          icon="mail-outline"
          title={texts.contact}
          subtitle={contactEmail}
          onPress={() => openOutside(`mailto:${contactEmail}`)}
        />
      ) : null}
    </SettingsGroup>
  );
}
