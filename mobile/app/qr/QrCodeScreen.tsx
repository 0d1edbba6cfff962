import { REFUSALS } from '@job-scouting/contract/errors';
import { useEffect } from 'react';
import { audienceOf } from '@/app/navigation/audience';
import type { ScreenProps } from '@/app/navigation/routes';
import { Missing, type QueryState } from '@/components/data/QueryView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { qrTexts as texts } from '@/constants/texts/qr';
import { useUser } from '@/hooks/useUser';
import { isBadCode, useQrCodeQuery, useRedeemQrCodeMutation } from '@/store/api/qr';
import { showToast } from '@/utils/toast';
import { reopenOutsideLine } from './lineBrowser';

type Props = ScreenProps<'QrCode'>;

/** Where a scanned code or its link leads. It moves on as soon as the server accepts the code. */
export default function QrCodeScreen(props: Props) {
  const Step = useUser() ? Redeem : Validate;
  return <Step key={props.route.params.code} {...props} />;
}

function Validate({ route, navigation }: Props) {
  const query = useQrCodeQuery(route.params.code, { refetchOnMountOrArgChange: true });
  const qrCode = query.isSuccess && !query.isFetching ? query.data.code : undefined;
  useEffect(() => {
    if (!qrCode) return;
    reopenOutsideLine(qrCode);
    navigation.popTo('Welcome', { qrCode });
  }, [qrCode, navigation]);
  return <Progress query={query} navigation={navigation} />;
}

function Redeem({ route, navigation }: Props) {
  const { code } = route.params;
  const hasInbox = ['seeker', 'recruiter'].includes(audienceOf(useUser()));
  const [redeem, { error, isLoading, isSuccess }] = useRedeemQrCodeMutation();
  useEffect(() => {
    void redeem(code);
  }, [redeem, code]);
  useEffect(() => {
    if (!isSuccess) return;
    showToast('success', hasInbox ? texts.delivered : texts.saved);
    if (hasInbox) navigation.popTo('Tabs', { screen: 'Inbox' });
    else navigation.popToTop();
  }, [isSuccess, hasInbox, navigation]);
  return (
    <Progress query={{ error, isFetching: isLoading, refetch: () => redeem(code) }} navigation={navigation} />
  );
}

function Progress({ query, navigation }: { query: QueryState<unknown> } & Pick<Props, 'navigation'>) {
  return (
    <Screen>
      {isBadCode(query.error) ? (
        <EmptyState
          icon="qr-code-outline"
          title={REFUSALS.QR_INVALID}
          text={texts.invalid}
          action={{ label: texts.tryAnother, onPress: () => navigation.popTo('QrScan') }}
        />
      ) : (
        <Missing query={query} />
      )}
    </Screen>
  );
}
