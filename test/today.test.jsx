import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { act } from 'react';
import { Dimensions, Platform } from 'react-native';
import { adoptHabits, habits } from '@/src/lib/time/habits';
import { launch, launchAsNewUser, press, type, wait } from './phone';
import { at, dailyUser, weeklyUser } from './today-scenes';

const usualHabits = habits();
const usualWindow = Dimensions.get('window');

afterEach(async () => {
  adoptHabits(usualHabits);
  await act(async () => Dimensions.set({ window: usualWindow }));
});

async function openTodayOf({ tracker }, moment) {
  await AsyncStorage.multiSet([...tracker.storage.values]);
  jest.setSystemTime(at(moment));
  await launch();
}

async function reachReminderStep() {
  await launchAsNewUser('Not now');
  await press(/^It is a powder/);
  await type('Search peptides', 'BPC-157');
  await press(/^BPC-157/);
  await type('Vial amount', '5');
  await type('Diluent', '2');
  await press('Save vial');
  await type('Dose', '250');
  await press('Save dose');
}

async function pickTime(time) {
  const picked = new Date(`2001-01-15T${time}:00Z`);
  await press(/^Remind me at/);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
    await press('Use this time');
  }
}

test('the first reminder asks for notifications that were put off, and is scheduled', async () => {
  await reachReminderStep();
  expect(await Notifications.getPermissionsAsync()).toMatchObject({ granted: false });
  await press('Every day');
  await wait(500);
  expect(screen.getByTestId('next-dose')).toHaveTextContent(/Tomorrow.*At 09:00/s);
  expect(await Notifications.getAllScheduledNotificationsAsync()).not.toHaveLength(0);
});

test('a phone with a 12-hour clock picks and shows times that way', async () => {
  adoptHabits({ ...usualHabits, uses24Hours: false });
  await reachReminderStep();
  await pickTime('21:30');
  if (Platform.OS === 'android') {
    expect(DateTimePickerAndroid.open.mock.lastCall[0].is24Hour).toBe(false);
  }
  expect(screen.getByRole('button', { name: 'Remind me at: 9:30 PM' })).toBeOnTheScreen();
  await press('Every Wednesday');
  expect(screen.getByTestId('next-dose')).toHaveTextContent(/Wed 13 Jan, 9:30 PM/);
});

test.each([
  ['usual', 1],
  ['the largest', 2],
])('with %s text, Done turns the due card into the last dose', async (_, fontScale) => {
  Dimensions.set({ window: { ...usualWindow, width: 390, fontScale } });
  await openTodayOf(await weeklyUser(), '02-01 20:10');
  expect(screen.getByTestId('due-card')).toHaveTextContent(/25 units/);
  await press(/^Done/);
  expect(screen.getByTestId('last-dose')).toHaveTextContent(/Today.*At 20:10/s);
  expect(screen.getByTestId('stock-line')).toHaveTextContent(/10 mg in the open vial/);
});

test('Skip answers both doses of a shared syringe', async () => {
  await openTodayOf(await dailyUser(), '01-12 09:00');
  await press(/^Skip Modified GRF 1-29 and Ipamorelin/);
  expect(screen.getAllByTestId('reminder-row')).toHaveLength(2);
  expect(screen.getAllByTestId('later-dose')).toHaveLength(1);
});

test('a second answer is ignored for half a second, and then taken', async () => {
  await openTodayOf(await dailyUser(), '01-12 08:00');
  await press(/^Done/);
  await press(/^Done/);
  expect(screen.getAllByTestId('taken-dose')).toHaveLength(1);
  await wait(500);
  await press(/^Done/);
  expect(screen.getAllByTestId('taken-dose')).toHaveLength(2);
});
