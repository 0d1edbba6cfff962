import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { commonTexts } from '@/constants/texts/common';
import { TARGET } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';

export interface Option {
  id: string;
  label: string;
}

interface Props {
  label: string;
  options: readonly Option[];
  /** "" stands for the placeholder. */
  value: string;
  placeholder: string;
  onChange: (id: string) => void;
  /** What the closed control looks like. */
  children: ReactNode;
}

function itemsOf({ options, placeholder }: Props) {
  return [{ id: '', label: placeholder }, ...options].map(({ id, label }) => (
    <Picker.Item key={id} value={id} label={label} />
  ));
}

/** Android and browsers open their own menu from a picker that lies unseen over the face. */
function MenuChooser(props: Props) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.frame, focused && styles.focused]}>
      <View aria-hidden>{props.children}</View>
      <View style={styles.unseen}>
        <Picker
          accessibilityLabel={props.label}
          prompt={props.label}
          selectedValue={props.value}
          onValueChange={(id) => props.onChange(id)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.picker}
        >
          {itemsOf(props)}
        </Picker>
      </View>
    </View>
  );
}

/** iOS draws a wheel, which belongs in a sheet. */
function WheelChooser(props: Props) {
  const { body } = useTheme();
  const [turnedTo, setTurnedTo] = useState<string | null>(null);
  const chosen = props.options.find(({ id }) => id === props.value);
  const done = () => {
    props.onChange(turnedTo ?? '');
    setTurnedTo(null);
  };
  return (
    <>
      <Touchable
        aria-label={props.label}
        aria-valuetext={chosen?.label}
        onPress={() => setTurnedTo(props.value)}
      >
        {props.children}
      </Touchable>
      <Sheet
        visible={turnedTo !== null}
        title={props.label}
        onClose={() => setTurnedTo(null)}
        footer={<Button label={commonTexts.done} onPress={done} />}
      >
        <Picker
          testID="wheel"
          selectedValue={turnedTo ?? ''}
          onValueChange={setTurnedTo}
          itemStyle={{ color: body }}
        >
          {itemsOf(props)}
        </Picker>
      </Sheet>
    </>
  );
}

/** The platform's picker, behind a face of our own. */
export const Chooser = Platform.OS === 'ios' ? WheelChooser : MenuChooser;

const useStyles = makeStyles((colors) => ({
  frame: { minHeight: TARGET, justifyContent: 'center', borderRadius: 8 },
  focused: { boxShadow: `0 0 0 2px ${colors.action}` },
  // At zero, Android's screen reader would skip it.
  unseen: { ...StyleSheet.absoluteFill, opacity: Platform.OS === 'web' ? 0 : 0.011, overflow: 'hidden' },
  picker: { width: '100%', height: '100%' },
}));
