// Heights are counted in rows of two lines. This many fit a phone's screen above the shortcuts.
const ROWS_IN_VIEW = 7;

/** How many of the leading sections, given by their heights, leave the shortcuts in view. */
export function sectionsAboveShortcuts(heights) {
  let rows = 0;
  const firstBelow = heights.findIndex((height) => (rows += height) > ROWS_IN_VIEW);
  return firstBelow < 0 ? heights.length : firstBelow;
}
