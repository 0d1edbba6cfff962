import type { Block } from '@job-scouting/contract/profiles';
import type { HiddenFrom } from '@job-scouting/contract/privacy';
import { FormSection } from '@/components/form/Field';
import { IconDisc } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { CompanyLine, PictureLine } from './CompanyLine';

export function HiddenCompanies({ companies, everyUnverified, blocks }: HiddenFrom & { blocks: Block[] }) {
  const onlyBlocked = blocks.filter(
    (block) => !companies.some(({ company }) => company.id === block.company.id),
  );
  return (
    <FormSection title={texts.hiddenFrom}>
      {companies.map(({ company, because }) => (
        <CompanyLine key={company.id} company={company} note={texts.reasons[because]} />
      ))}
      {onlyBlocked.map(({ company }) => (
        <CompanyLine key={company.id} company={company} note={texts.blocked} />
      ))}
      {everyUnverified ? (
        <PictureLine
          picture={<IconDisc square name="shield-checkmark-outline" tone="success" />}
          title={texts.everyUnverified}
          note={texts.everyUnverifiedLine}
        />
      ) : (
        <Text variant="small">{texts.hiddenFromNobody}</Text>
      )}
    </FormSection>
  );
}
