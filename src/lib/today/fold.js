/** How many of the leading sections, given by their `heights`, fit in this much `room`. */
export function sectionsThatFit(heights, room) {
  let used = 0;
  const firstBelow = heights.findIndex((height) => (used += height) > room);
  return firstBelow < 0 ? heights.length : firstBelow;
}
