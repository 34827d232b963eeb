import { screen } from '@testing-library/react-native';
import { launchAsNewUser, pickPeptide, press, relaunch, type } from './phone';

test('a label and a prescription are typed as printed, and 17.5 mg is left after a restart', async () => {
  await launchAsNewUser();
  await press('Inventory', 'tab');
  await press('Add vial');
  await press('Liquid', 'radio');
  await pickPeptide('Tirzepatide');
  await type('Strength', '10 mg/mL');
  await type('Liquid in the vial', '2 mL');
  await press(/open/, 'switch');
  await press('Save vial');

  await press('Today', 'tab');
  await press('Log a dose');
  await type('Dose', '25 units');
  expect(screen.getByTestId('draw-units')).toHaveTextContent('25 units');
  expect(screen.getByTestId('draw-dose')).toHaveTextContent('2.5 mg');
  await press('Save dose');

  await relaunch();
  await press('Inventory', 'tab');
  expect(screen.getByTestId('vial-left')).toHaveTextContent('17.5 mg');
});
