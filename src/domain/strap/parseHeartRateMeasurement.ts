/** One Heart Rate Measurement (0x2A37) notification. */
type HeartRateMeasurement = {
  /** Smoothed by the strap; 0 without skin contact. */
  heartRateBpm: number;
  /** Oldest first, rounded to whole ms. */
  rrIntervalsMs: number[];
};

export const RR_UNITS_PER_SECOND = 1024;

const UINT16_HEART_RATE_FLAG = 0x01;
const ENERGY_EXPENDED_FLAG = 0x08;
export const RR_INTERVALS_FLAG = 0x10;

/** Returns null when `bytes` ends before the fields that its flags declare. */
export function parseHeartRateMeasurement(
  bytes: Uint8Array,
): HeartRateMeasurement | null {
  const hasFlag = (flag: number) => (bytes[0] & flag) !== 0;
  const heartRateLength = hasFlag(UINT16_HEART_RATE_FLAG) ? 2 : 1;
  const energyLength = hasFlag(ENERGY_EXPENDED_FLAG) ? 2 : 0;
  const headerLength = 1 + heartRateLength + energyLength;
  if (bytes.length < headerLength) {
    return null;
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const heartRateBpm =
    heartRateLength === 2 ? view.getUint16(1, true) : view.getUint8(1);

  const rrIntervalsMs: number[] = [];
  if (hasFlag(RR_INTERVALS_FLAG)) {
    // A trailing odd byte is ignored.
    for (let offset = headerLength; offset + 2 <= bytes.length; offset += 2) {
      const rrUnits = view.getUint16(offset, true);
      rrIntervalsMs.push(Math.round((rrUnits * 1000) / RR_UNITS_PER_SECOND));
    }
  }
  return {heartRateBpm, rrIntervalsMs};
}
