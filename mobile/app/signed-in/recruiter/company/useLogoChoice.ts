import { useEffect, useState } from 'react';
import { useRemoveLogoMutation, useUploadLogoMutation } from '@/store/api/ownCompany';
import { discardFile } from '@/utils/discardFile';

/** A change of logo that waits for Save, like the fields: a picked file's address, or null to remove the logo. */
export function useLogoChoice() {
  const [choice, choose] = useState<string | null>();
  const [uploadLogo] = useUploadLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();
  useEffect(() => (choice ? () => discardFile(choice) : undefined), [choice]);

  async function save() {
    if (choice === undefined) return;
    await (choice ? uploadLogo(choice) : removeLogo()).unwrap();
    choose(undefined);
  }
  return { choice, choose, save };
}
