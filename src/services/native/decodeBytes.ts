import base64 from 'react-native-base64';

export function decodeBytes(encodedValue: string | null): Uint8Array {
  // `base64.decode` throws for null and returns three zero bytes for ''.
  const binaryString = encodedValue ? base64.decode(encodedValue) : '';
  return Uint8Array.from(binaryString, character => character.charCodeAt(0));
}
