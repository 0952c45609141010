import {mergeTrainingStates} from '../../../src/domain/training/mergeTrainingStates';
import {INITIAL_TRAINING_STATE} from '../../../src/domain/training/trainingProgram';

// The streak covers January 8 to 10.
const PHONE_STATE = {
  startDate: '2027-01-08',
  streakDays: 3,
  lastDoneDate: '2027-01-10',
  resonancePaceBpm: 5,
};

const BACKUP_STATE = {
  ...INITIAL_TRAINING_STATE,
  startDate: '2026-06-01',
  resonancePaceBpm: 6.5,
};

it.each([
  ['touches', '2027-01-07', 5, {streakDays: 8, lastDoneDate: '2027-01-10'}],
  ['overlaps', '2027-01-09', 5, {streakDays: 6, lastDoneDate: '2027-01-10'}],
  ['lies within', '2027-01-09', 1, {streakDays: 3, lastDoneDate: '2027-01-10'}],
  [
    'ends a date before',
    '2027-01-06',
    50,
    {streakDays: 3, lastDoneDate: '2027-01-10'},
  ],
  ['continues', '2027-01-12', 2, {streakDays: 5, lastDoneDate: '2027-01-12'}],
  [
    'starts a date after',
    '2027-01-12',
    1,
    {streakDays: 1, lastDoneDate: '2027-01-12'},
  ],
])(
  "merges a streak that %s the phone's",
  (_, lastDoneDate, streakDays, expected) => {
    expect(
      mergeTrainingStates(PHONE_STATE, {
        ...BACKUP_STATE,
        lastDoneDate,
        streakDays,
      }),
    ).toMatchObject(expected);
  },
);

it('keeps the earlier start date', () => {
  expect(mergeTrainingStates(PHONE_STATE, BACKUP_STATE).startDate).toBe(
    '2026-06-01',
  );
});

it.each([
  [5, 5],
  [null, 6.5],
])("with the phone's pace %s keeps %f", (resonancePaceBpm, expectedBpm) => {
  expect(
    mergeTrainingStates({...PHONE_STATE, resonancePaceBpm}, BACKUP_STATE)
      .resonancePaceBpm,
  ).toBe(expectedBpm);
});
