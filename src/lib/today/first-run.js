/** Where a newcomer is on the path: at 'vial', 'dose' or 'reminder', or null once past it. */
export function firstRunStep({ vials, doseLogs, protocols }) {
  if (protocols.size) return null;
  if (doseLogs.size) return 'reminder';
  return vials.size ? 'dose' : 'vial';
}
