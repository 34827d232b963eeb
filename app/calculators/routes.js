import { CalculatorsScreen } from './CalculatorsScreen';

export const routes = {
  Calculators: { screen: CalculatorsScreen, path: 'calculators/:kind?' },
};
