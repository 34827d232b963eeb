import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { SPANS, storedHistory } from '@/bench/support/stored-history';
import { headingOf, SCREENS, SCREENS_OF_RECORDS } from '@/e2e/support/screens';
import { launch, press } from './phone';

test.each(Object.entries({ ...SCREENS, ...SCREENS_OF_RECORDS }))(
  '%s opens on a phone',
  async (name, controls) => {
    await AsyncStorage.multiSet(await storedHistory(SPANS['One week']));
    await launch();
    for (const control of controls) await press(control, /^(tab|button|radio)$/);
    const headings = await screen.findAllByRole('heading');
    const titles = headings.filter(({ props }) => props['aria-level'] === 1);
    expect(titles.at(-1)).toHaveTextContent(headingOf(name));
  },
);
