const POLAR_COMPANY_ID = [0x6b, 0x00];
const OTHER_PAYLOAD_FLAG = 0x40;
const BATTERY_OK_FLAG = 0x01;

/** Returns whether the battery is OK, or null when `manufacturerData` lacks that bit. */
export function parsePolarBatteryStatus(
  manufacturerData: Uint8Array,
): boolean | null {
  const isPolar = POLAR_COMPANY_ID.every(
    (byte, index) => manufacturerData[index] === byte,
  );
  const flags = manufacturerData[POLAR_COMPANY_ID.length];
  if (!isPolar || flags === undefined || (flags & OTHER_PAYLOAD_FLAG) !== 0) {
    return null;
  }
  return (flags & BATTERY_OK_FLAG) !== 0;
}
