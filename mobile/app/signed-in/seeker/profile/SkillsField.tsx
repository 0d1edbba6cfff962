import { useController } from 'react-hook-form';
import { Field, messageOf } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { profileTexts } from '@/constants/texts/profile';
import { allSkills, type ProfileControl } from './profileForm';

export function SkillsField({ control }: { control: ProfileControl }) {
  const {
    field: { ref, ...tags },
    fieldState,
  } = useController({ control, name: 'skills' });
  const { field: typed } = useController({ control, name: 'newSkill', rules: { deps: 'skills' } });

  function setTags(skills: string[]) {
    tags.onChange(skills);
    tags.onBlur();
  }

  function add() {
    const skills = allSkills({ skills: tags.value, newSkill: typed.value });
    typed.onChange('');
    setTags(skills);
  }

  return (
    <Field label={profileTexts.skills} hint={profileTexts.skillsHint} error={messageOf(fieldState.error)}>
      <Row>
        <Input
          ref={ref}
          aria-label={profileTexts.skills}
          value={typed.value}
          invalid={fieldState.invalid}
          onChangeText={typed.onChange}
          onSubmitEditing={add}
          submitBehavior="submit"
          blurOnSubmit={false}
          autoCorrect={false}
          style={{ flex: 1, minWidth: 0 }}
        />
        <IconButton icon="add" fill="subtle" label={profileTexts.addSkill} onPress={add} />
      </Row>
      {tags.value.length > 0 && (
        <Row wrap style={{ rowGap: 0 }}>
          {tags.value.map((skill) => (
            <Chip
              key={skill}
              label={skill}
              onRemove={() => setTags(tags.value.filter((other) => other !== skill))}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
