import {getPlanDurationMs} from '../../src/domain/breathing/SessionPlan';
import {RESONANCE_PLAN} from '../../src/domain/training/resonance';
import {generateResonanceBeats, generateRestingBeats} from './beatGenerators';
import {
  encodePacket,
  packetizeBeats,
  type PacketStream,
  repeatPackets,
} from './packetStream';

export type StrapScenario = {
  /** Called at each connection. */
  createPacketStream: () => PacketStream;
  isAbsent?: boolean;
  /** A reconnect within this time of the first one continues the stream's timeline. */
  timelineMs?: number;
  /** The strap leaves radio range this long after its stream starts. */
  disconnectAtSec?: number;
};

const CONSTANT_PACKET = Uint8Array.of(0x10, 0x3c, 0x00, 0x04);

const createRestingStream = () => packetizeBeats(generateRestingBeats());

export const STRAP_SCENARIOS = {
  resting: {createPacketStream: createRestingStream},
  constant: {createPacketStream: () => repeatPackets([CONSTANT_PACKET])},
  // Any 60 successive packets hold exactly one 2500 ms interval.
  artefact: {
    createPacketStream: () =>
      repeatPackets(
        Array.from({length: 60}, (_, index) =>
          index === 40 ? encodePacket(60, [2500]) : CONSTANT_PACKET,
        ),
      ),
  },
  resonance: {
    createPacketStream: () => packetizeBeats(generateResonanceBeats()),
    timelineMs: getPlanDurationMs(RESONANCE_PLAN),
  },
  disconnect: {createPacketStream: createRestingStream, disconnectAtSec: 100},
  absent: {createPacketStream: createRestingStream, isAbsent: true},
} satisfies Record<string, StrapScenario>;

export type StrapScenarioName = keyof typeof STRAP_SCENARIOS;

export function createReplayScenario(
  rrIntervalsMs: readonly number[],
): StrapScenario {
  return {createPacketStream: () => packetizeBeats(rrIntervalsMs)};
}
