import { useNavigation } from '@react-navigation/native';
import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { FormDateTimeField, FormScreen, FormTextField } from '..';
import type { DateTimePickerProps } from '../../../services/DateTimePickerProps';
import { ServicesProvider, useServices } from '../../../services/ServicesContext';
import { renderScreen } from '../../../testing/renderScreen';
import { Button } from '../../ui';

type ParamList = { Home: undefined; Form: undefined };

const Stack = createStackNavigator<ParamList>();
const saveEvent = jest.fn();

// 10 February, 01:30 in Riyadh, which is still 9 February in UTC.
const PICKED_DATE = new Date('2027-02-09T22:30:00Z');

function StubPicker({ onConfirm }: DateTimePickerProps) {
  return <Button label="Pick" onPress={() => onConfirm(PICKED_DATE)} />;
}

function HomeScreen({ navigation }: StackScreenProps<ParamList, 'Home'>) {
  return <Button label="Open form" onPress={() => navigation.navigate('Form')} />;
}

function EventFormScreen() {
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { name: '', startAt: '' } });

  async function handleSubmit(values: object) {
    await saveEvent(values);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} title="New event" submitLabel="Save" onSubmit={handleSubmit}>
      <FormTextField control={form.control} name="name" label="Name" />
      <FormDateTimeField
        control={form.control}
        name="startAt"
        label="Start"
        timeZone="Asia/Riyadh"
      />
    </FormScreen>
  );
}

function TestNavigator() {
  const services = useServices();
  return (
    <ServicesProvider services={{ ...services, DateTimePicker: StubPicker }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Form" component={EventFormScreen} />
      </Stack.Navigator>
    </ServicesProvider>
  );
}

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  await renderScreen(<TestNavigator />);
  await pressButton('Open form');
});

test('going back with edits asks first', async () => {
  await userEvent.type(screen.getByLabelText('Name'), 'Gala');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding edits leaves the screen', async () => {
  await userEvent.type(screen.getByLabelText('Name'), 'Gala');
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Open form' })).toBeOnTheScreen();
});

test('saving leaves the screen without a prompt', async () => {
  await userEvent.type(screen.getByLabelText('Name'), 'Gala');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Open form' })).toBeOnTheScreen();
});

test('a picked day is stored as 09:00 in the time zone of the field', async () => {
  await pressButton('Start, date');
  await pressButton('Pick');
  await pressButton('Save');

  await waitFor(() =>
    expect(saveEvent).toHaveBeenCalledWith({ name: '', startAt: '2027-02-10T06:00:00.000Z' }),
  );
});
