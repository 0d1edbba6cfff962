import { LIMITS } from '@job-scouting/contract/limits';
import { savedSearchInput, type SearchCriteria } from '@job-scouting/contract/search';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { searchTexts as texts } from '@/constants/texts/search';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSaveSearchMutation } from '@/store/api/search';
import { useChosenFilters } from './filters';

const naming = savedSearchInput.pick({ name: true });

export function SaveSearchForm({ criteria, onSaved }: { criteria: SearchCriteria; onSaved: () => void }) {
  const words = [criteria.q, ...useChosenFilters(criteria).map(({ label }) => label)]
    .filter(Boolean)
    .join(' · ');
  const form = useSchemaForm(
    naming,
    { name: [...words].slice(0, LIMITS.name).join('') },
    { draft: `search:${words}` },
  );
  const [saveSearch] = useSaveSearchMutation();
  const save = form.submit(({ name }, clientId) => saveSearch({ name, query: criteria, clientId }).unwrap(), {
    toast: texts.saved,
    leave: onSaved,
  });
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={texts.searchName}
        hint={texts.saveHint}
        onSubmitEditing={save}
      />
      <Button icon="bookmark" label={texts.save} busy={form.saving} needsConnection onPress={save} />
    </>
  );
}
