import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { SPANS, storedHistory } from '@/bench/support/stored-history';
import { SCREENS, SCREENS_OF_RECORDS } from '@/e2e/support/screens';
import { launch, press } from './phone';

test.each(Object.entries({ ...SCREENS, ...SCREENS_OF_RECORDS }))(
  '%s opens on a phone',
  async (_, controls) => {
    await AsyncStorage.multiSet(await storedHistory(SPANS['One week']));
    await launch();
    for (const name of controls) await press(name, /^(tab|button|radio)$/);
    expect(screen.getAllByRole('heading')[0]).not.toHaveTextContent(/wrong/);
  },
);
