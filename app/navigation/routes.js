import { routes as achievements } from '../achievements/routes';
import { routes as bodyMap } from '../body-map/routes';
import { routes as calculators } from '../calculators/routes';
import { routes as calendar } from '../calendar/routes';
import { routes as checkIn } from '../check-in/routes';
import { routes as community } from '../community/routes';
import { routes as firstRun } from '../first-run/routes';
import { routes as history } from '../history/routes';
import { InsightsScreen } from '../insights/InsightsScreen';
import { InventoryScreen } from '../inventory/InventoryScreen';
import { routes as inventory } from '../inventory/routes';
import { routes as library } from '../library/routes';
import { routes as log } from '../log/routes';
import { ProtocolsScreen } from '../protocols/ProtocolsScreen';
import { routes as protocols } from '../protocols/routes';
import { routes as settings } from '../settings/routes';
import { TodayScreen } from '../today/TodayScreen';
import { routes as transfer } from '../transfer/routes';

export const TABS = {
  Today: { screen: TodayScreen, path: 'today', icon: 'today' },
  Protocols: { screen: ProtocolsScreen, path: 'protocols', icon: 'repeat' },
  Inventory: { screen: InventoryScreen, path: 'inventory', icon: 'flask' },
  Insights: { screen: InsightsScreen, path: 'insights', icon: 'stats-chart' },
};

export const STACKED = {
  ...achievements,
  ...bodyMap,
  ...calculators,
  ...calendar,
  ...checkIn,
  ...community,
  ...firstRun,
  ...history,
  ...inventory,
  ...library,
  ...log,
  ...protocols,
  ...settings,
  ...transfer,
};
