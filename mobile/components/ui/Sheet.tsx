import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonTexts } from '@/constants/texts/common';
import { CONTENT_WIDTH, SPACE, TARGET, TYPE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';
import { useWide } from '@/hooks/useWide';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { Row } from './Layout';
import { SheetGrip } from './SheetGrip';
import { pauseTaps, TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useSheetTurn } from './useSheetTurn';

/** Two buttons, which a focused input stays above. */
const FOOTER_ROOM = 160;

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <SheetInTurn {...props} /> : null;
}

function SheetInTurn(props: Omit<SheetProps, 'visible'>) {
  return useSheetTurn() ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, children, footer }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  const [translateY] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 180,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  // "Send anyway" rises to where Send was, and a sheet that closes uncovers the screen's own buttons.
  useLayoutEffect(() => {
    pauseTaps();
    return pauseTaps;
  }, []);
  // A link, a notification or the browser's Back can take its screen from under it.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, wide && styles.middle, { paddingTop: top + SPACE.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            wide && styles.dialog,
            { paddingBottom: bottom + SPACE.lg, transform: [{ translateY }] },
          ]}
        >
          <SheetGrip translateY={translateY} onClose={onClose}>
            <Row spread style={styles.heading}>
              <Text variant="section" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" color="secondary" label={commonTexts.close} onPress={onClose} />
            </Row>
          </SheetGrip>
          {/* It may hold no control, and arrow keys must still scroll it. */}
          <KeyboardAwareScrollView
            bottomOffset={footer ? FOOTER_ROOM : SPACE.xxl}
            keyboardShouldPersistTaps="handled"
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <TapShield />
      <ToastHost />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  middle: { justifyContent: 'center' },
  dialog: { maxWidth: 560, marginBottom: SPACE.xxl, borderRadius: 24 },
  title: { paddingTop: (TARGET - TYPE.section.lineHeight) / 2 },
  heading: { alignItems: 'flex-start', paddingTop: SPACE.md, paddingLeft: SPACE.xl, paddingRight: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingTop: SPACE.md },
}));
