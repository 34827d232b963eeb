import { isSameBlend } from '../peptides/blends';

const isFullyTyped = (parts) => parts?.length > 0 && parts.every((part) => part.amount);

/** A mix can go only on a vial of the same labelled amount and blend, where the mix states them. */
export const canHold = (vialMix, mix) =>
  vialMix.unit === mix.unit &&
  (!mix.total || mix.total.equals(vialMix.total)) &&
  (!isFullyTyped(mix.parts) || isSameBlend(mix.parts, vialMix.parts));

/** Whether a calculated mix is the one that is in this vial now. */
export const isInVial = (vialMix, mix) =>
  canHold(vialMix, mix) && Boolean(vialMix.concentration?.equals(mix.concentration));
