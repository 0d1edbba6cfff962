import { profileInput } from '@job-scouting/contract/profiles';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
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
  const { control, formState, submit } = useSchemaForm(schema, { intro: '', areas: [] });
  const onPress = submit(async (values) => {
    await save(values);
    navigation.goBack();
  });
  return (
    <>
      <TextField control={control} name="intro" label="Intro" limit={1000} />
      <MultiSelectField control={control} name="areas" label="Areas" options={AREAS} />
      <Button label="Save" onPress={onPress} />
      <LeaveGuard when={formState.isDirty && !formState.isSubmitting} />
    </>
  );
}

beforeEach(() => {
  render(
    <Providers store={createStore()}>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Profile' }] }}>
        <ScreenStack screens={{ Tabs: () => null, Profile: Form }} />
      </NavigationContainer>
    </Providers>,
  );
});

const press = (label) => fireEvent.press(screen.getByLabelText(label));
const typeIntro = (text) => fireEvent.changeText(screen.getByLabelText('Intro'), text);
const left = () => waitFor(() => expect(screen.queryByLabelText('Intro')).toBeNull());

test('a save sends the chosen values, and leaves with no question', async () => {
  save.mockImplementationOnce(() => screen.findByLabelText('Save'));
  choose('Areas', 'tokyo');
  choose('Areas', 'osaka');
  press('Remove Tokyo');
  press('Save');
  await left();
  expect(save).toHaveBeenCalledWith({ intro: '', areas: ['osaka'] });
});

test('the counter counts as people do, and text past the limit is kept but not sent', async () => {
  typeIntro('👩‍👩‍👧'.repeat(1001));
  expect(screen.getByText('1001 / 1000')).toBeOnTheScreen();
  press('Save');
  expect(await screen.findByText('Use at most 1000 characters')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test("the server's complaint about one entry shows at its list", async () => {
  save.mockRejectedValueOnce({ code: 'VALIDATION', message: 'Check', fields: { 'areas.0': 'Unknown area' } });
  choose('Areas', 'tokyo');
  press('Save');
  expect(await screen.findByText('Unknown area')).toBeOnTheScreen();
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
});
