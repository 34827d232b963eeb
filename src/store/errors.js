/** Saved data that is damaged, or that a newer version wrote. It is never overwritten. */
export class UnreadableData extends Error {
  constructor(message = 'Some of the saved data is damaged and cannot be read.') {
    super(message);
  }
}

export class NewerData extends UnreadableData {
  constructor() {
    super('A newer version of the app saved this data. Update the app.');
  }
}

export class FailedSave extends Error {
  constructor(cause) {
    const full = /quota|full|space/i.test(`${cause.name} ${cause.message}`);
    const reason = full
      ? 'The storage for this app is full. Free some space, then try again.'
      : 'The device could not write to its storage. Try again.';
    super(`${reason} Your earlier data is safe.`, { cause });
  }
}
