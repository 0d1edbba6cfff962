import type { Seeker } from '@job-scouting/contract/profiles';
import { IconButton } from '@/components/ui/IconButton';
import { seekerTexts } from '@/constants/texts/seekers';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { tapHeart } from '@/store/tapHeart';
import { seekerName } from './SeekerCard';

/** `saved` is what the server last said, which a refused tap falls back to. */
export function FavoriteHeart({ seeker, saved }: { seeker: Seeker; saved: boolean }) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const favorite = useAppSelector((state) => state.heartTaps[seeker.publicCode]) ?? saved;
  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label={seekerTexts.favorite(seekerName(seeker))}
      icon={favorite ? 'heart' : 'heart-outline'}
      color={favorite ? 'heart' : 'secondary'}
      fill="subtle"
      disabled={!online}
      onPress={() => void dispatch(tapHeart(seeker.publicCode, !favorite))}
    />
  );
}
