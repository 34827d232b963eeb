import { useNavigation } from '@react-navigation/native';
import { handOverToLog } from '@/src/lib/calculators/handover';

/** Gives a function that opens Log Dose on each {plan, saved} of one injection in turn. */
export function useOpenLog() {
  const navigation = useNavigation();
  return (...draws) => {
    const [first, ...laterDraws] = draws.map(
      ({ plan, saved }) => handOverToLog(plan, saved).params,
    );
    navigation.navigate('Log', { ...first, laterDraws });
  };
}
