import { PillFace } from '@/components/ui/Pills';
import { commonTexts } from '@/constants/texts/common';
import { Chooser, type Option } from './Chooser';

interface Props {
  label: string;
  options: readonly Option[];
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

/** A filter pill that opens a picker, and turns green with the choice. */
export function FilterSelect({ label, options, value = '', onChange }: Props) {
  const chosen = options.find(({ id }) => id === value);
  return (
    <Chooser
      label={label}
      options={options}
      value={value}
      placeholder={commonTexts.any}
      onChange={(id) => onChange(id || undefined)}
    >
      <PillFace label={chosen?.label ?? label} active={!!chosen} trailingIcon="chevron-down" />
    </Chooser>
  );
}
