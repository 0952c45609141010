import {
  getMaxPlausibleDate,
  getSingleDayRange,
  type LocalDate,
} from '../../domain/time/localDate';
import {
  getTrainingProgress,
  hasImplausibleDate,
  rebuildTrainingState,
  sumTrainingSec,
  type TrainingProgress,
  type TrainingState,
} from '../../domain/training/trainingProgram';
import type {RecordStore} from '../../storage/RecordStore';
import {listSessionsByDate} from '../../storage/sessionRepository';
import {
  hasTrainingSession,
  listDailyTrainingTotals,
  loadTrainingState,
} from '../../storage/trainingRepository';

/**
 * Returns `state`, or one rebuilt from the sessions when it has a date
 * after `getMaxPlausibleDate`, or neither a session nor a completed date.
 */
export async function resolveTrainingState(
  store: RecordStore,
  state: TrainingState,
  today: LocalDate,
): Promise<TrainingState> {
  if (hasImplausibleDate(state, today)) {
    const maxDate = getMaxPlausibleDate(today);
    return rebuildTrainingState(
      state,
      await listDailyTrainingTotals(store, maxDate),
    );
  }
  if (
    state.startDate &&
    !state.lastDoneDate &&
    !(await hasTrainingSession(store))
  ) {
    return rebuildTrainingState(state, []);
  }
  return state;
}

export async function loadTrainingProgress(
  store: RecordStore,
  today: LocalDate,
): Promise<TrainingProgress> {
  const sessions = await listSessionsByDate(store, getSingleDayRange(today));
  const storedState = await loadTrainingState(store);
  return getTrainingProgress(
    await resolveTrainingState(store, storedState, today),
    today,
    sumTrainingSec(sessions),
  );
}
