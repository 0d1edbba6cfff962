import type { CompanyRecord } from '@job-scouting/contract/companies';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';

/** Says that the company cannot scout yet, and asks for whatever the operators still need. */
export function AwaitingVerification({ company }: { company: CompanyRecord }) {
  const navigation = useNavigation();
  const missing = (['website', 'workEmail'] as const).filter((detail) => !company[detail]);
  const advice =
    missing.length > 0
      ? texts.addMissing(missing.map((detail) => texts.details[detail]))
      : texts.nothingMissing;
  return (
    <Callout tone="warning" icon="hourglass" title={texts.waitingTitle} text={`${texts.waiting} ${advice}`}>
      {missing.length > 0 && (
        <Button
          compact
          variant="secondary"
          label={texts.addDetails}
          onPress={() => navigation.navigate('CompanyEditor')}
        />
      )}
    </Callout>
  );
}
