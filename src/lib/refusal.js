/** Input that an action turns down. Its message is for the user, and may belong to a form's `field`. */
export class Refusal extends Error {
  constructor(message, { field } = {}) {
    super(message);
    this.field = field;
  }
}

export function refuseIf(condition, message, options) {
  if (condition) throw new Refusal(message, options);
}

/** The record, or a refusal if it was deleted while a screen still showed it. */
export function existing(record, noun) {
  refuseIf(!record, `This ${noun} no longer exists.`);
  return record;
}
