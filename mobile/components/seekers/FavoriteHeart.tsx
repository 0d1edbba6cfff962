import type { Seeker } from '@job-scouting/contract/profiles';
import { useRoute } from '@react-navigation/native';
import { IconButton } from '@/components/ui/IconButton';
import { companyFavoriteTexts } from '@/constants/texts/companyFavorites';
import { seekerTexts } from '@/constants/texts/seekers';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { tapHeart } from '@/store/tapHeart';
import { showToast } from '@/utils/toast';
import { seekerName } from './SeekerCard';

/** `saved` is what the server last said, which a refused tap falls back to. */
export function FavoriteHeart({ seeker, saved }: { seeker: Seeker; saved: boolean }) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const favorite = useAppSelector((state) => state.heartTaps[seeker.publicCode]) ?? saved;
  const inFavoritesList = useRoute().name === 'Favorites';
  const tap = (wanted: boolean) => void dispatch(tapHeart(seeker.publicCode, wanted));
  const toggle = () => {
    tap(!favorite);
    // There the row goes, heart and all, and an anonymous card is hard to find again.
    if (favorite && inFavoritesList)
      showToast('neutral', companyFavoriteTexts.removed(seekerName(seeker)), () => tap(true));
  };
  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label={seekerTexts.favorite(seekerName(seeker))}
      icon={favorite ? 'heart' : 'heart-outline'}
      color={favorite ? 'heart' : 'secondary'}
      fill="subtle"
      disabled={!online}
      onPress={toggle}
    />
  );
}
