import { AchievementsScreen } from './AchievementsScreen';

export const routes = {
  Achievements: { screen: AchievementsScreen, path: 'achievements' },
};
