import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { isBadCode, useQrCodeQuery } from '@/store/api/qr';
import { forgetQrCode, unfinishedQrCode } from '@/utils/signIn';

/** What the server says now of the code that Welcome holds, which may have been scanned days ago. */
export function useScannedCode(qrCode: string | undefined, navigation: ScreenProps<'Welcome'>['navigation']) {
  const { currentData, error } = useQrCodeQuery(qrCode ?? skipToken);
  const isRefused = isBadCode(error);

  // Someone who closed the app at the provider starts again here, and need not find the poster again.
  useEffect(() => {
    if (qrCode) return;
    let wanted = true;
    void unfinishedQrCode().then((kept) => wanted && kept && navigation.setParams({ qrCode: kept }));
    return () => void (wanted = false);
  }, [qrCode, navigation]);

  useEffect(() => {
    if (qrCode && isRefused) void forgetQrCode(qrCode);
  }, [qrCode, isRefused]);

  if (isRefused) return 'invalid';
  return currentData && !error ? 'valid' : 'unknown';
}
