import type { CompanyRecord } from '@job-scouting/contract/companies';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { useUploadLogoMutation } from '@/store/api/ownCompany';
import { pickImage } from '@/utils/pickImage';
import { showToast } from '@/utils/toast';

export function LogoPicker({ company }: { company: CompanyRecord }) {
  const [uploadLogo, { isLoading }] = useUploadLogoMutation();
  const choose = async () => {
    const uri = await pickImage();
    if (uri && !(await uploadLogo(uri)).error) showToast('success', texts.logoSaved);
  };
  return (
    <Row wrap gap="lg">
      <CompanyLogo company={company} size={64} />
      <Button
        compact
        needsConnection
        variant="secondary"
        icon="image-outline"
        label={texts.chooseLogo}
        busy={isLoading}
        onPress={choose}
      />
    </Row>
  );
}
