/** The concentration once diluent joins what is left. */
export const concentrationAfterTopUp = ({ left, concentration }, addedMl) =>
  left.div(left.div(concentration).add(addedMl));

/** The diluent that brings what is left down to a concentration; null if it is not lower. */
export const diluentToReach = ({ left, concentration }, target) =>
  target.lt(concentration) ? left.div(target).sub(left.div(concentration)) : null;
