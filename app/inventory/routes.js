import { CorrectAmountScreen } from './CorrectAmountScreen';
import { RestockScreen } from './RestockScreen';
import { StartVialScreen } from './StartVialScreen';
import { VialFormScreen } from './VialFormScreen';
import { VialScreen } from './VialScreen';

export const routes = {
  Vial: { screen: VialScreen, path: 'vials/:vialId' },
  VialForm: { screen: VialFormScreen, path: 'edit-vial/:vialId?' },
  StartVial: { screen: StartVialScreen, path: 'vials/:vialId/start' },
  Restock: { screen: RestockScreen, path: 'vials/:vialId/restock' },
  CorrectAmount: { screen: CorrectAmountScreen, path: 'vials/:vialId/correct' },
};
