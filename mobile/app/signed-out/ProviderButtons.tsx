import { QueryView } from '@/components/data/QueryView';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { welcomeTexts as texts } from '@/constants/texts/welcome';
import { useProvidersQuery } from '@/store/api/reference';
import { startSignIn } from '@/utils/signIn';
import { showToast } from '@/utils/toast';
import { BRANDS } from './brands';

interface Props {
  qrCode: string | undefined;
  lastTryFailed: boolean;
}

/** A button for each provider that the server has set up. None is favoured, and no brand's mark lies on our green. */
export function ProviderButtons({ qrCode, lastTryFailed }: Props) {
  const signIn = (providerId: string) =>
    startSignIn(providerId, qrCode, lastTryFailed).catch(() => showToast('danger', texts.failures.failed));
  return (
    <QueryView query={useProvidersQuery()}>
      {({ items }) =>
        items.length === 0 ? (
          <Callout tone="warning" icon="construct" text={texts.noProviders} />
        ) : (
          items.map(({ id, name }) => (
            <Button
              key={id}
              variant={id in BRANDS || items.length > 1 ? 'provider' : 'primary'}
              icon={BRANDS[id]?.icon ?? 'log-in-outline'}
              artwork={BRANDS[id]?.artwork}
              label={texts.continueWith(name)}
              onPress={() => signIn(id)}
            />
          ))
        )
      }
    </QueryView>
  );
}
