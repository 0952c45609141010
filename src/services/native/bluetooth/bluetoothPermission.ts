import {Platform} from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [
        PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
        PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
      ]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

// 'unavailable' means no Bluetooth hardware, which the adapter state reports.
function isAllowed(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'unavailable';
}

export async function checkBluetoothPermission(): Promise<boolean> {
  const statuses = await checkMultiple(getRequiredPermissions());
  return Object.values(statuses).every(isAllowed);
}

export async function requestBluetoothPermission(): Promise<boolean> {
  await requestMultiple(getRequiredPermissions());
  // While Bluetooth is off, iOS resolves a request as 'unavailable' whatever
  // the user chose; a check returns the real authorization.
  return checkBluetoothPermission();
}
