import type { Interview } from '@job-scouting/contract/interviews';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { interviewTexts as texts } from '@/constants/texts/interviews';
import { useNow } from '@/hooks/useNow';
import { useChooseSlotMutation } from '@/store/api/interviews';
import { formatDateTime } from '@/utils/dates';
import { showToast } from '@/utils/toast';

/** The proposed times that are still to come. One tap confirms one. */
export function SlotChoices({ interview: { id, slots } }: { interview: Interview }) {
  const now = useNow();
  const [chooseSlot] = useChooseSlotMutation();
  // It stays set after a success, so no second time can be tapped before the card has changed.
  const [tapped, setTapped] = useState<string>();

  async function choose(startsAt: string) {
    setTapped(startsAt);
    if ((await chooseSlot({ id, startsAt })).error) setTapped(undefined);
    else showToast('success', texts.chosen);
  }
  return (
    <Column>
      <Text variant="small">{texts.chooseHint}</Text>
      {slots
        .filter((slot) => slot > now)
        .map((slot) => (
          <Button
            key={slot}
            compact
            variant="secondary"
            label={formatDateTime(slot)}
            aria-label={texts.choose(formatDateTime(slot))}
            busy={slot === tapped}
            disabled={!!tapped}
            needsConnection
            onPress={() => choose(slot)}
          />
        ))}
    </Column>
  );
}
