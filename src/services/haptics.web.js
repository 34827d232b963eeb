// A browser page has no haptics to give.
export const tick = () => {};
export const thud = tick;
