import type { Position } from '@job-scouting/contract/positions';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatPay } from '@/components/terms/formatPay';
import { PositionSummary } from '@/components/terms/PositionSummary';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Text } from '@/components/ui/Text';
import { positionTexts } from '@/constants/texts/positions';
import { scoutFormTexts as texts } from '@/constants/texts/scoutForm';

const SHOWN_AT_FIRST = 4;

export function PositionPicker({
  positions,
  onPick,
}: {
  positions: Position[];
  onPick: (position: Position) => void;
}) {
  const navigation = useNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? positions : positions.slice(0, SHOWN_AT_FIRST);
  if (positions.length === 0) {
    return (
      <SettingsGroup>
        <SettingsRow
          icon="add"
          title={positionTexts.add}
          subtitle={texts.noPositions}
          onPress={() => navigation.navigate('PositionEditor')}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title={texts.pick}>
      {shown.map((position) => (
        <SettingsRow
          key={position.id}
          icon="briefcase-outline"
          title={position.title}
          subtitle={formatPay(position.terms)}
          onPress={() => onPick(position)}
        />
      ))}
      {shown.length < positions.length && (
        <Button variant="link" label={texts.showAll(positions.length)} onPress={() => setShowsAll(true)} />
      )}
    </SettingsGroup>
  );
}

interface PickedProps {
  position: Position;
  onChange: () => void;
  onAdjust: () => void;
}

/** Stands in for the fields that the position has filled. */
export function PickedPosition({ position, onChange, onAdjust }: PickedProps) {
  return (
    <Card edge="action">
      <PositionSummary position={position} />
      <Text variant="small" numberOfLines={2}>
        {position.message}
      </Text>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          label={texts.change}
          aria-label={texts.changePosition}
          onPress={onChange}
        />
        <Button compact variant="secondary" label={texts.adjust} onPress={onAdjust} />
      </Row>
    </Card>
  );
}
