import {
  updateTrainingStreak,
  getTrainingProgress,
} from '../../../src/domain/training/trainingProgram';

const TRAINING_STATE = {
  startDate: '2027-01-04',
  streakDays: 3,
  lastDoneDate: '2027-01-06',
  resonancePaceBpm: null,
};

describe('goal', () => {
  it.each([
    ['2027-01-10', 5],
    ['2027-01-11', 6],
    ['2027-04-18', 19],
    ['2027-04-19', 20],
  ])('on %s is %i minutes', (date, expectedMin) => {
    expect(getTrainingProgress(TRAINING_STATE, date, 0).goalMin).toBe(
      expectedMin,
    );
  });

  it('stops at 20 minutes', () => {
    expect(getTrainingProgress(TRAINING_STATE, '2030-01-01', 0).goalMin).toBe(
      20,
    );
  });
});

it.each([
  [150, 3],
  [299, 1],
  [300, 5],
])('after %i s plans a session of %i minutes', (completedSec, expectedMin) => {
  expect(
    getTrainingProgress(TRAINING_STATE, '2027-01-07', completedSec)
      .nextSessionMin,
  ).toBe(expectedMin);
});

it.each([
  ['one second below the goal', '2027-01-07', 299, 3],
  ['on the next date', '2027-01-07', 300, 4],
  ['again on the same date', '2027-01-06', 600, 3],
  ['after a missed date', '2027-01-08', 300, 1],
])(
  'updates a streak of 3 for training %s',
  (_, date, completedSec, expectedDays) => {
    expect(
      updateTrainingStreak(TRAINING_STATE, date, completedSec).streakDays,
    ).toBe(expectedDays);
  },
);

describe('after a UTC offset decrease to the previous date', () => {
  it('still shows the streak', () => {
    expect(
      getTrainingProgress(TRAINING_STATE, '2027-01-05', 0).streakDays,
    ).toBe(3);
  });

  it('does not count that date twice', () => {
    expect(updateTrainingStreak(TRAINING_STATE, '2027-01-05', 300)).toEqual(
      TRAINING_STATE,
    );
  });
});
