import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { ReportSheet } from '@/components/ReportSheet';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { reportTexts } from '@/constants/texts/reports';
import { scoutTexts } from '@/constants/texts/scouts';
import { useSide } from '@/hooks/useSide';

/**
 * View, report or block the other party. The rows and their sheets come apart so that the rows can
 * themselves lie in a sheet, which `onChoose` closes.
 */
export function usePartyMenu({ company, seeker }: Scout, onChoose?: () => void) {
  const navigation = useNavigation();
  const side = useSide();
  const [sheet, setSheet] = useState<'report' | 'block' | null>(null);
  const close = () => setSheet(null);
  const choose = (action: () => void) => () => {
    onChoose?.();
    action();
  };
  const target = side === 'seeker' ? 'company' : 'seeker';
  const targetId = side === 'seeker' ? company.id : seeker?.publicCode;
  if (!targetId) return { rows: null, sheets: null };

  const view = () =>
    target === 'company'
      ? navigation.navigate('Company', { id: targetId })
      : navigation.navigate('SeekerCard', { publicCode: targetId });
  const rows = (
    <SettingsGroup>
      <SettingsRow
        icon={target === 'company' ? 'business-outline' : 'person-outline'}
        title={scoutTexts.view[target]}
        onPress={choose(view)}
      />
      <SettingsRow
        icon="flag-outline"
        tone="warning"
        title={reportTexts.titles[target]}
        onPress={choose(() => setSheet('report'))}
      />
      {target === 'company' && seeker && (
        <SettingsRow
          icon="ban-outline"
          tone="danger"
          title={scoutTexts.block}
          onPress={choose(() => setSheet('block'))}
        />
      )}
    </SettingsGroup>
  );
  const sheets = (
    <>
      <ReportSheet visible={sheet === 'report'} target={target} targetId={targetId} onClose={close} />
      <BlockCompanySheet company={sheet === 'block' ? company : null} onClose={close} />
    </>
  );
  return { rows, sheets };
}
