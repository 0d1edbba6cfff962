import type { CompanySummary } from '@job-scouting/contract/companies';
import type { FavoritedBy } from '@job-scouting/contract/favorites';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { ScoutStatusLine } from '@/components/scouts/ScoutStatusPill';
import { CompanyLogo } from '@/components/ui/Avatars';
import { StatusPill } from '@/components/ui/Badges';
import { Card, CardLink } from '@/components/ui/Card';
import { Icon, IconDisc, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { companyTexts } from '@/constants/texts/companies';
import { myAreaTexts as texts } from '@/constants/texts/myArea';
import { SPACE, TARGET } from '@/constants/theme';
import { formatAgo, formatDateTime } from '@/utils/dates';

interface Props {
  favorite: FavoritedBy;
  isNew: boolean;
  onBlock: (company: CompanySummary) => void;
}

export function FavoritedByCard({ favorite, isNew, onBlock }: Props) {
  const navigation = useNavigation();
  const { company, createdAt, scout, nextEvent } = favorite;
  const leads = (scout || nextEvent) && (
    <Column gap="xs" grow>
      {scout && (
        <Lead
          icon="paper-plane"
          title={`${texts.scout}: ${scout.position}`}
          onPress={() => navigation.navigate('Scout', { id: scout.id })}
        >
          <ScoutStatusLine scout={scout} />
        </Lead>
      )}
      {nextEvent && (
        <Lead
          icon="calendar"
          title={`${texts.nextEvent}: ${nextEvent.title}`}
          onPress={() => navigation.navigate('Event', { id: nextEvent.id })}
        >
          <Text variant="caption">{formatDateTime(nextEvent.startsAt)}</Text>
        </Lead>
      )}
    </Column>
  );
  return (
    <Card
      edge={isNew ? 'action' : undefined}
      onPress={() => navigation.navigate('Company', { id: company.id })}
      corner={
        <IconButton
          icon="ban-outline"
          color="secondary"
          label={texts.block(company.name)}
          onPress={() => onBlock(company)}
        />
      }
      footer={leads}
    >
      <Row gap="md" style={styles.besideCorner}>
        <CompanyLogo company={company} />
        <Column gap="xs" grow>
          <Text variant="title" numberOfLines={2}>
            {company.name}
          </Text>
          <CardLink label={companyTexts.view} />
        </Column>
      </Row>
      <CompanyFacts company={company} />
      <Row spread>
        <IconText icon="heart" iconColor="heart">
          {`${texts.favorited} · ${formatAgo(createdAt)}`}
        </IconText>
        {isNew && <StatusPill icon="sparkles" tone="info" label={texts.isNew} />}
      </Row>
    </Card>
  );
}

interface LeadProps {
  icon: IconName;
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** Where a favorite leads: the company's scout or its next event. */
function Lead({ icon, title, onPress, children }: LeadProps) {
  return (
    <Touchable onPress={onPress} style={styles.lead}>
      <Row gap="md">
        <IconDisc name={icon} size={36} tone="info" square />
        <Column gap="xs" grow>
          <Text variant="label" color="heading" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  besideCorner: { paddingRight: TARGET },
  lead: { paddingVertical: SPACE.xs },
});
