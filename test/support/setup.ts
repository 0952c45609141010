import 'react-native-gesture-handler/jestSetup';
import fc from 'fast-check';
import {AppState, BackHandler} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {appStateEmitter, setFrameInterval, TEST_START_TIME} from './clock';
import {InjectedError} from './InjectedError';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
jest.spyOn(BackHandler, 'addEventListener');
fc.configureGlobal({seed: 20_270_107, numRuns: 300});

const printWarning = console.warn;
console.warn = (...args) => {
  if (!(args[0] instanceof InjectedError)) {
    printWarning(...args);
  }
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({
    now: TEST_START_TIME,
    doNotFake: ['hrtime', 'nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Animation frames dominate the run time of a simulated session.
  setFrameInterval(250);
  AppState.addEventListener.mockImplementation((_eventName, listener) => ({
    remove: appStateEmitter.subscribe(listener),
  }));
});
