import {appStateEmitter} from '../../support/clock';

jest.mock('../../../src/App', () => ({}));
jest.mock('../../../src/services/native/createNativeServices', () => ({
  createNativeServices: jest.fn(),
}));

const HERMES_CACHE_CAPACITY = 32;

/** Returns the number of years whose UTC offset is read on `status`. */
function countProbedYears(status) {
  const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  appStateEmitter.emit(status);
  const dates = getTimezoneOffset.mock.contexts;
  getTimezoneOffset.mockRestore();
  return new Set(dates.map(date => date.getUTCFullYear())).size;
}

// The entry point registers the listener on its first load. `App` is never rendered.
beforeEach(() => {
  require('../../../index');
});

it('reads more UTC offsets than Hermes caches on foreground', () => {
  expect(countProbedYears('active')).toBeGreaterThan(HERMES_CACHE_CAPACITY);
});

it('reads no UTC offset on background', () => {
  expect(countProbedYears('background')).toBe(0);
});
