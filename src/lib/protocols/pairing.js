/**
 * Pairs each of the `earlier` reminders or doses with the slot that stands for the same dose: one
 * within `reach` of it or on its day, nearest first. It answers a map from slot to earlier one.
 */
export function pairUp(earlier, slots, reach) {
  const pairs = earlier.flatMap((one) =>
    slots
      .map((slot) => ({ one, slot, distance: Math.abs(slot.dueAt - one.dueAt) }))
      .filter(({ slot, distance }) => distance <= reach || slot.date === one.date),
  );
  const [bySlot, paired] = [new Map(), new Set()];
  for (const { one, slot } of pairs.sort((a, b) => a.distance - b.distance)) {
    if (bySlot.has(slot) || paired.has(one)) continue;
    bySlot.set(slot, one);
    paired.add(one);
  }
  return bySlot;
}
