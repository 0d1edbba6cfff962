import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  action?: ButtonProps;
}

/** Below this height, a large icon would push the button under the tabs. */
const ROOMY_HEIGHT = 640;

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <View style={[styles.middle, !roomy && styles.tight]}>
      <Icon name={icon} size={roomy ? 64 : 36} color="outline" />
      <Text variant="section" role="heading" centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function Loading() {
  return (
    <View style={styles.middle}>
      <ActivityIndicator aria-label={commonTexts.loading} size="large" color={useTheme().action} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.xxl },
  tight: { gap: SPACE.xs, paddingVertical: 0 },
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
