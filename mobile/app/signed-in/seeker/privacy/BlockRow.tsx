import type { Company } from '@job-scouting/contract/companies';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { blockTexts } from '@/constants/texts/blocks';
import { privacyTexts } from '@/constants/texts/privacy';
import { useUnblockCompanyMutation } from '@/store/api/privacy';
import { showToast } from '@/utils/toast';
import { CompanyLine } from './CompanyLine';

export function BlockRow({ company, blocked }: { company: Company; blocked: boolean }) {
  const [asking, setAsking] = useState<'block' | 'unblock' | null>(null);
  const [unblockCompany, { isLoading }] = useUnblockCompanyMutation();
  const close = () => setAsking(null);

  async function unblock() {
    if ((await unblockCompany(company.id)).error) return;
    showToast('success', privacyTexts.unblocked(company.name));
    close();
  }

  return (
    <Card>
      <CompanyLine company={company}>
        {blocked ? (
          <Button
            compact
            variant="secondary"
            label={privacyTexts.unblock}
            aria-label={privacyTexts.unblockOf(company.name)}
            onPress={() => setAsking('unblock')}
          />
        ) : (
          <Button
            compact
            variant="dangerOutline"
            label={blockTexts.confirm}
            aria-label={privacyTexts.block(company.name)}
            onPress={() => setAsking('block')}
          />
        )}
      </CompanyLine>
      <CompanyFacts company={company} />
      <BlockCompanySheet company={asking === 'block' ? company : null} onClose={close} />
      <ConfirmSheet
        visible={asking === 'unblock'}
        title={privacyTexts.unblockTitle(company.name)}
        text={privacyTexts.unblockText}
        confirm={{ label: privacyTexts.unblock, busy: isLoading, needsConnection: true, onPress: unblock }}
        onClose={close}
      />
    </Card>
  );
}
