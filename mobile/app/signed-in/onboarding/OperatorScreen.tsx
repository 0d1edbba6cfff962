import { OFFICE_PATH } from '@job-scouting/contract/addresses';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SERVER_URL } from '@/constants/server';
import { onboardingTexts as texts } from '@/constants/texts/onboarding';
import { openOutside } from '@/utils/openOutside';

/** The app has no operator's tools, so it points to where they are. */
export default function OperatorScreen() {
  return (
    <Screen>
      <EmptyState
        icon="desktop-outline"
        title={texts.operatorTitle}
        text={texts.operatorText}
        action={{
          label: texts.openOffice,
          icon: 'open-outline',
          onPress: () => openOutside(SERVER_URL + OFFICE_PATH),
        }}
      />
    </Screen>
  );
}
