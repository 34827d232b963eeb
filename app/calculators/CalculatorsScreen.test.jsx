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
