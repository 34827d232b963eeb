import { screen } from '@testing-library/react-native';
import { act } from 'react';
import { timeOf } from '@/src/lib/time/days';
import { system } from './notifications-double';
import { answerAlert, launchAsNewUser, pickPeptide, press, type } from './phone';

async function scheduled() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(system.refused).toEqual([]);
  return [...system.scheduled.values()].sort((a, b) => a.trigger.date - b.trigger.date);
}

const firstTime = async () => timeOf((await scheduled())[0].trigger.date);

test('what is scheduled follows a protocol of five doses a day through its life', async () => {
  await launchAsNewUser('Allow reminders');
  await press('Protocols', 'tab');
  await press('Create protocol');
  await pickPeptide('BPC-157');
  await type('Dose', '250');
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
