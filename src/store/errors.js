/** Saved data that this version cannot use as it lies. It is never overwritten unasked. */
export class UnreadableData extends Error {}

export class DamagedData extends UnreadableData {
  constructor() {
    super('Some of the saved data is damaged and cannot be read.');
  }
}

export class NewerData extends UnreadableData {
  constructor() {
    super('A newer version of the app saved this data. Update the app.');
  }
}

export const isStorageFull = ({ name, message }) => /quota|full|space/i.test(`${name} ${message}`);

function remedyFor(cause, replacesAll) {
  if (!isStorageFull(cause)) return 'The device could not write to its storage. Try again.';
  // A browser's limit is its own, so freeing space on the device would not help.
  if (cause.name !== 'QuotaExceededError') {
    return 'The device’s storage is full. Free some space on it, then try again.';
  }
  return replacesAll
    ? 'The storage for this app is full: it cannot hold the old and the new records at once. In Settings, export a copy, delete all local data, then restore.'
    : 'The storage for this app is full. Export a copy in Settings, then delete some old doses to make room.';
}

export class FailedSave extends Error {
  constructor(cause, { replacesAll = false } = {}) {
    super(`${remedyFor(cause, replacesAll)} Your earlier data is safe.`, { cause });
    this.lacksRoom = isStorageFull(cause);
  }
}
