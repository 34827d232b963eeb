import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { Linking, Platform } from 'react-native';
import { timeOf } from '@/src/lib/time/days';
import { system } from './notifications-double';
import {
  answerAlert,
  launch,
  launchAsNewUser,
  openFromMenu,
  pickPeptide,
  press,
  relaunch,
  type,
  wait,
} from './phone';

async function scheduled() {
  await wait(1000);
  expect(system.refused).toEqual([]);
  return [...system.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
}

const firstTime = async () => timeOf((await scheduled())[0].trigger.date);

async function openNewProtocol() {
  await press('Protocols', 'tab');
  await press('Create protocol');
  await pickPeptide('BPC-157');
  await type('Dose', '250');
}

async function createProtocolAt(time) {
  await openNewProtocol();
  await type('Time 1', time);
  await press('Save protocol');
  await press('Today', 'tab');
}

test('what is scheduled follows a protocol of five doses a day through its life', async () => {
  await launchAsNewUser('Allow reminders');
  await openNewProtocol();
  for (const [index, time] of ['1000', '1300', '1600', '1900', '2200'].entries()) {
    if (index) await press('Add a time');
    await type(`Time ${index + 1}`, time);
  }
  await press('Save protocol');
  const alerts = await scheduled();
  expect(alerts).toHaveLength(60);
  expect(alerts.at(-1).content.body).toContain('last alert scheduled');
  expect(alerts.map(({ content }) => content.title + content.body).join()).not.toMatch(/BPC|250/);

  await press('Edit');
  await type('Time 1', '9:30');
  await press('Save protocol');
  expect(await firstTime()).toBe('09:30');

  await press('Today', 'tab');
  await press(/^Done.*09:30/);
  expect(await firstTime()).toBe('13:00');

  const [next] = await scheduled();
  await act(async () => system.tap(next));
  expect(await screen.findByText('The reminder today at 13:00')).toBeOnTheScreen();
  await press('Back');

  await press('Protocols', 'tab');
  await press('Pause');
  expect(await scheduled()).toEqual([]);
  await press('Resume');
  expect(await firstTime()).toBe('13:00');
  await press(/^More for/);
  await press('Delete');
  await answerAlert('Delete protocol');
  expect(await scheduled()).toEqual([]);
});

test('after “Not now”, Settings can still ask, and what is due is then scheduled', async () => {
  await launchAsNewUser('Not now');
  await createProtocolAt('1000');
  expect(await scheduled()).toEqual([]);
  await openFromMenu('Settings');
  await press('Allow reminders');
  expect(await firstTime()).toBe('10:00');
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('with notifications denied, Done works and Settings leads to the phone’s', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  system.answer = 'denied';
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  await press(/^Done/);
  expect(await screen.findByText('Completed')).toBeOnTheScreen();
  expect(await scheduled()).toEqual([]);
  await openFromMenu('Settings');
  await press('Open phone settings');
  expect(openSettings).toHaveBeenCalled();
});

test('an alert that the system is late with stays until its dose is recorded', async () => {
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('0901');
  const [first] = await scheduled();
  jest.setSystemTime(Date.parse('2027-01-06T09:30:00Z'));
  await relaunch();
  expect(await scheduled()).toContain(first);
  await press(/^Done/);
  expect(await scheduled()).not.toContain(first);
});

test('a tap that starts the app opens its dose once', async () => {
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  const [request] = await scheduled();
  screen.unmount();
  system.lastResponse = { notification: { request } };
  await launch();
  await act(async () => system.tap(request));
  expect(await screen.findByText('The reminder today at 10:00')).toBeOnTheScreen();
  await press('Back');
  expect(screen.queryByText('Log Dose')).toBeNull();
});

test('a use-by date within a week alerts at once, and not again after a restart', async () => {
  await launchAsNewUser('Allow reminders');
  await press('Inventory', 'tab');
  await press('Add vial');
  await pickPeptide('BPC-157');
  await type('Vial amount', '5');
  await press('Already mixed or opened', 'switch');
  await type('Diluent', '2');
  await type('Use within', '3');
  await press('Save vial');
  await scheduled();
  await relaunch();
  expect((await scheduled()).map(({ content }) => content.body)).toEqual(['A vial expires today.']);
  expect(system.shown.map(({ body }) => body)).toEqual(['A vial expires in 3 days.']);
});

test('the date picker shows and gives a calendar day, whatever the phone’s zone', async () => {
  await launchAsNewUser();
  await openNewProtocol();
  await press(/^Start date/);
  const android = Platform.OS === 'android';
  const picker = android ? null : screen.UNSAFE_getByType('DateTimePicker');
  const props = picker?.props ?? DateTimePickerAndroid.open.mock.lastCall[0];
  expect(props).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-06T12:00:00Z') });

  const picked = new Date('2027-07-02T12:00:00Z');
  if (android) await act(async () => props.onValueChange({}, picked));
  else {
    fireEvent(picker, 'valueChange', {}, picked);
    await press('Use this date');
  }
  expect(screen.getByText('2 Jul 2027')).toBeOnTheScreen();
});
