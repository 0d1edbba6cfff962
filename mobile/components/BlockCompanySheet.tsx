import type { CompanySummary } from '@job-scouting/contract/companies';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Callout } from '@/components/ui/Callout';
import { blockTexts } from '@/constants/texts/blocks';
import { useBlockCompanyMutation } from '@/store/api/privacy';
import { showToast } from '@/utils/toast';

interface Props {
  /** Null keeps the sheet closed. */
  company: Pick<CompanySummary, 'id' | 'name'> | null;
  onClose: () => void;
}

export function BlockCompanySheet({ company, onClose }: Props) {
  const [blockCompany, { isLoading }] = useBlockCompanyMutation();
  if (!company) return null;

  const block = async () => {
    if ((await blockCompany(company.id)).error) return;
    showToast('success', blockTexts.done(company.name));
    onClose();
  };
  return (
    <ConfirmSheet
      visible
      title={blockTexts.title(company.name)}
      text={blockTexts.text}
      confirm={{
        label: blockTexts.confirm,
        variant: 'danger',
        busy: isLoading,
        needsConnection: true,
        allowed: 'whileSuspended',
        onPress: block,
      }}
      onClose={onClose}
    >
      <Callout text={blockTexts.lasting} />
    </ConfirmSheet>
  );
}
