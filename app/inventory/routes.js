import { CorrectAmountScreen, LostLiquidScreen } from './AmountScreens';
import { FinishedVialsScreen } from './FinishedVialsScreen';
import { NeedsScreen } from './NeedsScreen';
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
  LostLiquid: { screen: LostLiquidScreen, path: 'vials/:vialId/lost' },
  FinishedVials: { screen: FinishedVialsScreen, path: 'finished-vials' },
  Needs: { screen: NeedsScreen, path: 'needs' },
};
