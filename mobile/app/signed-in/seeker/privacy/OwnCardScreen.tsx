import type { ScreenProps } from '@/app/navigation/routes';
import { Missing } from '@/components/data/QueryView';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useOwnCardQuery, useProfileQuery } from '@/store/api/profile';
import { VisibilityCallout } from '../profile/VisibilityCallout';

export default function OwnCardScreen({ navigation }: ScreenProps<'OwnCard'>) {
  const card = useOwnCardQuery();
  const { data: profile } = useProfileQuery();
  if (!card.data) return <Missing query={card} />;
  return (
    <Screen
      textOnly
      worksOffline
      onRefresh={card.refetch}
      action={<Button label={privacyTexts.editProfile} onPress={() => navigation.popTo('Profile')} />}
    >
      <Text variant="small">{privacyTexts.ownCardLine}</Text>
      {profile?.visible === false && <VisibilityCallout visible={false} />}
      <SeekerCard seeker={card.data.seeker} />
      <Callout text={privacyTexts.withheld} />
    </Screen>
  );
}
