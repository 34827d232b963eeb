import { useNavigation } from '@react-navigation/native';
import { handOverToLog } from '@/src/lib/calculators/handover';

/** Gives a function that opens Log Dose on the draws of one injection, each {plan, stocked, peptide}. */
export function useOpenLog() {
  const navigation = useNavigation();
  return (...draws) =>
    navigation.navigate('Log', {
      draws: draws.map(({ plan, ...source }) => handOverToLog(plan, source)),
    });
}
