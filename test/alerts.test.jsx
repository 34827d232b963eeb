import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { act } from 'react';
import { Linking, Modal, Platform } from 'react-native';
import { timeOf } from '@/src/lib/time/days';
import { responseTo, system } from './notifications-double';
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

// Android 14 is the first that makes the user allow exact alarms.
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const module = jest.requireActual('react-native/Libraries/Utilities/Platform');
  Object.defineProperty(module.default, 'Version', { value: 34 });
  return module;
});

const isAndroid = Platform.OS === 'android';

async function scheduled() {
  await wait(1000);
  expect(system.refused).toEqual([]);
  return [...system.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
}

const completion = () => screen.findByTestId('completion');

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
  await press(/^Done/);
  expect(await firstTime()).toBe('13:00');

  const [next] = await scheduled();
  await act(async () => system.tap(next));
  expect(await completion()).toHaveTextContent(/13:00/);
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

test('after “Not now”, the first reminder asks again', async () => {
  await launchAsNewUser('Not now');
  expect(system.status).toBe('undetermined');
  await createProtocolAt('1000');
  expect(await firstTime()).toBe('10:00');
});

test('a prompt that is put off again leaves a notice on Protocols, which asks', async () => {
  system.answer = 'undetermined';
  await launchAsNewUser('Not now');
  await createProtocolAt('1000');
  expect(await scheduled()).toEqual([]);
  system.answer = 'granted';
  await press('Protocols', 'tab');
  await press(/Reminders will not alert you/);
  expect(await firstTime()).toBe('10:00');
  expect(screen.queryByText(/will not alert you/)).toBeNull();
});

test('where channels are rejected, as in Expo Go, the prompt and the alerts still come', async () => {
  system.rejectsChannels = true;
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  expect(await firstTime()).toBe('10:00');
});

test('only Android warns of late reminders, until its own setting says they are allowed', async () => {
  const warns = () => Boolean(screen.queryByText(/may come late/));
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  await press('Protocols', 'tab');
  await scheduled();
  for (const allowsExact of isAndroid ? [false, true] : []) {
    Object.assign(system, { allowsExact, alarms: new Set() });
    await press(/may come late/);
    await wait();
    expect(system.intents.pop()).toEqual({
      action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      data: 'package:app.peptideusagetracker',
    });
    expect([warns(), system.alarms.size]).toEqual([!allowsExact, 60]);
  }
  await relaunch();
  await press('Protocols', 'tab');
  await wait();
  expect(warns()).toBe(false);
});

describe('“Remind me later” on an alert', () => {
  async function deliverFirstAlert() {
    await launchAsNewUser('Allow reminders');
    await createProtocolAt('1000');
    const [request] = await scheduled();
    system.scheduled.delete(request.identifier);
    jest.setSystemTime(Date.parse('2027-01-06T10:05:00Z'));
    return request;
  }

  test('alerts again and logs nothing, also when it starts the app', async () => {
    const request = await deliverFirstAlert();
    screen.unmount();
    system.lastResponse = responseTo(request, 'Remind me later');
    await launch();
    expect(await screen.findByText('You will be reminded at 10:35')).toBeOnTheScreen();
    expect(await firstTime()).toBe('10:35');
    expect(system.dismissed).toEqual([request.identifier]);
    expect(screen.getByRole('button', { name: /^Done/ })).toBeOnTheScreen();
  });

  test('shows a dose that has been taken since, and sets no alert', async () => {
    const request = await deliverFirstAlert();
    await relaunch();
    await press(/^Done/);
    await act(async () => system.tap(request, 'Remind me later'));
    expect(await screen.findByLabelText('Dose')).toBeOnTheScreen();
    expect(await firstTime()).toBe('10:00');
  });
});

test('a tap over an open sheet closes the sheet', async () => {
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  const [request] = await scheduled();
  await press('Protocols', 'tab');
  await press(/^More for/);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  await act(async () => system.tap(request));
  await completion();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('a question answered after a tap closes the form that asked it, not the alert’s', async () => {
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  const [request] = await scheduled();
  await openNewProtocol();
  await press('Back');
  await act(async () => system.tap(request));
  await completion();
  await answerAlert('Leave');
  await wait();
  expect(await completion()).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('tab', { name: 'Protocols', selected: true })).toBeOnTheScreen();
});

test.each([
  ['a reorder alert', { peptideId: 'any' }],
  ['the alert of a vial that is gone', { vialId: 'gone' }],
])('%s opens Inventory, from any screen', async (_alert, data) => {
  await launchAsNewUser();
  await press('History');
  await act(async () => system.tap({ identifier: 'stock', content: { data } }));
  expect(await screen.findByRole('tab', { name: 'Inventory', selected: true })).toBeOnTheScreen();
});

test('the alert of a shared syringe opens all its doses', async () => {
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('1000');
  await press('Protocols', 'tab');
  await press('Create protocol');
  await pickPeptide('TB-500');
  await type('Dose', '500');
  await type('Time 1', '1000');
  await press(/BPC-157/, 'checkbox');
  await press('Save protocol');
  const [request, next] = await scheduled();
  expect(next.trigger.date).toBeGreaterThan(request.trigger.date);
  await act(async () => system.tap(request));
  expect(await screen.findByLabelText('Dose 2')).toBeOnTheScreen();
});

test('with notifications denied, Done works and Settings leads to the phone’s', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  system.answer = 'denied';
  await launchAsNewUser('Allow reminders');
  await createProtocolAt('0901');
  await press(/^Done/);
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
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
  system.lastResponse = responseTo(request);
  await launch();
  await act(async () => system.tap(request));
  expect(await completion()).toHaveTextContent(/Completes today’s dose/);
  await press('Back');
  expect(screen.queryByText('Log Dose')).toBeNull();
});

test('a use-by date within a week alerts at once, and not again after a restart', async () => {
  await launchAsNewUser('Allow reminders');
  await press('Inventory', 'tab');
  await press('Add vial');
  await pickPeptide('BPC-157');
  await type('Vial amount', '5');
  await press(/open/, 'switch');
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
  const picker = isAndroid ? null : screen.UNSAFE_getByType('DateTimePicker');
  const props = picker?.props ?? DateTimePickerAndroid.open.mock.lastCall[0];
  expect(props).toMatchObject({ timeZoneName: 'UTC', value: new Date('2027-01-06T12:00:00Z') });

  const picked = new Date('2027-07-02T12:00:00Z');
  if (isAndroid) await act(async () => props.onValueChange({}, picked));
  else {
    fireEvent(picker, 'valueChange', {}, picked);
    await press('Use this date');
  }
  expect(screen.getByText('2 Jul 2027')).toBeOnTheScreen();
});
