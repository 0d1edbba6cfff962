import { Component, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { commonTexts } from '@/constants/texts/common';
import { reportCrash } from '@/utils/crashReports';

/** Waits for a screen's code, and keeps its failure from blanking the whole app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error: Error) {
    reportCrash(error);
  }

  // A browser remembers a script that failed to load, until the page is loaded again.
  retry = () => (Platform.OS === 'web' ? window.location.reload() : this.setState({ failed: false }));

  render() {
    if (!this.state.failed) return <Suspense fallback={<Loading />}>{this.props.children}</Suspense>;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={commonTexts.crashTitle}
        text={commonTexts.crash}
        action={{ label: commonTexts.retry, onPress: this.retry }}
      />
    );
  }
}
