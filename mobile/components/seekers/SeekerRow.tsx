import type { SeekerResult } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScoutStatusPill } from '@/components/scouts/ScoutStatusPill';
import { CardLink } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { FavoriteHeart } from './FavoriteHeart';
import { SeekerCard } from './SeekerCard';

export const byPublicCode = ({ seeker }: Pick<SeekerResult, 'seeker'>) => seeker.publicCode;

/** A seeker in a recruiter's list, with the company's own marks on them. */
export function SeekerRow({ seeker, favorite, scout, footer }: SeekerResult & { footer?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <SeekerCard
      brief
      seeker={seeker}
      corner={<FavoriteHeart seeker={seeker} saved={favorite} />}
      footer={footer}
      onPress={() => navigation.navigate('SeekerCard', { publicCode: seeker.publicCode })}
    >
      <Row spread wrap>
        <Row>
          <Text variant="caption">{scout ? seekerTexts.scouted : seekerTexts.notScouted}</Text>
          {scout && <ScoutStatusPill scout={scout} />}
        </Row>
        <CardLink label={seekerTexts.viewProfile} />
      </Row>
    </SeekerCard>
  );
}
