import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  dialogText,
  keyboard,
  launchAsNewUser,
  pickPeptide,
  press,
  type,
  wait,
} from '@/test/phone';

beforeEach(async () => {
  await launchAsNewUser();
  await press('Calculators');
  await screen.findByLabelText('Vial amount');
  await keyboard('keyboardDidShow');
  await type('Vial amount', '10');
  await type('Diluent', '3');
});

test('while the keyboard is up, the result is repeated above it and never outlives its inputs', async () => {
  expect(screen.getByTestId('keyboard-echo')).toHaveTextContent('≈ 3,333 mcg/mL');
  await type('Dose', '250');
  expect(screen.getByTestId('keyboard-echo')).toHaveTextContent(
    '7.5 units on a U-100 syringe · 1 warning',
  );
  await type('Diluent', '');
  expect(screen.queryByTestId('keyboard-echo')).toBeNull();

  await type('Diluent', '4');
  await keyboard('keyboardDidHide');
  expect(screen.queryByTestId('keyboard-echo')).toBeNull();
  expect(screen.getByRole('img', { name: /drawn to 10 units of 100 units/ })).toBeOnTheScreen();
});

test('a screen reader hears the result, or the error, once the typing pauses', async () => {
  const announce = AccessibilityInfo.announceForAccessibility.mockClear();
  for (const text of ['2', '20', '200']) await type('Dose', text);
  await wait(1000);
  await type('Diluent', '-1');
  await wait(1000);
  expect(announce.mock.calls.flat()).toEqual([
    '6 units on a U-100 syringe',
    expect.stringContaining('Diluent'),
  ]);
});

test('closing Save to vial asks once something is entered', async () => {
  await press('Save to vial');
  await pickPeptide('BPC-157');
  await press('Close');
  expect(dialogText()).toContain('Leave without saving?');
});

test('a question about a figure shows above the keyboard, and its answer brings the result', async () => {
  await type('Vial amount', '5000');
  expect(screen.getByTestId('keyboard-echo')).toHaveTextContent('Which unit?');
  await press('5,000 mcg');
  expect(screen.getByTestId('concentration')).toHaveTextContent('≈ 1,667 mcg/mL');
});

test('a figure is not questioned while it is still being typed', async () => {
  await press('Mixing and draw', 'radio');
  for (const text of ['2', '25']) {
    await type('Concentration', text);
    await wait(300);
    expect(screen.queryByTestId(/doubt|keyboard-echo/)).toBeNull();
  }
  await wait(1000);
  expect(screen.getByTestId('doubt')).toHaveTextContent(/25 mg\/mL or 25 mcg\/mL/);
  await type('Concentration', '2');
  expect(screen.getByTestId('doubt')).toHaveTextContent(/2 mg\/mL or 2 mcg\/mL/);
});

test('nor is a unit that is half typed', async () => {
  for (const text of ['2', '2m']) await type('Dose', text);
  expect(screen.queryByText(/is not a unit/)).toBeNull();
  await wait(1000);
  expect(screen.getByText(/“m” is not a unit/)).toBeOnTheScreen();
});

test('a liquid’s label and a dose in units are saved and logged', async () => {
  await press('Liquid', 'radio');
  await type('Strength', '10');
  await type('Liquid in the vial', '2');
  await press('units', 'radio');
  await type('Dose', '25');
  await press('Save to vial');
  await pickPeptide('Tirzepatide');
  await press('Save vial');
  await press('Log this dose');
  await press('Save dose');
  expect(screen.getByTestId('linked-vial')).toHaveTextContent(/17.5 mg left of 20 mg · 10 mg\/mL/);
});
