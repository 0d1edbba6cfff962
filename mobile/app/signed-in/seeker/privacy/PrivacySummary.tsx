import { distinctNames } from '@job-scouting/contract/company-names';
import type { Profile } from '@job-scouting/contract/profiles';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Layout';
import { privacyTexts } from '@/constants/texts/privacy';
import { useHiddenFromQuery, useProfileCheckQuery } from '@/store/api/hiding';
import { useBlocksInfiniteQuery } from '@/store/api/privacy';

const texts = privacyTexts.summary;

export type SummaryProfile = Pick<
  Profile,
  'schoolOrEmployer' | 'hideFromEmployer' | 'photoUrl' | 'photoAfterAccept'
>;

interface Props {
  /** As it is about to be saved. */
  profile: SummaryProfile;
  workplace: string;
}

function useHiddenFrom({ profile: { schoolOrEmployer, hideFromEmployer }, workplace }: Props): string[] {
  const { names = [], companies = [] } = useHiddenFromQuery().data ?? {};
  const { employers = [] } =
    useProfileCheckQuery({ schoolOrEmployer }, { skip: !hideFromEmployer }).data ?? {};
  const blocks = useBlocksInfiniteQuery().data?.pages[0]?.items ?? [];
  const others = [...companies.filter(({ because }) => because !== 'employer'), ...blocks];
  const named = [...employers, ...names, ...others.map(({ company }) => company)].map(({ name }) => name);
  const all = distinctNames([workplace, ...named].filter(Boolean));
  return all.length > 0 ? [...all, privacyTexts.everyUnverified] : [];
}

export function PrivacySummary(props: Props) {
  const hiddenFrom = useHiddenFrom(props);
  const { photoUrl, photoAfterAccept } = props.profile;
  return (
    <Column>
      <Callout
        tone={hiddenFrom.length > 0 ? 'success' : 'neutral'}
        icon="eye-off"
        title={texts.hidden}
        text={hiddenFrom.join('\n') || texts.nobody}
      />
      <Callout
        tone="neutral"
        icon="eye"
        title={texts.seen}
        text={texts.seenLine(!!photoUrl && !photoAfterAccept)}
      />
      <Callout title={texts.withheld} text={texts.withheldLine(!!photoUrl && photoAfterAccept)} />
    </Column>
  );
}
