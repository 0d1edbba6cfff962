import { act, fireEvent, screen } from '@testing-library/react-native';
import CameraModule from 'expo-camera/build/ExpoCameraManager';
import { AppState, Linking } from 'react-native';
import { qrTexts as texts } from '@/constants/texts/qr';
import { welcomeTexts } from '@/constants/texts/welcome';
import { refuse } from '@/testing/fakeServer';
import { renderApp } from '@/testing/render';

// Only the native module is replaced, so the library's own view and permission hook run.
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  __esModule: true,
  default: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
const DENIED = { status: 'denied', granted: false, canAskAgain: false, expires: 'never' };

async function openScanner(permission) {
  CameraModule.requestCameraPermissionsAsync.mockResolvedValue(permission);
  const app = await renderApp({
    replies: {
      'GET /qr/FAIR27': { code: 'FAIR27', source: 'Fair' },
      'GET /qr/OLD26': refuse(409, 'QR_INVALID'),
    },
  });
  expect(CameraModule.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText(welcomeTexts.scanQr));
  return app;
}

async function film(...pictures) {
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(async () => pictures.forEach((data) => onBarcodeScanned({ nativeEvent: { type: 'qr', data } })));
}

test('the camera passes over a foreign picture, takes the first code, and stops', async () => {
  const { server } = await openScanner(GRANTED);
  await film('https://cafe.example/menu');
  expect(screen.getByText(texts.foreign)).toBeOnTheScreen();

  await film('https://jobs.example/app/qr/FAIR27', 'https://jobs.example/app/qr/OLD26');
  expect(await screen.findByText(welcomeTexts.qrPending)).toBeOnTheScreen();
  expect(server.calls.filter(({ route }) => route.includes('/qr/'))).toHaveLength(1);
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('after a refused code the camera rests, and then scans again', async () => {
  await openScanner(GRANTED);
  await film('https://jobs.example/app/qr/OLD26');
  const another = await screen.findByLabelText(texts.tryAnother);
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  fireEvent.press(another);
  await film('https://jobs.example/app/qr/FAIR27');
  expect(await screen.findByText(welcomeTexts.qrPending)).toBeOnTheScreen();
});

test('a denied camera links to settings, and starts on coming back with it allowed', async () => {
  await openScanner(DENIED);
  fireEvent.press(await screen.findByLabelText(texts.openSettings));
  expect(screen.getByText(texts.denied)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();

  CameraModule.getCameraPermissionsAsync.mockResolvedValue(GRANTED);
  const [, onChange] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'change');
  await act(async () => onChange('active'));
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('a camera that fails to start says so, and a typed code still works', async () => {
  await openScanner(GRANTED);
  fireEvent(await screen.findByTestId('camera'), 'mountError', { nativeEvent: { message: 'In use' } });
  expect(screen.getByText(texts.brokenTitle)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText(texts.code), 'ＦＡＩＲ-27 ');
  fireEvent.press(screen.getByLabelText(texts.submit));
  expect(await screen.findByText(welcomeTexts.qrPending)).toBeOnTheScreen();
});
