import { currentPhase } from '../schedule/protocols';

export const MOST_IN_A_SYRINGE = 4;

/** The other protocols that share a protocol's syringe and have not ended. */
export const syringeMates = ({ protocols }, protocol) =>
  protocols
    .where('sharedSyringe', protocol?.sharedSyringe)
    .filter(({ id, status }) => id !== protocol.id && status !== 'ended')
    .reverse();

/** The protocols of other peptides that are due at one of these times, or are chosen already. */
export const possibleMates = ({ protocols }, { id, peptideId, times, sharesWith }) =>
  protocols
    .all()
    .filter(
      (other) =>
        sharesWith.includes(other.id) ||
        (other.id !== id &&
          other.peptideId !== peptideId &&
          other.status !== 'ended' &&
          currentPhase(other).times.some((time) => times.includes(time))),
    );
