import {v4 as createUuid} from 'uuid';
import type {Session} from '../../domain/records/Session';
import {getSingleDayRange} from '../../domain/time/localDate';
import type {SweepEvaluation} from '../../domain/training/resonance';
import {
  hasImplausibleDate,
  sumTrainingSec,
  updateTrainingStreak,
} from '../../domain/training/trainingProgram';
import type {RecordStore} from '../../storage/RecordStore';
import {createSaveResonanceResultCommand} from '../../storage/resonanceRepository';
import {
  createSaveSessionCommand,
  listSessionsByDate,
} from '../../storage/sessionRepository';
import type {SqlCommand} from '../../storage/SqlDatabase';
import {
  createSaveTrainingStateCommand,
  loadTrainingState,
} from '../../storage/trainingRepository';
import {resolveTrainingState} from '../queries/loadTrainingProgress';

async function createStreakUpdateCommand(
  store: RecordStore,
  session: Session,
): Promise<SqlCommand> {
  const date = session.localDate;
  const storedSessions = await listSessionsByDate(
    store,
    getSingleDayRange(date),
  );
  const otherSessions = storedSessions.filter(({id}) => id !== session.id);
  const completedSec = sumTrainingSec([...otherSessions, session]);
  const storedState = await loadTrainingState(store);
  const nextState = updateTrainingStreak(
    await resolveTrainingState(store, storedState, date),
    date,
    completedSec,
  );
  // The wrong clock may be the current one, so a longer stored streak is kept.
  const isStoredStateKept =
    hasImplausibleDate(storedState, date) &&
    storedState.streakDays > nextState.streakDays;
  return createSaveTrainingStateCommand(
    isStoredStateKept ? storedState : nextState,
  );
}

/**
 * Upserts `session` with the result of a completed sweep, and updates the streak
 * for a training session. Idempotent.
 */
export function saveSession(
  store: RecordStore,
  session: Session,
  sweepEvaluation: SweepEvaluation | null = null,
): Promise<void> {
  return store.writeBatch(async () => {
    const commands = [createSaveSessionCommand(session)];
    if (session.mode === 'training') {
      commands.push(await createStreakUpdateCommand(store, session));
    }
    if (sweepEvaluation) {
      commands.push(
        createSaveResonanceResultCommand({
          ...sweepEvaluation,
          id: createUuid(),
          sessionId: session.id,
          date: session.startedAt,
        }),
      );
    }
    return commands;
  });
}
