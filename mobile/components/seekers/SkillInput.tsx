import { LIMITS } from '@job-scouting/contract/limits';
import { splitSkills } from '@job-scouting/contract/skill-list';
import { isBlank, matchKey } from '@job-scouting/contract/text';
import { Input, type InputProps } from '@/components/form/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { PillFace } from '@/components/ui/Pills';
import { Touchable } from '@/components/ui/Touchable';
import { seekerTexts } from '@/constants/texts/seekers';
import { useDebounced } from '@/hooks/useDebounced';
import { useSkillsQuery } from '@/store/api/search';

const SUGGESTIONS_SHOWN = 6;
/** More than a key adds, even one for an emoji. */
const SHORTEST_PASTE = 3;

interface Props extends Pick<InputProps, 'ref' | 'invalid' | 'autoFocus'> {
  label: string;
  /** Typed, and not yet a skill. */
  text: string;
  onChangeText: (text: string) => void;
  chosen: string[];
  /** It also clears the text, unless it refuses the skills. */
  onAdd: (skills: string[]) => void;
}

/** Takes skills one by one, from the suggestions, or as a pasted list. */
export function SkillInput({ label, text, onChangeText, chosen, onAdd, ...input }: Props) {
  const typed = useDebounced(text.trim());
  const { currentData } = useSkillsQuery(
    { q: typed },
    { skip: isBlank(typed) || typed.length > LIMITS.skill },
  );
  const taken = chosen.map(matchKey);
  const offered = isBlank(text)
    ? []
    : (currentData?.items.filter((skill) => !taken.includes(matchKey(skill))) ?? []);
  const addTyped = () => onAdd(splitSkills(text));

  function change(next: string) {
    // A browser gives Enter as a line break, wherever the caret is.
    if (next.replace('\n', '') === text) return addTyped();
    onChangeText(next);
    const skills = splitSkills(next);
    if (next.length - text.length >= SHORTEST_PASTE && (skills.length > 1 || next.includes('\n')))
      onAdd(skills);
  }

  return (
    <>
      <Row>
        <Input
          {...input}
          // A box of one line would join the lines of a pasted list.
          multiline
          numberOfLines={1}
          aria-label={label}
          placeholder={seekerTexts.skillPlaceholder}
          value={text}
          onChangeText={change}
          onSubmitEditing={addTyped}
          submitBehavior="submit"
          autoCorrect={false}
          style={{ flex: 1, minWidth: 0, minHeight: 48, paddingVertical: 13 }}
        />
        <IconButton icon="add" fill="subtle" label={seekerTexts.addTypedSkill} onPress={addTyped} />
      </Row>
      {offered.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {offered.slice(0, SUGGESTIONS_SHOWN).map((skill) => (
            <Touchable
              key={skill}
              aria-label={seekerTexts.addSkill(skill)}
              onPress={() => onAdd([skill])}
              style={{ maxWidth: '100%' }}
            >
              <PillFace label={skill} icon="add" />
            </Touchable>
          ))}
        </Row>
      )}
    </>
  );
}
