import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A logo or photo, left of the title. */
  leading?: ReactNode;
  /** Text here takes the colour `onBrand`. */
  children?: ReactNode;
}

export function Hero({ title, subtitle, leading, children }: Props) {
  return (
    <LinearGradient
      colors={useTheme().hero}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={styles.hero}
    >
      <Row gap="lg">
        {leading}
        <Column gap="xs" grow>
          <Text variant="section" color="onBrand" role="heading">
            {title}
          </Text>
          {subtitle ? <Text color="onBrandMuted">{subtitle}</Text> : null}
        </Column>
      </Row>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ hero: { padding: SPACE.xl, gap: SPACE.md, borderRadius: RADIUS.lg } });
