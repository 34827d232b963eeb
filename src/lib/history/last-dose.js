export const lastDose = (state, peptideId) => state.doseLogs.latest('peptideId', peptideId);

const RECENT_DOSES = 10;

/** The last dose whose volume is known, which is the draw that the user is used to. */
export const lastDraw = (state, peptideId) =>
  state.doseLogs.where('peptideId', peptideId, RECENT_DOSES).find((log) => log.volumeMl);
