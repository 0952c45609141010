import {mean} from 'simple-statistics';
import type {Annotation} from '../../domain/records/Annotation';
import type {Session} from '../../domain/records/Session';
import {findTags} from '../../storage/annotationRepository';
import type {RecordStore} from '../../storage/RecordStore';
import {findSession} from '../../storage/sessionRepository';
import {listRecentTrainingSwings} from '../../storage/trainingRepository';
import {loadSweepDetail, type SweepDetail} from './loadSweepDetail';
import {loadTrainingProgress} from './loadTrainingProgress';

const MIN_RECENT_SWING_COUNT = 3;
const MAX_RECENT_SWING_COUNT = 10;

export type SessionDetail = {
  session: Session;
  annotation: Annotation;
  /** Non-null for a completed sweep. */
  sweepDetail: SweepDetail | null;
  /** Non-null when the date's total meets the goal with `session` and not without it. */
  reachedStreakDays: number | null;
  /** The mean of earlier training sessions; null for other modes or too few of them. */
  recentMeanSwingBpm: number | null;
};

async function loadReachedStreakDays(
  store: RecordStore,
  {localDate, durationSec}: Session,
): Promise<number | null> {
  const {goalMin, completedSec, streakDays} = await loadTrainingProgress(
    store,
    localDate,
  );
  const excessSec = completedSec - goalMin * 60;
  return excessSec >= 0 && excessSec < durationSec ? streakDays : null;
}

async function loadRecentMeanSwing(
  store: RecordStore,
  {startedAtEpochMs}: Session,
): Promise<number | null> {
  const swingsBpm = await listRecentTrainingSwings(
    store,
    startedAtEpochMs,
    MAX_RECENT_SWING_COUNT,
  );
  return swingsBpm.length >= MIN_RECENT_SWING_COUNT ? mean(swingsBpm) : null;
}

export async function loadSessionDetail(
  store: RecordStore,
  sessionId: string,
): Promise<SessionDetail | null> {
  const session = await findSession(store, sessionId);
  if (!session) {
    return null;
  }
  const isTraining = session.mode === 'training';
  return {
    session,
    annotation: {tags: await findTags(store, sessionId), note: session.note},
    sweepDetail: await loadSweepDetail(store, sessionId),
    reachedStreakDays: isTraining
      ? await loadReachedStreakDays(store, session)
      : null,
    recentMeanSwingBpm: isTraining
      ? await loadRecentMeanSwing(store, session)
      : null,
  };
}
