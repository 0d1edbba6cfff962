import { QueryView } from '@/components/data/QueryView';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Callout } from '@/components/ui/Callout';
import { welcomeTexts as texts } from '@/constants/texts/welcome';
import { useProvidersQuery } from '@/store/api/reference';
import { startSignIn } from '@/utils/signIn';
import { showToast } from '@/utils/toast';

const ICONS: Record<string, IconName> = {
  google: 'logo-google',
  apple: 'logo-apple',
  linkedin: 'logo-linkedin',
  line: 'chatbubble',
};

/** A button for each provider that the server has set up. None is favoured, and no brand's mark lies on our green. */
export function ProviderButtons({ qrCode }: { qrCode: string | undefined }) {
  const signIn = (providerId: string) =>
    startSignIn(providerId, qrCode).catch(() => showToast('danger', texts.failures.failed));
  return (
    <QueryView query={useProvidersQuery()}>
      {({ items }) =>
        items.length === 0 ? (
          <Callout tone="warning" icon="construct" text={texts.noProviders} />
        ) : (
          items.map(({ id, name }) => (
            <Button
              key={id}
              variant={id in ICONS || items.length > 1 ? 'provider' : 'primary'}
              icon={ICONS[id] ?? 'log-in-outline'}
              label={texts.continueWith(name)}
              onPress={() => signIn(id)}
            />
          ))
        )
      }
    </QueryView>
  );
}
