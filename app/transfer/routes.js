import { EarlierDosesScreen } from './EarlierDosesScreen';
import { ImportScreen } from './ImportScreen';
import { SummaryScreen } from './SummaryScreen';

export const routes = {
  Import: { screen: ImportScreen, path: 'import' },
  EarlierDoses: { screen: EarlierDosesScreen, path: 'protocols/:protocolId/earlier-doses' },
  Summary: { screen: SummaryScreen, path: 'summary' },
};
