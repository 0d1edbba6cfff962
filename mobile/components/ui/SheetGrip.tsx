import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { RADIUS, SPACE } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

const CLOSING_DISTANCE = 80;
const CLOSING_SPEED = 800;

interface Props {
  translateY: Animated.Value;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's heading, which drags the sheet down and closes it. */
export function SheetGrip({ translateY, onClose, children }: Props) {
  const styles = useStyles();
  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      Animated.spring(translateY, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
      if (finished && (translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED)) onClose();
    });
  // A modal is a window of its own, so it needs its own root for gestures. That root grows unless styled.
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({
  root: { flexGrow: 0 },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
}));
