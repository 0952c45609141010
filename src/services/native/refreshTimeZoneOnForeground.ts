import {AppState} from 'react-native';

// 64 dates, twice the capacity of Hermes's cache. It maps later years to earlier ones.
const FIRST_PROBE_YEAR = 1974;
const LAST_PROBE_YEAR = 2037;

// Hermes rereads the system's time zone only on a miss of its 32-entry UTC offset
// cache, and React Native never resets that cache. These lookups force misses.
function refreshTimeZone(): void {
  for (let year = FIRST_PROBE_YEAR; year <= LAST_PROBE_YEAR; year++) {
    new Date(Date.UTC(year, 0, 1)).getTimezoneOffset();
  }
}

/** Must be called before `App` renders, so that its `AppState` listener runs first. */
export function refreshTimeZoneOnForeground(): void {
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      refreshTimeZone();
    }
  });
}
