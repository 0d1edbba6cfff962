import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { commonTexts } from '@/constants/texts/common';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { secureHost } from '@/utils/links';
import { showToast } from '@/utils/toast';

export interface WebPageProps {
  url: string;
  onNavigate: (url: string) => void;
}

/** iOS also asks about a page's inner frames, which start out as `about:blank`. Android leaves out `isTopFrame`. */
function mayLoad({ url, isTopFrame = true }: { url: string; isTopFrame?: boolean }): boolean {
  if (secureHost(url) || url.startsWith('about:')) return true;
  if (isTopFrame) showToast('warning', texts.unsafe);
  return false;
}

/** Another site's page. It gets no token, no cookies of ours, no files and no way to message the app. */
export function WebPage({ url, onNavigate }: WebPageProps) {
  const page = useRef<WebView>(null);
  const marginBottom = useBottomInset();
  const retry = () => page.current?.reload();

  // Android's back button steps through the site's pages first. The header's Back leaves at once.
  const [canGoBack, setCanGoBack] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        page.current?.goBack();
        return true;
      });
      return () => listener.remove();
    }, [canGoBack]),
  );

  return (
    <WebView
      ref={page}
      testID="web-page"
      source={{ uri: url }}
      incognito
      allowFileAccess={false}
      setSupportMultipleWindows={false}
      // An address outside this list would go to another app unasked, so the handler decides on all of them.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={mayLoad}
      onNavigationStateChange={(state) => {
        setCanGoBack(state.canGoBack);
        onNavigate(state.url);
      }}
      onContentProcessDidTerminate={retry}
      startInLoadingState
      renderLoading={() => (
        <Cover>
          <Loading />
        </Cover>
      )}
      renderError={() => (
        <Cover>
          <EmptyState
            icon="cloud-offline-outline"
            title={texts.pageFailedTitle}
            text={texts.pageFailed}
            action={{ label: commonTexts.retry, onPress: retry }}
          />
        </Cover>
      )}
      containerStyle={{ marginBottom }}
    />
  );
}

function Cover({ children }: { children: ReactNode }) {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().page }]}>{children}</View>;
}
