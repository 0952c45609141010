import {
  countCompletedBreaths,
  type SessionPlan,
} from '../breathing/SessionPlan';
import {createRecordTime} from '../time/recordTime';
import type {Session} from './Session';

type SessionProgress = Pick<
  Session,
  'id' | 'startedAtEpochMs' | 'meanSwingBpm' | 'sensorUsed'
> & {elapsedMs: number};

export function createSession(
  plan: SessionPlan,
  {elapsedMs, ...progress}: SessionProgress,
): Session {
  return {
    ...progress,
    ...createRecordTime(progress.startedAtEpochMs),
    mode: plan.mode,
    protocolId: plan.protocolId,
    paceBpm: plan.paceBpm,
    durationSec: Math.floor(elapsedMs / 1000),
    breathCount: countCompletedBreaths(plan, elapsedMs),
    note: '',
  };
}
