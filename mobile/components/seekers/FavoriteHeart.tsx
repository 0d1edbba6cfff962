import type { Seeker } from '@job-scouting/contract/profiles';
import { createContext, useContext } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { seekerTexts } from '@/constants/texts/seekers';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { tapHeart } from '@/store/tapHeart';
import { seekerName } from './seekerName';

/** Lets a list follow the hearts in its rows. */
export const HeartListener = createContext<
  ((publicCode: string, marks: { favorite: boolean }) => void) | null
>(null);

/** `saved` is what the server last said, which a refused tap falls back to. */
export function FavoriteHeart({ seeker, saved }: { seeker: Seeker; saved: boolean }) {
  const { publicCode } = seeker;
  const dispatch = useAppDispatch();
  const onChange = useContext(HeartListener);
  const favorite = useAppSelector((state) => state.heartTaps[publicCode]) ?? saved;
  async function toggle() {
    onChange?.(publicCode, { favorite: !favorite });
    const outcome = await dispatch(tapHeart(publicCode, !favorite));
    if (outcome !== undefined) onChange?.(publicCode, { favorite: outcome });
  }
  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label={seekerTexts.favorite(seekerName(seeker))}
      icon={favorite ? 'heart' : 'heart-outline'}
      color={favorite ? 'heart' : 'secondary'}
      fill="subtle"
      needsConnection
      onPress={toggle}
    />
  );
}
