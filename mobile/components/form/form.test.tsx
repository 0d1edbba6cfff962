import { profileInput } from '@job-scouting/contract/profiles';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ScreenStack } from '@/app/navigation/ScreenStack';
import { Providers } from '@/app/Providers';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { createStore } from '@/store';
import { choose, pressAndroidBack } from '@/testing/render';
import { LeaveGuard } from './LeaveGuard';
import { MultiSelectField } from './SelectField';
import { TextField } from './TextField';

const schema = profileInput.pick({ intro: true, areas: true });
const AREAS = [
  { id: 'tokyo', label: 'Tokyo' },
  { id: 'osaka', label: 'Osaka' },
];
const save = jest.fn();

function Form({ navigation }) {
  const form = useSchemaForm(schema, { intro: '', areas: [] }, { draft: 'test' });
  const { control } = form;
  const onPress = form.submit(save, { toast: 'Saved', leave: () => navigation.goBack() });
  return (
    <>
      <TextField control={control} name="intro" label="Intro" limit={1000} />
      <MultiSelectField control={control} name="areas" label="Areas" options={AREAS} />
      <Button label="Save" onPress={onPress} />
      <LeaveGuard form={form} />
      <Button label="Settings" onPress={() => navigation.navigate('Settings')} />
    </>
  );
}

let store;

function openForm() {
  render(
    <Providers store={store}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Profile' }] }}>
        <ScreenStack
          screens={{ Tabs: () => null, Profile: Form, Settings: () => <Button label="Elsewhere" /> }}
        />
      </NavigationContainer>
    </Providers>,
  );
}

beforeEach(() => {
  store = createStore();
  openForm();
});

/** Presses Save on a slow line. The test settles it. */
async function startSave() {
  const reply = {};
  save.mockReturnValueOnce(new Promise((resolve, reject) => Object.assign(reply, { resolve, reject })));
  await act(async () => void press('Save'));
  return {
    succeed: () => act(async () => reply.resolve()),
    fail: () => act(async () => reply.reject({ code: 'UNAVAILABLE' })),
  };
}

const press = (label) => fireEvent.press(screen.getByLabelText(label));
const typeIntro = (text) => fireEvent.changeText(screen.getByLabelText('Intro'), text);
const left = () =>
  waitFor(() => expect(screen.queryByLabelText('Intro', { includeHiddenElements: true })).toBeNull());

test('a save sends the chosen values, and leaves with no question', async () => {
  choose('Areas', 'tokyo');
  choose('Areas', 'osaka');
  press('Remove Tokyo');
  press('Save');
  await left();
  expect(save).toHaveBeenCalledWith({ intro: '', areas: ['osaka'] }, expect.any(String));
});

test('the counter counts as people do, and text past the limit is kept but not sent', async () => {
  typeIntro('👩‍👩‍👧'.repeat(1001));
  expect(screen.getByText('1001 / 1000')).toBeOnTheScreen();
  press('Save');
  expect(await screen.findByText('Use at most 1000 characters')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test("the server's complaint shows at its field, and in a toast under the field's label", async () => {
  save.mockRejectedValueOnce({ code: 'VALIDATION', message: 'Check', fields: { areas: 'Unknown area' } });
  choose('Areas', 'tokyo');
  press('Save');
  expect(await screen.findByText('Unknown area')).toBeOnTheScreen();
  expect(screen.getByText('Areas: Unknown area')).toBeOnTheScreen();
  expect(screen.getByLabelText('Remove Tokyo')).toBeOnTheScreen();
});

test("leaving with changes asks first, also by Android's back button", async () => {
  typeIntro('Hello');
  press('Back');
  press('Keep editing');
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  await pressAndroidBack();
  press('Discard');
  await left();
  expect(store.getState().drafts.forms).toEqual({});
});

test('Back waits for a save, then leaves, and a double tap saves once', async () => {
  typeIntro('Hello');
  const { succeed } = await startSave();
  press('Save');
  press('Back');
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  await succeed();
  await left();
  expect(save).toHaveBeenCalledTimes(1);
  expect(store.getState().drafts.forms).toEqual({});
});

test('Back is called off if the save that it waited for fails, and asks the next time', async () => {
  typeIntro('Hello');
  const { fail } = await startSave();
  press('Back');
  await fail();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('what is typed during a save stays, and is said to be unsaved', async () => {
  typeIntro('Hello');
  const { succeed } = await startSave();
  typeIntro('Hello again');
  await succeed();
  expect(screen.getByDisplayValue('Hello again')).toBeOnTheScreen();
  expect(screen.getByText('Saved. What you typed since is not saved yet.')).toBeOnTheScreen();
  press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a late success leaves alone the screen that was opened since', async () => {
  typeIntro('Hello');
  const { succeed } = await startSave();
  press('Settings');
  await succeed();
  expect(screen.getByText('Elsewhere')).toBeOnTheScreen();
  await pressAndroidBack();
  await left();
});

test('a form that is opened again has its edits, and repeats the same creation until one succeeds', async () => {
  typeIntro('Hello');
  await (await startSave()).fail();
  screen.unmount();

  openForm();
  expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  const { succeed } = await startSave();
  typeIntro('Another');
  await succeed();
  await startSave();
  const [first, repeat, next] = save.mock.calls.map(([, clientId]) => clientId);
  expect([repeat === first, next === first]).toEqual([true, false]);
});
