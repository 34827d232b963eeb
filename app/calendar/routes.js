import { CalendarScreen } from './CalendarScreen';

export const routes = {
  Calendar: { screen: CalendarScreen, path: 'calendar' },
};
