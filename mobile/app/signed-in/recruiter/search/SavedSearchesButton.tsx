import type { SavedSearch, SearchCriteria } from '@job-scouting/contract/search';
import { useState } from 'react';
import { QueryView } from '@/components/data/QueryView';
import { ConfirmWriteSheet } from '@/components/ui/ConfirmWriteSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { searchTexts as texts } from '@/constants/texts/search';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useDeleteSearchMutation, useSavedSearchesQuery } from '@/store/api/search';
import { findsTheSame } from './filters';
import { SaveSearchForm } from './SaveSearchForm';

interface Props {
  /** The search on screen, if it is worth saving. */
  criteria?: SearchCriteria;
  onOpen: (search: SavedSearch) => void;
}

function SavedSearchesSheet({ criteria, onOpen, onClose }: Props & { onClose: () => void }) {
  const styles = useStyles();
  const query = useSavedSearchesQuery();
  const [deleteSearch] = useDeleteSearchMutation();
  const [deleting, setDeleting] = useState<SavedSearch>();
  const isSaved = criteria && query.data?.items.some((search) => findsTheSame(search.query, criteria));

  function open(search: SavedSearch) {
    onClose();
    onOpen(search);
  }

  if (deleting) {
    return (
      <ConfirmWriteSheet
        texts={{ ...texts.deleting, text: texts.deleting.text(deleting.name) }}
        act={() => deleteSearch(deleting.id)}
        onClose={() => setDeleting(undefined)}
      />
    );
  }
  return (
    <Sheet visible title={texts.savedSearches} onClose={onClose}>
      {criteria && !isSaved ? (
        <SaveSearchForm criteria={criteria} onSaved={onClose} />
      ) : (
        <Text color="secondary">{isSaved ? texts.alreadySaved : texts.nothingToSave}</Text>
      )}
      <QueryView query={query}>
        {({ items }) =>
          items.map((search) => (
            <Row key={search.id} style={styles.row}>
              <Touchable onPress={() => open(search)} style={styles.opener}>
                <Text variant="strong" numberOfLines={2}>
                  {search.name}
                </Text>
                <Text variant="small" color={search.newCount > 0 ? 'action' : 'secondary'}>
                  {texts.newMatches(search.newCount)}
                </Text>
              </Touchable>
              <IconButton
                needsConnection
                icon="trash-outline"
                color="secondary"
                label={texts.deleteSearch(search.name)}
                onPress={() => setDeleting(search)}
              />
            </Row>
          ))
        }
      </QueryView>
    </Sheet>
  );
}

/** Opens a sheet to save the search on screen, or to run or delete a saved one. */
export function SavedSearchesButton(props: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="bookmark-outline"
        fill="subtle"
        label={texts.savedSearches}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SavedSearchesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingRight: SPACE.xs, borderRadius: RADIUS.md, borderWidth: 1, borderColor: colors.border },
  opener: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.sm },
}));
