import type { Seeker } from '@job-scouting/contract/profiles';
import type { ReactNode } from 'react';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Tag } from '@/components/ui/Badges';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { TARGET } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';
import { seekerName } from './seekerName';

interface Props {
  seeker: Seeker;
  corner?: ReactNode;
  children?: ReactNode;
}

/** A seeker as a company gets them. The seeker's own preview is drawn by this too. */
export function SeekerCard({ seeker, corner, children }: Props) {
  const { label } = useCatalog();
  const facts = [
    ['briefcase-outline', seeker.jobTypes.map((id) => label('jobTypes', id)).join(', ')],
    ['location-outline', seeker.areas.map((id) => label('areas', id)).join(', ')],
    ['school-outline', seeker.schoolOrEmployer],
    ['calendar-outline', seeker.gradYear ? seekerTexts.gradYear(seeker.gradYear) : ''],
  ] as const;

  return (
    <Card corner={corner} testID={`seeker-${seeker.publicCode}`}>
      <Row gap="md" style={corner ? { paddingRight: TARGET } : undefined}>
        <SeekerPhoto photoUrl={seeker.photoUrl} size={64} />
        <Column gap="xs" grow>
          <Text variant="title">{seekerName(seeker)}</Text>
          <IconText icon={seeker.fullName === undefined ? 'lock-closed' : 'lock-open'} color="secondary">
            {seeker.fullName === undefined ? seekerTexts.nameWithheld : seekerTexts.code(seeker.publicCode)}
          </IconText>
        </Column>
      </Row>
      {children}
      <Column gap="xs">
        {facts.map(([icon, text]) =>
          text ? (
            <IconText key={icon} icon={icon}>
              {text}
            </IconText>
          ) : null,
        )}
      </Column>
      {seeker.intro ? <Text>{seeker.intro}</Text> : null}
      {seeker.skills.length > 0 && (
        <Row wrap>
          {seeker.skills.map((skill) => (
            <Tag key={skill} label={skill} outlined />
          ))}
        </Row>
      )}
    </Card>
  );
}
