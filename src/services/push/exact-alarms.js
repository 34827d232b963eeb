// Only Android makes the user allow exact alarms: see exact-alarms.android.js.
export const NEEDS_EXACT_ALARMS = false;

export const mayBeLate = async () => false;

export const openExactAlarmSetting = null;
