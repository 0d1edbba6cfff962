import type { Position } from '@job-scouting/contract/positions';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@/app/navigation/routes';
import { byId, PagedList } from '@/components/data/PagedList';
import { PositionSummary } from '@/components/terms/PositionSummary';
import { StatusPill } from '@/components/ui/Badges';
import { Button } from '@/components/ui/Button';
import { Card, CardLink } from '@/components/ui/Card';
import { ListHeading } from '@/components/ui/Headings';
import { Row } from '@/components/ui/Layout';
import { ActionBar } from '@/components/ui/Screen';
import { positionTexts as texts } from '@/constants/texts/positions';
import { usePositionsQuery } from '@/store/api/positions';

const renderPosition = (position: Position) => <PositionCard position={position} />;

/** What the company hires for. */
export default function PositionsScreen({ navigation }: ScreenProps<'Positions'>) {
  return (
    <>
      <PagedList
        query={usePositionsQuery()}
        renderItem={renderPosition}
        keyOf={byId}
        empty={{ icon: 'briefcase-outline', ...texts.none }}
        header={<ListHeading title={texts.title} subtitle={texts.subtitle} />}
      />
      <ActionBar>
        <Button
          label={texts.add}
          icon="add"
          needsConnection
          onPress={() => navigation.navigate('PositionEditor')}
        />
      </ActionBar>
    </>
  );
}

function PositionCard({ position }: { position: Position }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('PositionEditor', { id: position.id })}>
      <PositionSummary position={position} />
      <Row spread wrap>
        {position.listed ? (
          <StatusPill label={texts.listed} icon="eye" tone="success" />
        ) : (
          <StatusPill label={texts.unlisted} icon="lock-closed" tone="neutral" />
        )}
        <CardLink label={texts.edit} />
      </Row>
    </Card>
  );
}
