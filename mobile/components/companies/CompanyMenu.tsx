import type { CompanySummary } from '@job-scouting/contract/companies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { ReportSheet } from '@/components/ReportSheet';
import { MoreMenu } from '@/components/ui/MoreMenu';
import { companyTexts as texts } from '@/constants/texts/companies';

interface Props {
  company: CompanySummary & { blocked?: boolean };
  onBrand?: boolean;
}

/** A seeker's ways to protect themselves from a company. */
export function CompanyMenu({ company, onBrand }: Props) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'report' | 'block' | null>(null);
  const close = () => setSheet(null);
  return (
    <>
      <MoreMenu
        title={company.name}
        label={texts.more(company.name)}
        onBrand={onBrand}
        entries={[
          { icon: 'flag-outline', title: texts.report, tone: 'warning', onPress: () => setSheet('report') },
          company.blocked
            ? { icon: 'ban-outline', title: texts.manageBlocks, onPress: () => navigation.navigate('Blocks') }
            : { icon: 'ban-outline', title: texts.block, tone: 'danger', onPress: () => setSheet('block') },
        ]}
      />
      <ReportSheet visible={sheet === 'report'} target="company" targetId={company.id} onClose={close} />
      <BlockCompanySheet company={sheet === 'block' ? company : null} onClose={close} />
    </>
  );
}
