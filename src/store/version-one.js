import { upgradeTables } from './integrity';
import { TABLES } from './schema';
import { buildState } from './state';
import { Table } from './table';

// Version 1 saved rows in this order of columns, less any of these defaults at their end.
const COLUMNS = {
  peptides: {
    id: null,
    name: '',
    isCustom: true,
    halfLifeHours: null,
    libraryEntryId: null,
    parts: [],
  },
  vials: {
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
  protocols: {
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
  reminders: {
    id: null,
    date: null,
    time: null,
    dueAt: 0,
    protocolId: null,
    doseLogId: null,
    status: 'completed',
  },
  wellnessEntries: {
    id: null,
    date: null,
    mood: null,
    energy: null,
    sleepQuality: null,
    sleepHours: null,
    weightKg: null,
    symptoms: [],
  },
  badges: { id: null, code: null, earnedAt: null },
  doseLogs: {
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
};

function recordsOf(table, pages = new Map()) {
  const names = Object.keys(COLUMNS[table]);
  return [...pages.values()].flatMap((page) =>
    JSON.parse(page.text).map((row) => ({
      ...COLUMNS[table],
      ...Object.fromEntries(row.map((value, index) => [names[index], value])),
    })),
  );
}

/** The state in a version 1 store, given its pages by table. */
export function readVersionOne(settings, pages) {
  const tables = upgradeTables(
    Object.fromEntries(Object.keys(TABLES).map((name) => [name, recordsOf(name, pages[name])])),
  );
  return buildState(settings, (name, schema) => new Table(schema).change({ add: tables[name] }));
}
