import type { Disclosure } from '@job-scouting/contract/profiles';
import { useNavigation } from '@react-navigation/native';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { IconText } from '@/components/ui/IconText';
import { privacyTexts as texts } from '@/constants/texts/privacy';
import { useEndConversationMutation } from '@/store/api/scouts';
import { formatDate } from '@/utils/dates';
import { CompanyLine } from './CompanyLine';

function TakeBackButton({ company, scoutId }: { company: string; scoutId: string }) {
  const [endConversation] = useEndConversationMutation();
  return (
    <ConfirmButton
      compact
      variant="secondary"
      allowed="whileSuspended"
      label={texts.takeBack}
      texts={texts.takingBack(company)}
      act={() => endConversation({ id: scoutId, hideName: true })}
    />
  );
}

/** One reveal, from the day that the name was shared to the day that it was withdrawn. */
export function DisclosureCard({
  company,
  revealedAt,
  exportedAt,
  revokedAt,
  revokeReason,
  scoutId,
}: Disclosure) {
  const navigation = useNavigation();
  return (
    <Card
      edge={revokedAt ? undefined : 'action'}
      onPress={() => navigation.navigate('Company', { id: company.id })}
      footer={!revokedAt && scoutId && <TakeBackButton company={company.name} scoutId={scoutId} />}
    >
      <CompanyLine company={company} />
      <IconText icon="lock-open-outline">{texts.revealed(formatDate(revealedAt))}</IconText>
      {exportedAt ? (
        <IconText icon="download-outline">{texts.exported(formatDate(exportedAt))}</IconText>
      ) : null}
      {revokedAt && revokeReason ? (
        <IconText icon="lock-closed-outline">{texts.revoked(formatDate(revokedAt), revokeReason)}</IconText>
      ) : null}
    </Card>
  );
}
