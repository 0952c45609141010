import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {
  checkBluetoothPermission,
  requestBluetoothPermission,
} from '../../../../src/services/native/bluetooth/bluetoothPermission';
import {setPlatform} from '../setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  [
    'android',
    31,
    [
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ],
  ],
  ['ios', null, ['ios.permission.BLUETOOTH']],
])(
  'requests the permissions of %s at API level %s',
  async (platform, apiLevel, expectedPermissions) => {
    setPlatform(platform, apiLevel);
    await requestBluetoothPermission();

    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  },
);

it.each([
  ['granted', true],
  ['blocked', false],
])(
  'uses the checked status %s when an iOS request is unavailable',
  async (status, expected) => {
    setPlatform('ios');
    requestMultiple.mockResolvedValueOnce({
      'ios.permission.BLUETOOTH': 'unavailable',
    });
    checkMultiple.mockResolvedValueOnce({'ios.permission.BLUETOOTH': status});

    expect(await requestBluetoothPermission()).toBe(expected);
  },
);

it('is denied when one of two Android permissions is denied', async () => {
  setPlatform('android', 31);
  checkMultiple.mockResolvedValueOnce({
    'android.permission.BLUETOOTH_SCAN': 'granted',
    'android.permission.BLUETOOTH_CONNECT': 'denied',
  });

  expect(await checkBluetoothPermission()).toBe(false);
});
