import { lazy } from 'react';
import type { ScreenTable } from '../navigation/tables';
import QrCodeScreen from './QrCodeScreen';

/** For everyone, signed in or not. The camera's code loads when it is first needed. */
export const qrScreens: ScreenTable = { QrScan: lazy(() => import('./QrScanScreen')), QrCode: QrCodeScreen };
