import type { CompanySummary } from '@job-scouting/contract/companies';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { Callout } from '@/components/ui/Callout';
import { blockTexts } from '@/constants/texts/blocks';
import { useBlockCompanyMutation } from '@/store/api/privacy';

interface Props {
  /** Null keeps the sheet closed. */
  company: Pick<CompanySummary, 'id' | 'name'> | null;
  onClose: () => void;
}

export function BlockCompanySheet({ company, onClose }: Props) {
  const [blockCompany] = useBlockCompanyMutation();
  if (!company) return null;
  return (
    <ConfirmWriteSheet
      texts={blockTexts.blocking(company.name)}
      act={() => blockCompany(company.id)}
      allowed="whileSuspended"
      onClose={onClose}
    >
      <Callout text={blockTexts.lasting} />
    </ConfirmWriteSheet>
  );
}
