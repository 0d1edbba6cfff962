import { DECLINE_REASONS, type DeclineReason } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { useState } from 'react';
import { Field } from '@/components/form/Field';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Layout';
import { FilterPill } from '@/components/ui/Pills';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { scoutTexts } from '@/constants/texts/scouts';
import { useBlockCompanyMutation } from '@/store/api/privacy';
import { useMoveScoutMutation } from '@/store/api/scouts';
import { showToast } from '@/utils/toast';

const texts = scoutTexts.decline;

export function DeclineSheet({ scout, onClose }: { scout: Scout; onClose: () => void }) {
  const [moveScout, declining] = useMoveScoutMutation();
  const [blockCompany, blocking] = useBlockCompanyMutation();
  const [reason, setReason] = useState<DeclineReason>();
  const [blocks, setBlocks] = useState(false);

  async function decline() {
    // First, since a block would decline it without the reason.
    if ((await moveScout({ id: scout.id, move: 'decline', reason })).error) return;
    if (!blocks) showToast('success', texts.done);
    else if ((await blockCompany(scout.company.id)).error) showToast('danger', texts.notBlocked);
    else showToast('success', texts.doneAndBlocked);
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={texts.title}
      text={texts.text}
      onClose={onClose}
      confirm={{
        label: texts.confirm,
        variant: 'danger',
        busy: declining.isLoading || blocking.isLoading,
        needsConnection: true,
        onPress: decline,
      }}
    >
      <Field label={texts.reason} hint={texts.reasonHint}>
        <Row wrap style={{ rowGap: 0 }}>
          {DECLINE_REASONS.map((each) => (
            <FilterPill
              key={each}
              label={scoutTexts.declineReasons[each]}
              active={each === reason}
              onPress={() => setReason(each === reason ? undefined : each)}
            />
          ))}
        </Row>
      </Field>
      <SettingsGroup>
        <SettingsRow
          icon="ban-outline"
          tone="neutral"
          title={texts.block}
          subtitle={texts.blockHint}
          checked={blocks}
          onPress={() => setBlocks(!blocks)}
        />
      </SettingsGroup>
    </ConfirmSheet>
  );
}
