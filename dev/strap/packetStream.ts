import {toHeartRateBpm} from '../../src/domain/hrv/toHeartRateBpm';
import {
  RR_INTERVALS_FLAG,
  RR_UNITS_PER_SECOND,
} from '../../src/domain/strap/parseHeartRateMeasurement';

const NOTIFICATION_INTERVAL_MS = 1000;
const HEART_RATE_SMOOTHING_FACTOR = 0.3;

/** `offsetMs` counts from the start of the stream. */
type TimedPacket = {offsetMs: number; bytes: Uint8Array};

export type PacketStream = IterableIterator<TimedPacket>;

/** Encodes a Heart Rate Measurement with the flags that an H10 uses. */
export function encodePacket(
  heartRateBpm: number,
  rrIntervalsMs: readonly number[],
): Uint8Array {
  const view = new DataView(new ArrayBuffer(2 + 2 * rrIntervalsMs.length));
  view.setUint8(0, rrIntervalsMs.length > 0 ? RR_INTERVALS_FLAG : 0);
  view.setUint8(1, Math.round(heartRateBpm));
  rrIntervalsMs.forEach((rrMs, index) => {
    view.setUint16(
      2 + 2 * index,
      Math.round((rrMs * RR_UNITS_PER_SECOND) / 1000),
      true,
    );
  });
  return new Uint8Array(view.buffer);
}

/** Sends `packets` in an endless cycle, one per second. */
export function* repeatPackets(packets: readonly Uint8Array[]): PacketStream {
  for (let index = 0; ; index++) {
    yield {
      offsetMs: (index + 1) * NOTIFICATION_INTERVAL_MS,
      bytes: packets[index % packets.length],
    };
  }
}

/** Notifies once per second with the beats that ended in that second, as an H10 does. */
export function* packetizeBeats(rrIntervalsMs: Iterable<number>): PacketStream {
  let offsetMs = NOTIFICATION_INTERVAL_MS;
  let beatEndMs = 0;
  let smoothedRrMs = 0;
  let pendingRrMs: number[] = [];
  for (const rrMs of rrIntervalsMs) {
    beatEndMs += rrMs;
    smoothedRrMs ||= rrMs;
    for (; offsetMs < beatEndMs; offsetMs += NOTIFICATION_INTERVAL_MS) {
      yield {
        offsetMs,
        bytes: encodePacket(toHeartRateBpm(smoothedRrMs), pendingRrMs),
      };
      pendingRrMs = [];
    }
    smoothedRrMs += HEART_RATE_SMOOTHING_FACTOR * (rrMs - smoothedRrMs);
    pendingRrMs.push(rrMs);
  }
  if (pendingRrMs.length > 0) {
    yield {
      offsetMs,
      bytes: encodePacket(toHeartRateBpm(smoothedRrMs), pendingRrMs),
    };
  }
}

/** Omits the packets of `stream` before `startOffsetMs`. */
export function* skipPackets(
  stream: PacketStream,
  startOffsetMs: number,
): PacketStream {
  for (const packet of stream) {
    if (packet.offsetMs >= startOffsetMs) {
      yield packet;
    }
  }
}
