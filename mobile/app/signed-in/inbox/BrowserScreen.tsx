import { useLayoutEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { inboxTexts as texts } from '@/constants/texts/inbox';
import { secureHost } from '@/utils/links';
import { openOutside } from '@/utils/openOutside';
import { WebPage } from './WebPage';

/** A notice's link. The header names the site that is showing, so no page can pass for the app. */
export default function BrowserScreen({ route, navigation }: ScreenProps<'Browser'>) {
  const { url } = route.params;
  const [shown, setShown] = useState(url);

  useLayoutEffect(() => {
    const title = secureHost(shown);
    if (!title) return;
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          icon="open-outline"
          color="onBrand"
          label={texts.openInBrowser}
          onPress={() => openOutside(shown)}
        />
      ),
    });
  }, [navigation, shown]);

  // Android does not ask before the first load, so that address is checked here.
  if (!secureHost(url))
    return <EmptyState icon="shield-outline" title={texts.unsafeTitle} text={texts.unsafe} />;
  return <WebPage url={url} onNavigate={setShown} />;
}
