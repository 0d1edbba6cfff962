import type { ScreenProps } from '@/app/navigation/routes';
import { Missing } from '@/components/data/QueryView';
import { SeekerCard } from '@/components/seekers/SeekerCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { privacyTexts } from '@/constants/texts/privacy';
import { useOwnCardQuery, useProfileQuery } from '@/store/api/profile';
import { VisibilityNotice } from '../profile/VisibilityNotice';

export default function OwnCardScreen({ navigation }: ScreenProps<'OwnCard'>) {
  const card = useOwnCardQuery();
  const { data: profile } = useProfileQuery();
  if (!card.data) return <Missing query={card} />;
  return (
    <Screen
      textOnly
      onRefresh={card.refetch}
      action={<Button label={privacyTexts.editProfile} onPress={() => navigation.popTo('Profile')} />}
    >
      <Text variant="small">{privacyTexts.ownCardLine}</Text>
      {profile?.visible === false && <VisibilityNotice visible={false} />}
      <SeekerCard seeker={card.data.seeker} />
      <Notice text={privacyTexts.withheld} />
    </Screen>
  );
}
