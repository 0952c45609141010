import {getSingleDayRange, type LocalDate} from '../../domain/time/localDate';
import {
  getTrainingProgress,
  sumTrainingSec,
  type TrainingProgress,
} from '../../domain/training/trainingProgram';
import type {RecordStore} from '../../storage/RecordStore';
import {listSessionsByDate} from '../../storage/sessionRepository';
import {loadTrainingState} from '../../storage/trainingRepository';

export async function loadTrainingProgress(
  store: RecordStore,
  today: LocalDate,
): Promise<TrainingProgress> {
  const sessions = await listSessionsByDate(store, getSingleDayRange(today));
  return getTrainingProgress(
    await loadTrainingState(store),
    today,
    sumTrainingSec(sessions),
  );
}
