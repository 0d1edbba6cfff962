import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { RADIUS, SPACE, TARGET, TYPE } from '@/constants/theme';
import { makeStyles, useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends TextInputProps {
  /** Both the placeholder and the spoken name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={commonTexts.clearSearch}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
    paddingRight: 2,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 2,
    marginRight: SPACE.sm,
    fontSize: TYPE.body.fontSize,
    color: colors.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
