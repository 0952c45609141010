import base64 from 'react-native-base64';

export const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
export const HEART_RATE_MEASUREMENT_UUID =
  '00002a37-0000-1000-8000-00805f9b34fb';
export const BATTERY_SERVICE_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
export const BATTERY_LEVEL_UUID = '00002a19-0000-1000-8000-00805f9b34fb';

export function decodeBytes(encodedValue: string | null): Uint8Array {
  // base64.decode throws for null and returns three zero bytes for ''.
  const binaryString = encodedValue ? base64.decode(encodedValue) : '';
  return Uint8Array.from(binaryString, character => character.charCodeAt(0));
}
