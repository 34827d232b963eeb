import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const systemZone = () => getCalendars()[0].timeZone;

const zoneAtStart = systemZone();

/** Hermes keeps the zone that it started in, so only a restart moves reminders to local time. */
export function followSystemZone() {
  if (systemZone() !== zoneAtStart) reloadAppAsync('The time zone changed');
}
