import { STAGES, type Hiring, type HiringInput } from '@job-scouting/contract/hiring';
import { LIMITS } from '@job-scouting/contract/limits';
import type { Scout } from '@job-scouting/contract/scouts';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Chooser } from '@/components/form/Chooser';
import { Row } from '@/components/ui/Layout';
import { PillFace, PillRow } from '@/components/ui/Pills';
import { Touchable } from '@/components/ui/Touchable';
import { hiringTexts as texts } from '@/constants/texts/hiring';
import { TARGET } from '@/constants/theme';
import { useWriteObstacle } from '@/hooks/useWriteObstacle';
import { useMembersInfiniteQuery } from '@/store/api/colleagues';
import { useSetHiringMutation } from '@/store/api/hiring';
import { HiringTags } from './HiringTags';
import { ownerLabel, STAGE_OPTIONS } from './labels';

function useOwnerOptions() {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useMembersInfiniteQuery({
    limit: LIMITS.largestPage,
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  const members = data?.pages.flatMap(({ items }) => items) ?? [];
  return members
    .filter(({ deletionRequested }) => !deletionRequested)
    .map(({ id, name }) => ({ id, label: ownerLabel(name) }));
}

function StageAndOwner({ id, hiring }: { id: string; hiring: Hiring }) {
  const owners = useOwnerOptions();
  const [setHiring] = useSetHiringMutation();
  const [unsaved, setUnsaved] = useState<HiringInput[]>([]);
  const { stage, ownerId, ownerName } = unsaved.reduce<Hiring>(
    (shown, input) => ({ ...shown, ...input }),
    hiring,
  );

  async function change(input: HiringInput) {
    setUnsaved((all) => [...all, input]);
    await setHiring({ id, ...input });
    setUnsaved((all) => all.filter((other) => other !== input));
  }
  return (
    <>
      <Chooser
        label={texts.stage}
        options={STAGE_OPTIONS}
        value={stage}
        placeholder={texts.stageNote}
        onChange={(chosen) => change({ stage: STAGES.find((each) => each === chosen) ?? stage })}
      >
        <PillFace label={texts.stages[stage]} trailingIcon="chevron-down" />
      </Chooser>
      <Chooser
        label={texts.owner}
        options={owners}
        value={ownerId ?? ''}
        placeholder={texts.noOwner}
        onChange={(chosen) => change({ ownerId: chosen || null })}
      >
        <PillFace
          icon="person-outline"
          label={owners.find((owner) => owner.id === ownerId)?.label ?? ownerLabel(ownerId && ownerName)}
          trailingIcon="chevron-down"
        />
      </Chooser>
    </>
  );
}

/** An accepted scout's stage, owner and notes, which only the company sees. */
export function HiringBar({ scout: { id, seeker }, hiring }: { scout: Scout; hiring: Hiring }) {
  const navigation = useNavigation();
  const readOnly = useWriteObstacle();
  return (
    <PillRow>
      {seeker && (
        <Touchable
          aria-label={texts.notes}
          onPress={() => navigation.navigate('Notes', { publicCode: seeker.publicCode })}
        >
          <PillFace label={texts.notes} />
        </Touchable>
      )}
      {readOnly ? (
        <Row style={{ minHeight: TARGET }}>
          <HiringTags hiring={hiring} />
        </Row>
      ) : (
        <StageAndOwner id={id} hiring={hiring} />
      )}
    </PillRow>
  );
}
