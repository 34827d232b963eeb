import { createTelemetry, EVENTS } from './telemetry';

function sentWith(settings) {
  const sent = [];
  const keep = (...values) => sent.push(values);
  const telemetry = createTelemetry({ event: keep, crash: keep });
  telemetry.track(settings, EVENTS.appOpened, { dose: '250 mcg' });
  telemetry.track(settings, '250 mcg');
  telemetry.reportCrash(settings, new TypeError('250 mcg'));
  return sent;
}

test('each kind of report needs its own opt-in, and carries only a fixed word', () => {
  expect(sentWith({})).toEqual([]);
  expect(sentWith({ analyticsOptIn: true })).toEqual([['app_opened']]);
  expect(sentWith({ crashOptIn: true })).toEqual([['TypeError']]);
});
