import {sum} from 'simple-statistics';
import type {Session} from '../records/Session';
import {
  countDaysBetween,
  getMaxPlausibleDate,
  type LocalDate,
} from '../time/localDate';

const FIRST_WEEK_GOAL_MINUTES = 5;
const MAX_GOAL_MINUTES = 20;
export const DEFAULT_PACE_BPM = 6;

export type TrainingState = {
  /** The date of the first saved training session. */
  startDate: LocalDate | null;
  /** The length of the streak that ends on `lastDoneDate`. */
  streakDays: number;
  lastDoneDate: LocalDate | null;
  resonancePaceBpm: number | null;
};

export const INITIAL_TRAINING_STATE: TrainingState = {
  startDate: null,
  streakDays: 0,
  lastDoneDate: null,
  resonancePaceBpm: null,
};

/** The goal, streak and pace that `getTrainingProgress` derives for one date. */
export type TrainingProgress = {
  /** 0 in the first week. */
  weekIndex: number;
  goalMin: number;
  completedSec: number;
  /** `completedSec` in whole minutes, rounded down. */
  completedMinutes: number;
  /** In [0, 1]. */
  goalFraction: number;
  /** Remains true after the date's sessions are deleted. */
  isGoalMet: boolean;
  streakDays: number;
  /** The remaining minutes, rounded up, or the whole goal once it is met. */
  nextSessionMin: number;
  paceBpm: number;
  isResonancePace: boolean;
};

export function sumTrainingSec(sessions: readonly Session[]): number {
  return sum(
    sessions
      .filter(({mode}) => mode === 'training')
      .map(({durationSec}) => durationSec),
  );
}

/** `completedSec` is the total duration of the training sessions of `date`. */
export function getTrainingProgress(
  state: TrainingState,
  date: LocalDate,
  completedSec: number,
): TrainingProgress {
  // `date` precedes `startDate` or `lastDoneDate` after a UTC offset decrease.
  const dayIndex = Math.max(countDaysBetween(state.startDate ?? date, date), 0);
  const isStreakActive =
    state.lastDoneDate !== null &&
    countDaysBetween(state.lastDoneDate, date) <= 1;
  const weekIndex = Math.floor(dayIndex / 7);
  const goalMin = Math.min(
    FIRST_WEEK_GOAL_MINUTES + weekIndex,
    MAX_GOAL_MINUTES,
  );
  const completedMinutes = Math.floor(completedSec / 60);
  const isGoalMet = completedMinutes >= goalMin || state.lastDoneDate === date;
  return {
    weekIndex,
    goalMin,
    completedSec,
    completedMinutes,
    goalFraction: isGoalMet ? 1 : completedSec / (goalMin * 60),
    isGoalMet,
    streakDays: isStreakActive ? state.streakDays : 0,
    nextSessionMin: isGoalMet ? goalMin : goalMin - completedMinutes,
    paceBpm: state.resonancePaceBpm ?? DEFAULT_PACE_BPM,
    isResonancePace: state.resonancePaceBpm !== null,
  };
}

/** Returns the state once the training sessions of `date` total `completedSec`. */
export function updateTrainingStreak(
  state: TrainingState,
  date: LocalDate,
  completedSec: number,
): TrainingState {
  const startDate = state.startDate ?? date;
  const {isGoalMet, streakDays} = getTrainingProgress(
    state,
    date,
    completedSec,
  );
  const isNewDate = state.lastDoneDate === null || date > state.lastDoneDate;
  return isGoalMet && isNewDate
    ? {...state, startDate, streakDays: streakDays + 1, lastDoneDate: date}
    : {...state, startDate};
}

export function hasImplausibleDate(
  {startDate, lastDoneDate}: TrainingState,
  today: LocalDate,
): boolean {
  const maxDate = getMaxPlausibleDate(today);
  return [startDate, lastDoneDate].some(
    date => date !== null && date > maxDate,
  );
}

export type DailyTrainingTotal = {localDate: LocalDate; completedSec: number};

/** Restarts the program, keeping its pace, and replays `totals`, which must be in date order. */
export function rebuildTrainingState(
  {resonancePaceBpm}: TrainingState,
  totals: readonly DailyTrainingTotal[],
): TrainingState {
  return totals.reduce(
    (state, {localDate, completedSec}) =>
      updateTrainingStreak(state, localDate, completedSec),
    {...INITIAL_TRAINING_STATE, resonancePaceBpm},
  );
}
