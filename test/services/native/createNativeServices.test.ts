import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createNativeServices} from '../../../src/services/native/createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({onBackgroundEvent: jest.fn()}));

// These libraries throw on import without their native module.
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-sound', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

it('opens the key-value store under its released name', () => {
  createNativeServices();

  expect(createAsyncStorage).toHaveBeenCalledWith('lullbeat');
});

it('maps the wake lock to keep-awake', () => {
  expect(createNativeServices().screenWakeLock).toEqual({
    acquireLock: activateKeepAwake,
    releaseLock: deactivateKeepAwake,
  });
});
