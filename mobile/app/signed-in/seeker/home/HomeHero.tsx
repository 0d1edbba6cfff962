import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { IconText } from '@/components/ui/IconText';
import { homeTexts as texts } from '@/constants/texts/home';
import { useUser } from '@/hooks/useUser';
import { useProfileQuery } from '@/store/api/profile';
import { DeletionStatus } from '../../settings/Deletion';

/** Says whether companies can find the seeker, and leads to the step that helps most. */
export function HomeHero() {
  const navigation = useNavigation();
  const profile = useProfileQuery().data;
  const user = useUser();
  if (user?.deletionRequestedAt) return <DeletionStatus requestedAt={user.deletionRequestedAt} />;
  const visible = profile?.visible && !user?.suspended;
  return (
    <Hero title={texts.title} subtitle={texts.subtitle}>
      {profile && (
        <>
          <IconText icon={visible ? 'eye' : 'eye-off'} color="onBrand" iconColor="onBrand">
            {visible ? texts.visible : texts.hidden}
          </IconText>
          {profile.completeness < 100 && !user?.suspended ? (
            <Button
              compact
              label={texts.finishProfile(profile.completeness)}
              onPress={() => navigation.navigate('Profile')}
            />
          ) : (
            <Button compact label={texts.ownCard} onPress={() => navigation.navigate('OwnCard')} />
          )}
        </>
      )}
    </Hero>
  );
}
