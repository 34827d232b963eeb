import { screen } from '@testing-library/react-native';
import { DAY, dayOf, weekdayOf } from '@/src/lib/time/days';
import {
  answerAlert,
  dialogText,
  launchAsNewUser,
  pickPeptide,
  press,
  relaunch,
  type,
} from './phone';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

async function openEditor() {
  await launchAsNewUser();
  await press('Protocols', 'tab');
  await press('Create protocol');
  await pickPeptide('BPC-157');
  await type('Dose', '250');
}

test('steps and a time typed with pm are saved, and are there after a restart', async () => {
  await openEditor();
  await press('Add a step');
  await type('Step 1 length', '2');
  await type('Step 2 dose', '500');
  await type('Time 1', '9:30 pm');
  await press('Save protocol');

  await relaunch();
  await press('Protocols', 'tab');
  const card = await screen.findByTestId('protocol-card');
  expect(card).toHaveTextContent(/Step 1 of 2 · then 500 mcg/);
  expect(card).toHaveTextContent(/Daily at 21:30/);
});

test('a weekly dose taken two days early offers to move the schedule', async () => {
  await openEditor();
  await press('Weekly', 'radio');
  await press(WEEKDAYS[weekdayOf(dayOf(Date.now() + 2 * DAY))], 'checkbox');
  await press('Save protocol');

  await press('Today', 'tab');
  await press('Log a dose');
  await press('Save dose');
  expect(dialogText()).toContain('2 days early');
  await answerAlert(dialogText().match(/Move to \w+: next \w+ \d+ \w+( \d{4})?/)[0]);
  await press('Protocols', 'tab');
  const today = WEEKDAYS[weekdayOf(dayOf(Date.now()))];
  expect(screen.getByTestId('protocol-card')).toHaveTextContent(new RegExp(`Every ${today}`));
});
