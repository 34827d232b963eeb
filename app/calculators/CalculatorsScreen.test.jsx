import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { StoreContext } from '@/context/data';
import { DialogsProvider } from '@/context/dialogs';
import { claimRevision } from '@/src/services/other-tabs';
import { createStore } from '@/src/store/store';
import { CalculatorsScreen } from './CalculatorsScreen';

const Stack = createNativeStackNavigator();

async function openCalculators() {
  render(
    <StoreContext value={createStore({ storage: AsyncStorage, claimRevision })}>
      <DialogsProvider>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Calculators" component={CalculatorsScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </DialogsProvider>
    </StoreContext>,
  );
  // The icon font loads after the first render.
  await act(async () => {});
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { height: 300, screenY: 500 } }),
  );

test('while the keyboard is up, the result is repeated above it and never outlives its inputs', async () => {
  await openCalculators();
  await keyboard('keyboardDidShow');
  type('Vial amount', '10');
  type('Diluent', '3');
  expect(screen.getByTestId('keyboard-echo')).toHaveTextContent('≈ 3,333 mcg/mL');
  type('Dose', '250');
  expect(screen.getByTestId('keyboard-echo')).toHaveTextContent(
    '7.5 units on a U-100 syringe · 1 warning',
  );
  type('Diluent', '');
  expect(screen.queryByTestId('keyboard-echo')).toBeNull();

  type('Diluent', '4');
  await keyboard('keyboardDidHide');
  expect(screen.queryByTestId('keyboard-echo')).toBeNull();
  expect(screen.getByRole('img', { name: /drawn to 10 units of 100 units/ })).toBeOnTheScreen();
});
