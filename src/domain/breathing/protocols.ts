export type Protocol = {
  inhaleSec: number;
  hold1Sec: number;
  exhaleSec: number;
  hold2Sec: number;
};

export const BUILT_IN_PROTOCOL_IDS = [
  'coherence',
  'box',
  'relax',
  'extendedExhale',
] as const;
export type BuiltInProtocolId = (typeof BUILT_IN_PROTOCOL_IDS)[number];

/** 'paced' has an equal inhale and exhale at the session's `paceBpm`. */
export type ProtocolId = BuiltInProtocolId | 'paced';

export const BUILT_IN_PROTOCOLS: Record<BuiltInProtocolId, Protocol> = {
  coherence: {inhaleSec: 5, hold1Sec: 0, exhaleSec: 5, hold2Sec: 0},
  box: {inhaleSec: 4, hold1Sec: 4, exhaleSec: 4, hold2Sec: 4},
  relax: {inhaleSec: 4, hold1Sec: 7, exhaleSec: 8, hold2Sec: 0},
  extendedExhale: {inhaleSec: 4, hold1Sec: 0, exhaleSec: 6, hold2Sec: 0},
};

export function createPacedProtocol(paceBpm: number): Protocol {
  const halfCycleSec = 30 / paceBpm;
  return {
    inhaleSec: halfCycleSec,
    hold1Sec: 0,
    exhaleSec: halfCycleSec,
    hold2Sec: 0,
  };
}

export function getCycleSec(protocol: Protocol): number {
  return (
    protocol.inhaleSec +
    protocol.hold1Sec +
    protocol.exhaleSec +
    protocol.hold2Sec
  );
}
