import { applicationId } from 'expo-application';
import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { storage } from '../storage';

const KEY = 'alerts/exact-allowed';

// From Android 14, alarms are inexact until the user allows "Alarms & reminders".
export const NEEDS_EXACT_ALARMS = Platform.Version >= 34;

export const mayBeLate = async () => NEEDS_EXACT_ALARMS && !(await storage.getItem(KEY));

/** expo-notifications cannot read the setting, so the answer that its screen gives is kept. */
export async function openExactAlarmSetting() {
  const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${applicationId}`,
  });
  await (resultCode === ResultCode.Success ? storage.setItem(KEY, 'yes') : storage.removeItem(KEY));
}
