import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface CardProps {
  children: ReactNode;
  /** Makes the content one button. Other buttons go in `corner` or `footer`, since buttons cannot nest. */
  onPress?: () => void;
  /** What a screen reader says in place of the content. */
  label?: string;
  /** A control at the top right, such as a heart. The content leaves room for it itself. */
  corner?: ReactNode;
  footer?: ReactNode;
  /** A coloured left edge. */
  edge?: 'action' | 'heading';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, onPress, label, corner, footer, edge, style, testID }: CardProps) {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, edge && styles[edge], style]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
}

/** The green words that say where a pressable card leads. */
export function CardLink({ label }: { label: string }) {
  return (
    <Row gap="xs">
      <Text variant="label" color="action">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="action" />
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: colors.shadow,
  },
  content: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS.lg },
  pressed: { backgroundColor: colors.subtle },
  footer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.sm },
  corner: { position: 'absolute', top: SPACE.md, right: SPACE.md },
  action: { borderLeftWidth: 4, borderLeftColor: colors.action },
  heading: { borderLeftWidth: 4, borderLeftColor: colors.heading },
}));
