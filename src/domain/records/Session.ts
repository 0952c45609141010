import type {ProtocolId} from '../breathing/protocols';
import type {RecordTime} from '../time/recordTime';

export const SESSION_MODES = ['free', 'training', 'resonance'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

/** The stored record of guided breathing. */
export type Session = RecordTime & {
  id: string;
  protocolId: ProtocolId;
  /** Breaths per minute. */
  paceBpm: number;
  mode: SessionMode;
  /** Active time, without the start delay and pauses. */
  durationSec: number;
  breathCount: number;
  meanSwingBpm: number | null;
  sensorUsed: boolean;
  note: string;
};

/** Returns the key of the session's name under `sessionNames` in the translations. */
export function getSessionKind({
  mode,
  protocolId,
}: Pick<Session, 'mode' | 'protocolId'>):
  ProtocolId | Exclude<SessionMode, 'free'> {
  return mode === 'free' ? protocolId : mode;
}
