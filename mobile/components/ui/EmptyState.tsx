import { ActivityIndicator, StyleSheet, View } from 'react-native';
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

export function EmptyState({ icon, title, text, action }: EmptyStateProps) {
  return (
    <View style={styles.middle}>
      <Icon name={icon} size={64} color="outline" />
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
  action: { marginTop: SPACE.md, paddingHorizontal: SPACE.xxl },
});
