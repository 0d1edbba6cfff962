import type { Seeker } from '@job-scouting/contract/profiles';
import type { ComponentProps, ReactNode } from 'react';
import { SeekerPhoto } from '@/components/ui/Avatars';
import { Tag } from '@/components/ui/Badges';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { seekerTexts } from '@/constants/texts/seekers';
import { TARGET } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';

const BRIEF_SKILLS = 5;

interface Props extends Pick<ComponentProps<typeof Card>, 'onPress' | 'corner' | 'footer'> {
  seeker: Seeker;
  /** Cuts long text and skills short, for a list. */
  brief?: boolean;
  children?: ReactNode;
}

export const seekerName = (seeker: Seeker) => seeker.fullName || seeker.publicCode;

/** A seeker as a company gets them. The seeker's own preview is drawn by this too. */
export function SeekerCard({ seeker, brief, children, ...card }: Props) {
  const { label } = useCatalog();
  const lines = brief ? 2 : undefined;
  const skills = brief ? seeker.skills.slice(0, BRIEF_SKILLS) : seeker.skills;
  const moreSkills = seeker.skills.length - skills.length;
  const facts = [
    ['briefcase-outline', seeker.jobTypes.map((id) => label('jobTypes', id)).join(', ')],
    ['location-outline', seeker.areas.map((id) => label('areas', id)).join(', ')],
    ['school-outline', seeker.schoolOrEmployer],
    ['calendar-outline', seeker.gradYear ? seekerTexts.gradYear(seeker.gradYear) : ''],
  ] as const;

  return (
    <Card {...card} testID={`seeker-${seeker.publicCode}`}>
      <Row gap="md" style={card.corner ? { paddingRight: TARGET } : undefined}>
        <SeekerPhoto photoUrl={seeker.photoUrl} size={brief ? 56 : 64} />
        <Column gap="xs" grow>
          <Text variant="title" numberOfLines={lines}>
            {seekerName(seeker)}
          </Text>
          <IconText icon={seeker.fullName === undefined ? 'lock-closed' : 'lock-open'} color="secondary">
            {seeker.fullName === undefined ? seekerTexts.nameWithheld : seekerTexts.code(seeker.publicCode)}
          </IconText>
        </Column>
      </Row>
      <Column gap="xs">
        {facts.map(([icon, text]) =>
          text ? (
            <IconText key={icon} icon={icon} numberOfLines={lines}>
              {text}
            </IconText>
          ) : null,
        )}
      </Column>
      {seeker.intro ? (
        <Text variant={brief ? 'small' : 'body'} numberOfLines={lines}>
          {seeker.intro}
        </Text>
      ) : null}
      {skills.length > 0 && (
        <Row wrap>
          {skills.map((skill) => (
            <Tag key={skill} label={skill} outlined />
          ))}
          {moreSkills > 0 && <Tag label={seekerTexts.moreSkills(moreSkills)} />}
        </Row>
      )}
      {children}
    </Card>
  );
}
