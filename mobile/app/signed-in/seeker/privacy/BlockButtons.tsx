import type { Company } from '@job-scouting/contract/companies';
import { useState } from 'react';
import { BlockCompanySheet } from '@/components/BlockCompanySheet';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { blockTexts } from '@/constants/texts/blocks';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useUnblockCompanyMutation } from '@/store/api/privacy';

export function BlockButton({ company }: { company: Company }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        compact
        variant="dangerOutline"
        label={blockTexts.block}
        aria-label={texts.block(company.name)}
        needsConnection
        allowed="whileSuspended"
        onPress={() => setAsking(true)}
      />
      <BlockCompanySheet company={asking ? company : null} onClose={() => setAsking(false)} />
    </>
  );
}

export function UnblockButton({ company: { id, name } }: { company: Company }) {
  const [unblockCompany] = useUnblockCompanyMutation();
  return (
    <ConfirmButton
      compact
      variant="secondary"
      label={texts.unblock}
      aria-label={texts.unblockOf(name)}
      texts={texts.unblocking(name)}
      act={() => unblockCompany(id)}
    />
  );
}
