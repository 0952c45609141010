export type RssiLevel = 'strong' | 'medium' | 'weak';

const MIN_STRONG_RSSI_DBM = -65;
const MIN_MEDIUM_RSSI_DBM = -80;

export function getRssiLevel(rssiDbm: number): RssiLevel {
  if (rssiDbm >= MIN_STRONG_RSSI_DBM) {
    return 'strong';
  }
  return rssiDbm >= MIN_MEDIUM_RSSI_DBM ? 'medium' : 'weak';
}
