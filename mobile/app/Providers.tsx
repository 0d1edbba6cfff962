import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { TapShield } from '@/components/ui/TapShield';
import { ToastHost } from '@/components/ui/ToastHost';
import { useChosenPalette } from '@/hooks/useChosenPalette';
import { useConnectionWatch } from '@/hooks/useConnectionWatch';
import { PaletteContext } from '@/hooks/useTheme';
import type { AppStore } from '@/store';

function Themed({ children }: { children: ReactNode }) {
  const colors = useChosenPalette();
  useConnectionWatch();
  return (
    <PaletteContext value={colors}>
      <View style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.page }}>
        {children}
        <TapShield />
        <ToastHost />
      </View>
    </PaletteContext>
  );
}

/** What every screen can count on: the store, safe areas, the keyboard, the theme and toasts. */
export function Providers({ store, children }: { store: AppStore; children: ReactNode }) {
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Themed>{children}</Themed>
        </KeyboardProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
