import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { OpenedRowContext } from '@/components/data/ListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigationTexts } from '@/constants/texts/navigation';
import { WIDE } from '@/constants/theme';
import { BesideContext } from '@/hooks/useInView';
import { makeStyles } from '@/hooks/useTheme';
import { useWide } from '@/hooks/useWide';
import { Header, HeaderBar } from '../navigation/Header';
import { homeListOf, LIST_TABS } from '../navigation/listTabs';
import { PanesContext } from '../navigation/PaneNavigator';
import type { TabParams } from '../navigation/routes';
import { ScreenBoundary } from '../navigation/ScreenBoundary';
import { subjectOf } from '../navigation/subject';

interface Props {
  name: keyof TabParams;
  headerRight: ReactNode;
  children: ReactNode;
}

/** A tab under its header. In a wide window, a list leaves room beside it for what it opens. */
export function TabFrame({ name, headerRight, children }: Props) {
  const styles = useStyles();
  const { opened, setListBeside } = useContext(PanesContext);
  const isCurrent = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  const placeholder = useWide() && (!opened || homeListOf(opened.name)) ? LIST_TABS[name] : undefined;
  const beside = isCurrent && !!placeholder;
  useLayoutEffect(() => {
    if (isCurrent) setListBeside?.(beside);
  }, [beside, isCurrent, setListBeside]);

  // The keyboard and a screen reader would otherwise reach the controls of a tab that lies behind.
  const hidden = !useIsFocused() && !beside && (Platform.OS === 'web' || !!opened);
  return (
    <View style={[styles.frame, hidden && styles.hidden]}>
      <View style={placeholder ? styles.list : styles.fill}>
        <Header title={navigationTexts.titles[name]} right={headerRight} />
        <View style={[styles.fill, placeholder && styles.divided]}>
          <BesideContext value={beside}>
            <OpenedRowContext value={subjectOf(opened)}>
              <ScreenBoundary>{children}</ScreenBoundary>
            </OpenedRowContext>
          </BesideContext>
        </View>
      </View>
      {placeholder && !opened && (
        <View style={styles.fill}>
          <HeaderBar />
          <EmptyState {...placeholder} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  list: { width: WIDE.list },
  divided: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
}));
