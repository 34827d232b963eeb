/** Input that an action turns down. Its message is written for the user. */
export class Refusal extends Error {}

export function refuseIf(condition, message) {
  if (condition) throw new Refusal(message);
}

/** The record, or a refusal if it was deleted while a screen still showed it. */
export function existing(record, noun) {
  refuseIf(!record, `This ${noun} no longer exists.`);
  return record;
}
