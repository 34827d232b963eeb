import { recordsFromRows } from '../page';
import { isLongAmount, shorten } from '../records/long-amounts';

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

// Only these fields hold what the user typed, which stays as it is even if it reads as a number.
const TYPED_TEXT = ['name', 'note', 'tag'];

function withShortAmounts(value, key) {
  if (Array.isArray(value)) return value.map((item) => withShortAmounts(item, key));
  if (isLongAmount(value) && !TYPED_TEXT.includes(key)) return shorten(value);
  if (!value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([name, inner]) => [name, withShortAmounts(inner, name)]),
  );
}

/** The records on a page of version 1, not yet upgraded. Undefined if the page is damaged. */
export function versionOneRecords(table, text) {
  try {
    const rows = JSON.parse(text);
    if (!rows.length || !rows.every(Array.isArray)) return undefined;
    const records = recordsFromRows(rows, Object.keys(COLUMNS[table]), COLUMNS[table]);
    return /\d{20}/.test(text) ? withShortAmounts(records) : records;
  } catch {
    return undefined;
  }
}
