import { useState, type ComponentProps } from 'react';
import { IconButton } from './IconButton';
import { SettingsGroup, SettingsRow } from './SettingsRow';
import { Sheet } from './Sheet';

type Entry = Pick<ComponentProps<typeof SettingsRow>, 'icon' | 'title' | 'tone'> & { onPress: () => void };

interface Props {
  /** What the menu is about. */
  title: string;
  /** What a screen reader calls the button. */
  label: string;
  entries: Entry[];
  /** For a button that lies on a hero. */
  onBrand?: boolean;
}

/** Three dots that open the actions which people seldom need. */
export function MoreMenu({ title, label, entries, onBrand }: Props) {
  const [open, setOpen] = useState(false);
  const choose = (entry: Entry) => {
    setOpen(false);
    entry.onPress();
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={onBrand ? 'onBrand' : 'secondary'}
        fill={onBrand ? 'brandGlass' : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <SettingsGroup>
          {entries.map((entry) => (
            <SettingsRow key={entry.title} {...entry} onPress={() => choose(entry)} />
          ))}
        </SettingsGroup>
      </Sheet>
    </>
  );
}
