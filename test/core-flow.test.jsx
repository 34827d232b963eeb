import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { act } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  answerAlert,
  dialogText,
  keyboard,
  KEYBOARD_HEIGHT,
  launchAsNewUser,
  mixVial,
  press,
  relaunch,
  type,
} from './phone';

beforeEach(async () => {
  await launchAsNewUser();
  await mixVial();
  await press('Log a dose');
});

test('a new user mixes a vial, logs a dose and sees what is left, also after a restart', async () => {
  await type('Dose', '250');
  expect(screen.getByTestId('draw-units')).toHaveTextContent('10 units');
  await press(/^Site/);
  await press(/^Right thigh/);
  await press('Save dose');
  await press('Inventory', 'tab');
  expect(screen.getByTestId('vial-left')).toHaveTextContent('4.75 mg');

  await relaunch();
  await press('Inventory', 'tab');
  expect(screen.getByTestId('vial-left')).toHaveTextContent('4.75 mg');
});

test('a dose of more than is left asks first', async () => {
  await type('Dose', '6 mg');
  await press('Save dose');
  expect(dialogText()).toContain('More than is left');
  await answerAlert('Log anyway');
  expect(await screen.findByText('Saved 6 mg · 0 mg left')).toBeOnTheScreen();
});

test('a save that is refused says so above the keyboard', async () => {
  await keyboard('keyboardDidShow');
  await press('Save dose');
  const dock = screen.UNSAFE_getByProps({ role: 'status' });
  expect(within(dock).getByText('Check the fields marked in red.')).toBeOnTheScreen();
  expect(StyleSheet.flatten(dock.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

test('a dose is backdated with the system’s date picker', async () => {
  const picked = new Date(2020, 6, 2, 12);
  await type('Dose', '250');
  await press(/^When/);
  await press(/^Date:/);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
    await press('Use this date');
  }
  await press('Save dose');
  await press('History');
  expect(screen.getByTestId('history-day')).toHaveTextContent(/Thu 2 Jul 2020/);
});
