import androidDate from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import androidTime from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { page } from '@/testing/fakeServer';
import { renderApp, USERS } from '@/testing/render';

// The library's own code runs, over stand-ins for its native half.
jest.unmock('@react-native-community/datetimepicker');
jest.mock(
  '@react-native-community/datetimepicker/src/specs/DateTimePickerNativeComponent',
  () => 'IosPicker',
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Android's dialogs change their own part of the time that they were opened with, and keep the rest. */
async function answerDialog(label, dialog, action, change) {
  dialog.open.mockImplementationOnce(async ({ value }) => ({ action, timestamp: change(new Date(value)) }));
  await press(new RegExp(`^${label},`));
  await act(async () => {});
}

async function pick(label, day, time) {
  if (Platform.OS === 'ios') {
    const picker = (await screen.findAllByLabelText(label)).find(({ type }) => type === 'IosPicker');
    expect(picker.props.mode).toBe(time ? 'datetime' : 'date');
    return fireEvent(picker, 'change', { nativeEvent: { timestamp: +new Date(...day, ...(time ?? [12])) } });
  }
  await answerDialog(`${label} date`, androidDate, 'dateSetAction', (date) => date.setFullYear(...day));
  if (time)
    await answerDialog(`${label} time`, androidTime, 'timeSetAction', (date) => date.setHours(...time));
}

test('picking a start moves the end with it, and a dismissed dialog changes nothing', async () => {
  const replies = { 'POST /events': { id: 'event-1' } };
  const { server } = await renderApp({ user: USERS.recruiter, link: 'company/event', replies });
  for (const [label, text] of Object.entries({ Title: 'Open day', Place: 'Hall A', Capacity: '10' }))
    fireEvent.changeText(await screen.findByLabelText(label), text);
  await pick('Start', [2060, 5, 1], [9, 0]);
  await pick('End', [2060, 5, 1], [11, 30]);
  await pick('Start', [2060, 5, 2], [14, 15]);
  if (Platform.OS === 'android') await answerDialog('Start date', androidDate, 'dismissedAction', () => 0);
  await press('Save draft');
  await screen.findByText('The event is saved.');
  expect(server.callsTo('POST /events')[0].body).toMatchObject({
    startsAt: new Date(2060, 5, 2, 14, 15).toISOString(),
    endsAt: new Date(2060, 5, 2, 16, 45).toISOString(),
  });
});

test('the events list can be narrowed to a picked day', async () => {
  const { server } = await renderApp({
    user: USERS.seeker,
    link: 'events',
    replies: { 'GET /events': page([]) },
  });
  await press('Date');
  await pick('One day', [2060, 5, 1]);
  await press('Show 1 Jun 2060');
  await waitFor(() =>
    expect(server.callsTo('GET /events').at(-1).params).toMatchObject({
      from: new Date(2060, 5, 1).toISOString(),
      to: new Date(2060, 5, 1, 23, 59, 59, 999).toISOString(),
    }),
  );
});
