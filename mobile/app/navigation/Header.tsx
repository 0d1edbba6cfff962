import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banners } from '@/components/data/Banners';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { commonTexts } from '@/constants/texts/common';
import { SPACE, TARGET } from '@/constants/theme';
import { useNarrow } from '@/hooks/useNarrow';
import { makeStyles } from '@/hooks/useTheme';

interface Props {
  title: string | undefined;
  onBack?: () => void;
  right?: ReactNode;
}

/** The navy band alone, which runs on across the panes of a wide window. */
export function HeaderBar({ children }: { children?: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={[useStyles().bar, { paddingTop, minHeight: paddingTop + TARGET + SPACE.sm }]}>
      {children}
    </View>
  );
}

export function Header({ title, onBack, right }: Props) {
  const styles = useStyles();
  const narrow = useNarrow();
  const focused = useIsFocused();
  return (
    <View>
      <HeaderBar>
        <View style={styles.side}>
          {onBack && (
            <IconButton icon="arrow-back" color="onBrand" label={commonTexts.back} onPress={onBack} />
          )}
        </View>
        <Text
          variant={narrow ? 'title' : 'section'}
          color="onBrand"
          role="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.side}>{right}</View>
      </HeaderBar>
      {focused && <Banners />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    backgroundColor: colors.header,
  },
  side: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  title: { flex: 1, lineHeight: TARGET / 2 },
}));
