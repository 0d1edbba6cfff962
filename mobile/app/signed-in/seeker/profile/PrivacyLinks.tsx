import { useNavigation } from '@react-navigation/native';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { navigationTexts } from '@/constants/texts/navigation';
import { privacyTexts } from '@/constants/texts/privacy';
import { profileTexts } from '@/constants/texts/profile';

export function PrivacyLinks() {
  const navigation = useNavigation();
  return (
    <SettingsGroup>
      <SettingsRow
        icon="eye-outline"
        title={privacyTexts.ownCard}
        onPress={() => navigation.navigate('OwnCard')}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        title={navigationTexts.titles.Privacy}
        subtitle={profileTexts.privacyLine}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsGroup>
  );
}
