import { matchKey } from '@job-scouting/contract/text';
import { Button } from '@/components/ui/Button';
import { searchTexts } from '@/constants/texts/search';
import { useCatalog } from '@/hooks/useCatalog';
import type { FilterProps } from './filters';

const wordsOf = (text: string) => text.split(/[\s,、]+/).filter(Boolean);

/** The keywords less the name, if they hold it as whole words. */
function without(name: string, keywords: string): string | undefined {
  const words = wordsOf(keywords);
  const { length } = wordsOf(name);
  const start = words.findIndex(
    (_, at) => matchKey(words.slice(at, at + length).join(' ')) === matchKey(name),
  );
  return start < 0 ? undefined : [...words.slice(0, start), ...words.slice(start + length)].join(' ');
}

/** Keywords do not search areas, so one that names an area is offered as that filter. */
export function AreaSuggestion({ criteria, onChange }: FilterProps) {
  const { areas } = useCatalog();
  for (const { id, label } of areas) {
    const q = without(label, criteria.q);
    if (q === undefined) continue;
    return (
      <Button
        compact
        variant="link"
        icon="location-outline"
        label={searchTexts.asArea(label)}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={() => onChange({ ...criteria, q, area: [...new Set([...criteria.area, id])] })}
      />
    );
  }
  return null;
}
