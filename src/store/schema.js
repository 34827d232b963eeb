import { countOutcomes, dayOutcomes } from '@/src/lib/progress/outcomes';
import { monthOf } from '@/src/lib/time/days';

export const FORMAT_VERSION = 1;

export const DEFAULT_SETTINGS = {
  disclaimerAcceptedAt: null,
  analyticsOptIn: false,
  crashOptIn: false,
  weightUnit: 'kg',
  syringeId: null,
  excludedSiteIds: [],
  usualTime: '08:00',
  detailedNotifications: false,
};

// In UTC, so that a record's page is the same in every time zone.
const utcMonthOf = (instant) => monthOf(new Date(instant).toISOString());
const onePage = () => 'all';

/*
 * A record is saved as a row of its `columns` in this order, less any defaults at its end, so a new
 * column goes last. Amounts are exact text, instants are milliseconds, and days are "YYYY-MM-DD".
 * Records sort by `orderBy`, and `pageOf(that value, record)` names the page they are saved on.
 * The root keeps each page's `summarise` and `tally`, so that those can be read without the page.
 */
export const TABLES = {
  peptides: {
    orderBy: 'name',
    pageOf: onePage,
    columns: {
      id: null,
      name: '',
      isCustom: true,
      halfLifeHours: null,
      libraryEntryId: null,
      parts: [],
    },
  },
  vials: {
    orderBy: 'createdAt',
    pageOf: (createdAt, { state }) =>
      state === 'on_hand' || state === 'in_use' ? 'open' : utcMonthOf(createdAt).slice(0, 4),
    columns: {
      id: null,
      peptideId: null,
      state: 'on_hand',
      createdAt: 0,
      unit: 'mg',
      total: null,
      balance: null,
      lowStockThreshold: null,
      diluentMl: null,
      concentration: null,
      reconstitutedAt: null,
      expiresAt: null,
      printedExpiry: null,
      syringeId: null,
      deadSpaceMl: null,
      iuPerMg: null,
      price: null,
      corrections: [],
      topUps: [],
      alerted: [],
      useBy: null,
      useWithinDays: null,
    },
  },
  protocols: {
    orderBy: 'createdAt',
    pageOf: onePage,
    columns: {
      id: null,
      name: '',
      peptideId: null,
      dose: null,
      unit: 'mcg',
      part: null,
      scheduleType: 'daily',
      times: [],
      startDate: null,
      status: 'active',
      createdAt: 0,
      plannedThrough: null,
      endDate: null,
      weekdays: [],
      cycleOnDays: 0,
      cycleOffDays: 0,
      customDates: [],
      everyNDays: null,
      pausedAt: null,
      resumedAt: null,
      doseChangedAt: null,
    },
  },
  reminders: {
    orderBy: 'date',
    pageOf: monthOf,
    summarise: dayOutcomes,
    tally: countOutcomes,
    columns: {
      id: null,
      date: null,
      time: null,
      dueAt: 0,
      protocolId: null,
      doseLogId: null,
      status: 'completed',
    },
  },
  wellnessEntries: {
    orderBy: 'date',
    pageOf: (date) => date.slice(0, 4),
    columns: {
      id: null,
      date: null,
      mood: null,
      energy: null,
      sleepQuality: null,
      sleepHours: null,
      weightKg: null,
      symptoms: [],
    },
  },
  badges: {
    orderBy: 'earnedAt',
    pageOf: onePage,
    columns: { id: null, code: null, earnedAt: null },
  },
  doseLogs: {
    orderBy: 'takenAt',
    pageOf: utcMonthOf,
    columns: {
      id: null,
      takenAt: 0,
      peptideId: null,
      amount: null,
      unit: 'mcg',
      siteId: null,
      vialId: null,
      deducted: null,
      volumeMl: null,
      protocolId: null,
      note: '',
      syringeId: null,
      part: null,
      iuPerMg: null,
    },
  },
};
