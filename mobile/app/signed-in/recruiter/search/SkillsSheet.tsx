import { seekerQuery } from '@job-scouting/contract/search';
import { isBlank, matchKey, withoutRepeats } from '@job-scouting/contract/text';
import { splitSkills } from '@job-scouting/contract/skill-list';
import { useState } from 'react';
import { Field } from '@/components/form/Field';
import { SkillInput } from '@/components/seekers/SkillInput';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Chip } from '@/components/ui/Pills';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { searchTexts as texts } from '@/constants/texts/search';
import { SKILL_KINDS, useChosenFilters, type FilterProps, type SkillKind } from './filters';

const TABS = SKILL_KINDS.map((id) => ({ id, label: texts.skillKinds[id].label }));

/** Chooses the skills that a card must have, may have or must not have. */
export function SkillsSheet({ criteria, count, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const [kind, setKind] = useState<SkillKind>('skill');
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const chips = useChosenFilters(criteria).filter((filter) => filter.kind in texts.skillKinds);

  /** A skill is of one kind only, so adding it again moves it. */
  function add(skills: string[]): boolean {
    const added = skills.map(matchKey);
    const next = { ...criteria };
    for (const other of SKILL_KINDS)
      next[other] = criteria[other].filter((skill) => !added.includes(matchKey(skill)));
    next[kind] = withoutRepeats([...next[kind], ...skills]);
    const { error } = seekerQuery.safeParse(next);
    setProblem(error?.issues[0]?.message);
    if (error) return false;
    setText('');
    onChange(next);
    return true;
  }

  const doneLabel =
    count?.people && isBlank(text) ? texts.show(count.people, count.capped) : commonTexts.done;
  return (
    <Sheet
      visible
      title={texts.skills}
      onClose={onClose}
      footer={<Button label={doneLabel} onPress={() => add(splitSkills(text)) && onClose()} />}
    >
      <SegmentedTabs tabs={TABS} value={kind} onChange={setKind} />
      <Text variant="small">{texts.skillKinds[kind].hint}</Text>
      <Field label={texts.skill} error={problem}>
        <SkillInput
          autoFocus
          label={texts.skill}
          invalid={!!problem}
          text={text}
          onChangeText={setText}
          chosen={criteria[kind]}
          onAdd={add}
        />
      </Field>
      <Row wrap style={{ rowGap: 0 }}>
        {chips.map(({ key, label, without }) => (
          <Chip key={key} label={label} onRemove={() => onChange(without)} />
        ))}
      </Row>
    </Sheet>
  );
}
