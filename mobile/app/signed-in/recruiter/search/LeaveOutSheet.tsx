import type { Exclusion } from '@job-scouting/contract/search';
import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { SettingsGroup, SettingsRow } from '@/components/ui/SettingsRow';
import { Sheet } from '@/components/ui/Sheet';
import { commonTexts } from '@/constants/texts/common';
import { searchTexts as texts } from '@/constants/texts/search';
import type { FilterProps } from './filters';

const MARKS: [Exclusion, IconName][] = [
  ['scouted', 'paper-plane'],
  ['favorited', 'heart'],
  ['seen', 'eye'],
];

export function LeaveOutSheet({ criteria, count, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const navigation = useNavigation();
  const { exclude } = criteria;
  const toggle = (mark: Exclusion) =>
    onChange({
      ...criteria,
      exclude: exclude.includes(mark) ? exclude.filter((other) => other !== mark) : [...exclude, mark],
    });
  const doneLabel = count?.people ? texts.show(count.people, count.capped) : commonTexts.done;
  return (
    <Sheet
      visible
      title={texts.leaveOut}
      onClose={onClose}
      footer={<Button label={doneLabel} onPress={onClose} />}
    >
      <SettingsGroup note={texts.leaveOutNote}>
        {MARKS.map(([mark, icon]) => (
          <SettingsRow
            key={mark}
            icon={icon}
            title={texts.exclusions[mark].label}
            checked={exclude.includes(mark)}
            onPress={() => toggle(mark)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon="close"
          tone="neutral"
          title={texts.passed}
          subtitle={texts.passedNote}
          onPress={() => navigation.navigate('Passes')}
        />
      </SettingsGroup>
    </Sheet>
  );
}
