import type { CompanyDetail } from '@job-scouting/contract/companies';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { ReportSheet } from '@/components/ReportSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { companyTexts as texts } from '@/constants/texts/companies';

/** A seeker's ways to protect themselves from a company. */
export function CompanyActions({ company }: { company: CompanyDetail }) {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'report' | 'block' | null>(null);
  const close = () => setSheet(null);
  return (
    <>
      <Row wrap>
        {company.blocked ? (
          <Button
            compact
            variant="secondary"
            icon="ban-outline"
            label={texts.manageBlocks}
            onPress={() => navigation.navigate('Blocks')}
          />
        ) : (
          <Button
            compact
            variant="dangerOutline"
            icon="ban-outline"
            label={texts.block}
            onPress={() => setSheet('block')}
          />
        )}
        <Button
          compact
          variant="secondary"
          icon="flag-outline"
          label={texts.report}
          onPress={() => setSheet('report')}
        />
      </Row>
      <ReportSheet visible={sheet === 'report'} target="company" targetId={company.id} onClose={close} />
      <BlockCompanySheet company={sheet === 'block' ? company : null} onClose={close} />
    </>
  );
}
