import { StatusPill } from '@/components/ui/Badges';
import { companyFavoriteTexts } from '@/constants/texts/companyFavorites';

/** Marks a seeker who answered the company's favorite with "Interested". */
export function InterestedPill() {
  return <StatusPill icon="hand-right" tone="success" label={companyFavoriteTexts.interested} />;
}
