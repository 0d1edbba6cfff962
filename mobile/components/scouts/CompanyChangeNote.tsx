import { isOpen } from '@job-scouting/contract/scout-states';
import type { Scout } from '@job-scouting/contract/scouts';
import { StatusPill } from '@/components/ui/Badges';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { scoutTexts } from '@/constants/texts/scouts';
import { SPACE } from '@/constants/theme';
import { useScoutStatus } from '@/hooks/useScoutStatus';

/** Only a verified company can send a scout, so one that is unverified now has lost that. */
const lostVerification = ({ company }: Scout) => !company.verified && !company.gone;

function formerName({ company, formerNames }: Scout): string | undefined {
  return formerNames.find(({ name }) => name !== company.name)?.name;
}

/** Tells the seeker that the company is not as it was when it sent the scout. */
export function CompanyChangeNote({ scout }: { scout: Scout }) {
  const open = isOpen(useScoutStatus(scout));
  const former = formerName(scout);
  const renamed = former && scoutTexts.formerly(former);
  if (!lostVerification(scout)) return renamed ? <Callout icon="swap-horizontal" text={renamed} /> : null;
  const advice = open ? scoutTexts.unverified : scoutTexts.noLongerVerified;
  return (
    <Callout
      tone="warning"
      icon="alert-circle"
      title={scoutTexts.unverifiedTitle}
      text={renamed ? `${renamed} ${advice}` : advice}
    />
  );
}

/** The same in two lines at most, to stay above a chat. */
export function CompanyChangeLine({ scout }: { scout: Scout }) {
  const former = formerName(scout);
  if (!former && !lostVerification(scout)) return null;
  return (
    <Row wrap style={{ paddingBottom: SPACE.sm }}>
      {lostVerification(scout) && (
        <StatusPill label={scoutTexts.unverifiedTitle} icon="alert-circle" tone="warning" />
      )}
      {former ? (
        <Text variant="small" color="body" numberOfLines={1}>
          {scoutTexts.formerly(former)}
        </Text>
      ) : null}
    </Row>
  );
}
