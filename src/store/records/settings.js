import { site } from './common';
import { table } from './declare';
import { flag, instant, list, name, oneOf, optional, text, time, whole } from './kinds';

export const REORDER_LEAD_DAYS = { least: 0, most: 365 };

/** Declared like a table, though there is only ever one record of it. */
export const settings = table({
  fields: {
    disclaimerAcceptedAt: optional(instant),
    analyticsOptIn: optional(flag, false),
    crashOptIn: optional(flag, false),
    weightUnit: optional(oneOf('kg', 'lb'), 'kg'),
    syringeId: optional(text),
    excludedSiteIds: optional(list(site), []),
    usualTime: optional(time, '08:00'),
    detailedNotifications: optional(flag, false),
    reorderLeadDays: optional(whole(REORDER_LEAD_DAYS.least, REORDER_LEAD_DAYS.most), 14),
    lastExportedAt: optional(instant),
    seenBadgeCodes: optional(list(name)),
    // True from accepting the notice until the question about reminders is answered.
    mustAskForReminders: optional(flag, false),
    exportOfferDismissedAt: optional(instant),
  },
  // A restore takes this from the file's own `exportedAt`.
  file: { omit: ['lastExportedAt'] },
});
