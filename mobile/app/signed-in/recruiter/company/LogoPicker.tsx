import type { CompanyRecord } from '@job-scouting/contract/companies';
import { CompanyLogo } from '@/components/ui/Avatars';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { useUploadLogoMutation } from '@/store/api/ownCompany';
import { uploadPickedImage } from '@/utils/uploadPickedImage';

export function LogoPicker({ company }: { company: CompanyRecord }) {
  const [uploadLogo, { isLoading }] = useUploadLogoMutation();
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
        onPress={() => uploadPickedImage(uploadLogo, texts.logoSaved)}
      />
    </Row>
  );
}
