import {countDaysBetween} from '../time/localDate';
import type {TrainingState} from './trainingProgram';

type Streak = Pick<TrainingState, 'streakDays' | 'lastDoneDate'>;

/** Joins streaks that touch or overlap; otherwise returns the later one. */
function mergeStreaks(left: Streak, right: Streak): Streak {
  if (!left.lastDoneDate || !right.lastDoneDate) {
    return left.lastDoneDate ? left : right;
  }
  const distanceDays = countDaysBetween(left.lastDoneDate, right.lastDoneDate);
  if (distanceDays < 0) {
    return mergeStreaks(right, left);
  }
  if (distanceDays > right.streakDays) {
    return right;
  }
  return {
    lastDoneDate: right.lastDoneDate,
    streakDays: Math.max(right.streakDays, left.streakDays + distanceDays),
  };
}

export function mergeTrainingStates(
  current: TrainingState,
  restored: TrainingState,
): TrainingState {
  const {streakDays, lastDoneDate} = mergeStreaks(current, restored);
  const [startDate = null] = [current.startDate, restored.startDate]
    .filter(date => date !== null)
    .sort();
  return {
    startDate,
    streakDays,
    lastDoneDate,
    resonancePaceBpm: current.resonancePaceBpm ?? restored.resonancePaceBpm,
  };
}
