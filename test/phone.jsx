import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { Alert, DeviceEventEmitter, Platform } from 'react-native';
import { act } from 'react';
import { App } from '@/app/App';
import { greedyRows } from './phone-layout';

// A phone set up in Britain, in the shapes that the library's native modules answer with.
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
  getLocales: jest.fn(() => [{ measurementSystem: 'uk' }]),
}));

/** Presses a control, and checks that what follows would lay out as it does in a browser. */
export const press = async (name, role = 'button') => {
  const [control] = await screen.findAllByRole(role, { name });
  // A press can wait on a dialog, so it is not awaited itself.
  await act(async () => void fireEvent.press(control));
  expect(greedyRows(screen.toJSON())).toEqual([]);
};

/** From Today, opens one of the screens that have no shortcut. */
export async function openFromMenu(name) {
  await press('Menu');
  await press(name);
}

export const type = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

export const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

export const KEYBOARD_HEIGHT = 300;

export const keyboard = (event) =>
  act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { height: KEYBOARD_HEIGHT, screenY: 500 } }),
  );

const isSystemAlert = Platform.OS === 'ios';

/** The title, message and buttons of the dialog that is open, as one text. Null if there is none. */
export function dialogText() {
  if (isSystemAlert) {
    const [title, message, buttons] = Alert.alert.mock.lastCall ?? [];
    return title ? [title, message, ...buttons.map(({ text }) => text)].join(' ') : null;
  }
  const dialog = screen.queryByTestId('dialog');
  const texts = dialog && within(dialog).getAllByText(/./);
  return texts?.map(({ props }) => props.children).join(' ') ?? null;
}

/** Presses a button on the dialog that is open. */
export async function answerAlert(name) {
  if (isSystemAlert) {
    const { onPress } = Alert.alert.mock.lastCall[2].find(({ text }) => text === name);
    Alert.alert.mockClear();
    return act(async () => onPress());
  }
  const button = within(await screen.findByTestId('dialog')).getByRole('button', { name });
  return act(async () => void fireEvent.press(button));
}

export async function launch() {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation(() => {})
    .mockClear();
  render(<App />);
  await act(async () => {});
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function launchAsNewUser(permission = 'Not now') {
  await launch();
  await press('Accept and continue');
  await press(permission);
}

export async function pickPeptide(name) {
  await press(/^Peptide:/);
  await type('Search peptides', name);
  await press(new RegExp(`^${name}`));
}

export async function mixVial() {
  await press('Calculators');
  await type('Vial amount', '5');
  await type('Diluent', '2');
  await press('Save to vial');
  await pickPeptide('BPC-157');
  await press('Save vial');
  await press('Back');
}
