export const EVENTS = Object.freeze({ appOpened: 'app_opened', screenViewed: 'screen_viewed' });

const SILENT = { event() {}, crash() {} };
const ERROR_KINDS = ['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError'];

/**
 * The only way to a `sink` of {event(name), crash(kind)}, which by default does nothing. A sink is
 * given words from the fixed lists above and nothing else, so no health value can reach it.
 */
export const createTelemetry = (sink = SILENT) => ({
  track(settings, name) {
    if (settings.analyticsOptIn && Object.values(EVENTS).includes(name)) sink.event(name);
  },
  // An error's message and stack can quote what the user typed, so neither is passed on.
  reportCrash(settings, error) {
    if (settings.crashOptIn) sink.crash(ERROR_KINDS.includes(error?.name) ? error.name : 'Error');
  },
});

export const telemetry = createTelemetry();
