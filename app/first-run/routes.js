import { FirstReminderScreen } from './FirstReminderScreen';

export const routes = {
  FirstReminder: { screen: FirstReminderScreen, path: 'first-reminder' },
};
