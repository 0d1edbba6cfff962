import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useState } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
} from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderPart } from '@/testing/render';
import { showToast } from '@/utils/toast';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

const IOS = Platform.OS === 'ios';
const HEIGHT = 800;
const HOME_BAR = 34;
const KEYBOARD = 300;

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

const layout = (height) => ({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
const keyboard = (change) =>
  act(async () => {
    const endCoordinates = { screenY: HEIGHT - KEYBOARD, height: KEYBOARD };
    DeviceEventEmitter.emit(`keyboard${IOS ? 'Will' : 'Did'}${change}`, { endCoordinates });
  });

test.each([
  ['a pinned button', <Screen key="" action={<Button label="Save" />} />],
  ['a sheet', <Question key="" />],
])('%s rises onto the keyboard, with no gap for the home bar', async (_, element) => {
  await onPhone(element);
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await act(async () => frame.props.onLayout(layout(HEIGHT)));
  await keyboard('Show');
  expect(frame).toHaveStyle({ paddingBottom: KEYBOARD - HOME_BAR });
  await keyboard('Hide');
  expect(frame).toHaveStyle({ paddingBottom: 0 });
});

test('iOS is told to scroll to an input that the keyboard hides, and Android does so itself', async () => {
  await onPhone(<Screen />);
  const input = { measureLayout: (_, report) => report(0, 600, 300, 130) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  if (IOS) scroller.props.innerViewRef.current = {};

  fireEvent(scroller, 'layout', layout(HEIGHT));
  expect(scroller.instance.scrollTo).not.toHaveBeenCalled();
  fireEvent(scroller, 'layout', layout(400));
  expect(scroller.instance.scrollTo.mock.calls).toEqual(IOS ? [[{ y: 362 }]] : []);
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
