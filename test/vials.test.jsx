import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { answerAlert, dialogText, launchAsNewUser, pickPeptide, press, type } from './phone';

async function addThreeVials() {
  await launchAsNewUser();
  await press('Inventory', 'tab');
  await press('Add vial');
  await pickPeptide('BPC-157');
  await type('Vial amount', '5');
  await type('How many', '3');
  await press(/open/, 'switch');
  await type('Diluent', '2,5');
  await press('Save vial');
}

test('a loss, a discard and the next vial, on a phone', async () => {
  await addThreeVials();
  await press(/^More for .*mixed/);
  await press('Lost liquid');
  await type('Amount lost', '0,5');
  await press('Take it off the vial');
  expect(await screen.findByTestId('vial-left')).toHaveTextContent('4 mg');

  await press(/^More for .*sealed/);
  await press('Discard');
  expect(dialogText()).toContain('You have 2 sealed vials like this one.');
  await answerAlert('Discard one');

  await press('Start using');
  expect((await screen.findByLabelText('Diluent')).props.value).toBe('2.5');
  await press('Start this vial');
  expect(await screen.findAllByTestId('vial-left')).toHaveLength(2);
});

test('what is needed goes to the share sheet as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await addThreeVials();
  await press('Protocols', 'tab');
  await press(/^(Create|New) protocol/);
  await type('Dose', '250');
  await press('Save protocol');
  await press('Inventory', 'tab');
  await press(/^What do I need/);
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Vials: 1 in use and 1 sealed × 5 mg\nDiluent: 2.5 mL'),
  });
});
