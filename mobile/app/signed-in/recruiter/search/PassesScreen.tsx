import type { Pass } from '@job-scouting/contract/search';
import { PagedList } from '@/components/data/PagedList';
import { byPublicCode, SeekerRow } from '@/components/seekers/SeekerRow';
import { Callout } from '@/components/ui/Callout';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { searchTexts as texts } from '@/constants/texts/search';
import { useEditedRows } from '@/hooks/useEditedRows';
import { usePassesInfiniteQuery } from '@/store/api/search';
import { formatDate } from '@/utils/dates';
import { PassButton } from './PassButton';
import { PassListener } from './passing';

const renderPass = ({ createdAt, ...row }: Pass) => (
  <SeekerRow
    {...row}
    footer={
      <Row spread wrap>
        <Text variant="caption">
          {row.passed ? texts.passedSince(formatDate(createdAt)) : texts.backInSearch}
        </Text>
        <PassButton {...row} />
      </Row>
    }
  />
);

/** The people that the company has passed on. One who is brought back stays listed until the screen is left. */
export default function PassesScreen() {
  const listed = usePassesInfiniteQuery();
  const { query, edit } = useEditedRows<Pass, typeof listed>(listed, byPublicCode);
  return (
    <PassListener value={edit}>
      <PagedList
        query={query}
        renderItem={renderPass}
        keyOf={byPublicCode}
        empty={{ icon: 'close-circle-outline', ...texts.nonePassed }}
        header={<Callout text={texts.passedNote} />}
      />
    </PassListener>
  );
}
