import {resetBleModule} from './bleModuleStub';
import {BleManager} from 'react-native-ble-plx';
import {BleStrapSource} from '../../../../src/services/native/bluetooth/BleStrapSource';
import {setPlatform} from '../setPlatform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

export function createBleStrapSource(platform) {
  setPlatform(platform);
  resetBleModule();
  BleManager.sharedInstance = null;
  return new BleStrapSource();
}
