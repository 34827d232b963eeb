import { AchievementsScreen } from '../achievements/AchievementsScreen';
import { BodyMapScreen } from '../body-map/BodyMapScreen';
import { CalculatorsScreen } from '../calculators/CalculatorsScreen';
import { CalendarScreen } from '../calendar/CalendarScreen';
import { CheckInScreen } from '../check-in/CheckInScreen';
import { FeedScreen } from '../community/FeedScreen';
import { PostScreen } from '../community/PostScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { CorrectAmountScreen } from '../inventory/CorrectAmountScreen';
import { InventoryScreen } from '../inventory/InventoryScreen';
import { RestockScreen } from '../inventory/RestockScreen';
import { StartVialScreen } from '../inventory/StartVialScreen';
import { VialFormScreen } from '../inventory/VialFormScreen';
import { VialScreen } from '../inventory/VialScreen';
import { LibraryEntryScreen } from '../library/LibraryEntryScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { LogScreen } from '../log/LogScreen';
import { ProtocolEditorScreen } from '../protocols/ProtocolEditorScreen';
import { ProtocolsScreen } from '../protocols/ProtocolsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TodayScreen } from '../today/TodayScreen';

export const TABS = {
  Today: { screen: TodayScreen, path: 'today', icon: 'today' },
  Protocols: { screen: ProtocolsScreen, path: 'protocols', icon: 'repeat' },
  Inventory: { screen: InventoryScreen, path: 'inventory', icon: 'flask' },
  Insights: { screen: InsightsScreen, path: 'insights', icon: 'stats-chart' },
};

export const STACKED = {
  Calculators: { screen: CalculatorsScreen, path: 'calculators/:kind?' },
  ProtocolEditor: { screen: ProtocolEditorScreen, path: 'edit-protocol/:protocolId?' },
  Calendar: { screen: CalendarScreen, path: 'calendar' },
  Achievements: { screen: AchievementsScreen, path: 'achievements' },
  Log: { screen: LogScreen, path: 'log' },
  History: { screen: HistoryScreen, path: 'history' },
  BodyMap: { screen: BodyMapScreen, path: 'body-map' },
  CheckIn: { screen: CheckInScreen, path: 'check-in' },
  Vial: { screen: VialScreen, path: 'vials/:vialId' },
  VialForm: { screen: VialFormScreen, path: 'edit-vial/:vialId?' },
  StartVial: { screen: StartVialScreen, path: 'vials/:vialId/start' },
  Restock: { screen: RestockScreen, path: 'vials/:vialId/restock' },
  CorrectAmount: { screen: CorrectAmountScreen, path: 'vials/:vialId/correct' },
  Library: { screen: LibraryScreen, path: 'library' },
  LibraryEntry: { screen: LibraryEntryScreen, path: 'library/:entryId' },
  Community: { screen: FeedScreen, path: 'community' },
  Post: { screen: PostScreen, path: 'community/posts/:postId' },
  Settings: { screen: SettingsScreen, path: 'settings' },
};
