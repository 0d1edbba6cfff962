import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, Modal, Platform, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderPart } from '@/testing/render';
import { showToast } from '@/utils/toast';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

const IOS = Platform.OS === 'ios';
const HOME_BAR = 34;

function Question() {
  const [open, setOpen] = useState(true);
  return <Sheet visible={open} title="Sure?" onClose={() => setOpen(false)} />;
}

const onPhone = (element) =>
  renderPart(
    <SafeAreaInsetsContext value={{ top: 47, bottom: HOME_BAR, left: 0, right: 0 }}>
      {element}
    </SafeAreaInsetsContext>,
  );

const layout = (height) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

// The library moves things natively, so these check what it is told.
test('a pinned button rides on the keyboard with no gap for the home bar, and inputs stay above it', async () => {
  await onPhone(<Screen action={<Button label="Save" />} />);
  fireEvent(
    screen.UNSAFE_root.find(({ props }) => props.offset?.opened === HOME_BAR),
    'layout',
    layout(76 + HOME_BAR),
  );
  expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(76);
});

test('a sheet rises onto the keyboard, with no gap for the home bar', async () => {
  await onPhone(<Question />);
  expect(screen.UNSAFE_getByProps({ behavior: 'padding' }).props.keyboardVerticalOffset).toBe(-HOME_BAR);
});

test('on iOS, a sheet that replaces another waits until that one has gone', async () => {
  function Menu() {
    const [step, setStep] = useState('Menu');
    return ['Report', 'Menu'].map((title) => (
      <Sheet key={title} visible={step === title} title={title} onClose={() => setStep('Report')} />
    ));
  }
  await onPhone(<Menu />);
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Close'));
  act(() => jest.advanceTimersByTime(100));
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(IOS ? 0 : 1);
  act(() => jest.advanceTimersByTime(400));
  expect(screen.getByText('Report')).toBeOnTheScreen();
  jest.useRealTimers();
});

test("Android's back button closes a sheet", async () => {
  await onPhone(<Question />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a sheet closes on a long drag down, and stays after a short one', async () => {
  await onPhone(<Question />);
  const drag = (translationY) =>
    act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY: 0 }]));
  await drag(30);
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
  await drag(200);
  await waitFor(() => expect(screen.queryByText('Sure?')).toBeNull());
});

test('a refusal is felt, and spoken where there are no live regions', async () => {
  await onPhone(null);
  await act(async () => showToast('danger', 'Full'));
  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(IOS ? [['Full']] : []);
});
