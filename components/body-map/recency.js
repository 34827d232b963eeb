// `fill` names a palette colour.
export const RECENCIES = {
  recent: { label: 'Under 3 days', fill: 'alarmFill' },
  resting: { label: '3 to 6 days', fill: 'cautionFill' },
  rested: { label: '7 days or more', fill: 'goodFill' },
  unused: { label: 'Never used', fill: 'neutralFill' },
};
