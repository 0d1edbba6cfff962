import { lazy } from 'react';
import type { ScreenTable } from '../navigation/tables';
import { prepareDecoder } from './decoder';
import QrCodeScreen from './QrCodeScreen';

async function loadScanner() {
  const [screen] = await Promise.all([import('./QrScanScreen'), prepareDecoder()]);
  return screen;
}

/** For everyone, signed in or not. The camera's code loads when it is first needed. */
export const qrScreens: ScreenTable = { QrScan: lazy(loadScanner), QrCode: QrCodeScreen };
