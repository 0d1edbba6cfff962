import type { CompanyRecord } from '@job-scouting/contract/companies';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ownCompanyTexts as texts } from '@/constants/texts/ownCompany';
import { useUser } from '@/hooks/useUser';
import { DeletionStatus } from '../../settings/Deletion';
import { AwaitingVerification } from '../company/AwaitingVerification';

/** What keeps the recruiter from scouting, if anything does, and what they can do about it. */
export function CompanyStanding({ company }: { company: CompanyRecord }) {
  const navigation = useNavigation();
  const user = useUser();
  if (user?.deletionRequestedAt) return <DeletionStatus requestedAt={user.deletionRequestedAt} />;
  if (user?.suspended) {
    return (
      <Callout tone="danger" icon="ban" title={texts.suspendedTitle} text={texts.suspended}>
        <Button
          compact
          variant="secondary"
          label={texts.readWhy}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' })}
        />
      </Callout>
    );
  }
  return company.verified ? null : <AwaitingVerification company={company} />;
}
