import {encodePacket, repeatPackets} from '../../dev/strap/packetStream';

/** A strap that cycles through `rrIntervalsMs`, one per packet. null is a packet without RR. */
export function createRepeatingScenario(rrIntervalsMs, heartRateBpm = 60) {
  const packets = rrIntervalsMs.map(rrMs =>
    encodePacket(heartRateBpm, rrMs === null ? [] : [rrMs]),
  );
  return {createPacketStream: () => repeatPackets(packets)};
}
