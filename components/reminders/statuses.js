export const STATUSES = {
  completed: { text: 'Completed', tone: 'good', fill: 'goodFill', icon: 'checkmark-circle' },
  skipped: { text: 'Skipped', tone: 'muted', fill: 'neutralFill', icon: 'remove-circle' },
  missed: { text: 'Missed', tone: 'alarm', fill: 'alarmFill', icon: 'close-circle' },
  due: { text: 'Due', tone: 'caution', fill: 'cautionFill', icon: 'time' },
  pending: { text: 'Upcoming', tone: 'accent', fill: 'accentFill', icon: 'ellipse' },
};
