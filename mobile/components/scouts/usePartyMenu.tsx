import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { ReportSheet } from '@/components/ReportSheet';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { reportTexts } from '@/constants/texts/reports';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';
import { EndSheet } from './EndSheet';

/**
 * What else can be done with a scout and its other party. The rows and their sheets come apart so that the rows can
 * themselves lie in a sheet, which `onChoose` closes.
 */
export function usePartyMenu(scout: Scout, onChoose?: () => void) {
  const { company, seeker } = scout;
  const navigation = useNavigation();
  const side = useSide();
  const [sheet, setSheet] = useState<'report' | 'reportScout' | 'end' | 'block' | null>(null);
  const close = () => setSheet(null);
  const choose = (action: () => void) => () => {
    onChoose?.();
    action();
  };
  const open = (name: typeof sheet) => choose(() => setSheet(name));
  const target = side === 'seeker' ? 'company' : 'seeker';
  const targetId = side === 'seeker' ? company.id : seeker?.publicCode;
  const view = (id: string) =>
    target === 'company'
      ? navigation.navigate('Company', { id })
      : navigation.navigate('SeekerCard', { publicCode: id });
  const isTalking = scout.status === 'accepted' && !scout.closeReason;
  const canTakeNameBack = scout.status === 'accepted' && side === 'seeker' && seeker?.fullName !== undefined;

  const rows = (
    <SettingsGroup>
      {targetId && (
        <SettingsRow
          icon={target === 'company' ? 'business-outline' : 'person-outline'}
          title={scoutTexts.view[target]}
          onPress={choose(() => view(targetId))}
        />
      )}
      {side === 'company' && (
        <SettingsRow
          icon="briefcase-outline"
          title={scoutTexts.saveAsPosition}
          onPress={choose(() => navigation.navigate('PositionEditor', { scoutId: scout.id }))}
        />
      )}
      {(isTalking || canTakeNameBack) && (
        <SettingsRow
          icon={isTalking ? 'exit-outline' : 'lock-closed-outline'}
          title={(isTalking ? scoutTexts.end : scoutTexts.takeNameBack).label}
          onPress={open('end')}
        />
      )}
      {side === 'seeker' && (
        <SettingsRow
          icon="flag-outline"
          tone="warning"
          title={reportTexts.titles.scout}
          onPress={open('reportScout')}
        />
      )}
      {targetId && (
        <SettingsRow
          icon="flag-outline"
          tone="warning"
          title={reportTexts.titles[target]}
          onPress={open('report')}
        />
      )}
      {side === 'seeker' && seeker && (
        <SettingsRow icon="ban-outline" tone="danger" title={scoutTexts.block} onPress={open('block')} />
      )}
    </SettingsGroup>
  );
  const sheets = (
    <>
      {sheet === 'end' && <EndSheet scout={scout} onClose={close} />}
      {sheet === 'reportScout' && <ReportSheet visible target="scout" targetId={scout.id} onClose={close} />}
      {targetId && (
        <ReportSheet visible={sheet === 'report'} target={target} targetId={targetId} onClose={close} />
      )}
      <BlockCompanySheet company={sheet === 'block' ? company : null} onClose={close} />
    </>
  );
  return { rows, sheets };
}
