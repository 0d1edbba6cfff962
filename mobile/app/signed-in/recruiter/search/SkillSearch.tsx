import { LIMITS } from '@job-scouting/contract/limits';
import { isBlank, matchKey } from '@job-scouting/contract/text';
import { useState } from 'react';
import { PillFace, PillRow } from '@/components/ui/Pills';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { searchTexts } from '@/constants/texts/search';
import { useDebounced } from '@/hooks/useDebounced';
import { useSkillsQuery } from '@/store/api/search';

/** Adds a skill as typed, or one of the suggestions that seekers really list. */
export function SkillSearch({ chosen, onAdd }: { chosen: string[]; onAdd: (skill: string) => void }) {
  const [text, setText] = useState('');
  const typed = useDebounced(text.trim());
  const { currentData } = useSkillsQuery({ q: typed }, { skip: isBlank(typed) });
  const taken = chosen.map(matchKey);
  const isNew = (skill: string) => !isBlank(skill) && !taken.includes(matchKey(skill));
  const suggestions = isBlank(text) ? [] : (currentData?.items.filter(isNew) ?? []);
  const add = (skill: string) => {
    if (isNew(skill)) onAdd(skill.trim());
    setText('');
  };

  return (
    <>
      <SearchField
        label={searchTexts.skill}
        value={text}
        maxLength={LIMITS.skill}
        onChangeText={setText}
        onSubmitEditing={() => add(text)}
      />
      {!isBlank(text) && (
        <PillRow>
          {(suggestions.length > 0 ? suggestions : [text.trim()]).map((skill) => (
            <Touchable key={skill} aria-label={searchTexts.addSkill(skill)} onPress={() => add(skill)}>
              <PillFace label={skill} icon="add" />
            </Touchable>
          ))}
        </PillRow>
      )}
    </>
  );
}
