import { withoutRepeats } from '@job-scouting/contract/text';
import { useController } from 'react-hook-form';
import { Field, messageOf } from '@/components/form/Field';
import { SkillInput } from '@/components/seekers/SkillInput';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { profileTexts } from '@/constants/texts/profile';
import { useField } from '@/hooks/useField';
import type { ProfileControl } from './profileForm';

export function SkillsField({ control }: { control: ProfileControl }) {
  const {
    field: { ref, ...tags },
    fieldState,
  } = useField({ control, name: 'skills', label: profileTexts.skills });
  const { field: typed } = useController({ control, name: 'newSkill', rules: { deps: 'skills' } });

  function setTags(skills: string[]) {
    tags.onChange(skills);
    tags.onBlur();
  }

  function add(skills: string[]) {
    typed.onChange('');
    setTags(withoutRepeats([...tags.value, ...skills]));
  }

  return (
    <Field label={profileTexts.skills} hint={profileTexts.skillsHint} error={messageOf(fieldState.error)}>
      <SkillInput
        ref={ref}
        label={profileTexts.skills}
        invalid={fieldState.invalid}
        text={typed.value}
        onChangeText={typed.onChange}
        chosen={tags.value}
        onAdd={add}
      />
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
