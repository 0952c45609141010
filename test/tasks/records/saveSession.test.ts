import {loadTrainingProgress} from '../../../src/tasks/queries/loadTrainingProgress';
import {deleteRecord} from '../../../src/tasks/records/deleteRecord';
import {saveResonancePace} from '../../../src/tasks/records/saveResonancePace';
import {saveSession} from '../../../src/tasks/records/saveSession';
import {createInMemoryStore} from '../../fakes/createInMemoryDatabase';
import {buildSession} from '../../support/records';

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
});

const saveTraining = options =>
  saveSession(
    store,
    buildSession({mode: 'training', durationSec: 300, ...options}),
  );
const loadProgress = (date = '2027-01-04') => loadTrainingProgress(store, date);

it('counts a day with 3 + 2 training minutes once', async () => {
  await saveTraining({durationSec: 180});
  await saveTraining({durationSec: 120});

  expect(await loadProgress()).toMatchObject({
    completedMinutes: 5,
    streakDays: 1,
  });
});

it('does not count free sessions', async () => {
  await saveSession(store, buildSession({mode: 'free', durationSec: 600}));
  await saveTraining({durationSec: 60});

  expect(await loadProgress()).toMatchObject({
    completedMinutes: 1,
    streakDays: 0,
  });
});

it('does not add a checkpoint to its own session', async () => {
  await saveTraining({id: 'session', durationSec: 120});
  await saveTraining({id: 'session', durationSec: 180});

  expect(await loadProgress()).toMatchObject({
    completedMinutes: 3,
    streakDays: 0,
  });
});

it.each([
  [23, ['2027-03-27T23:50', '2027-03-28T23:50', '2027-03-29T00:10']],
  [25, ['2027-10-30T00:10', '2027-10-31T23:50', '2027-11-01T23:50']],
])('continues the streak across a %i h day', async (_, times) => {
  for (const time of times) {
    await saveTraining({time});
  }

  expect((await loadProgress(times[2].slice(0, 10))).streakDays).toBe(3);
});

it('keeps a completed date when its session is deleted', async () => {
  await saveTraining({id: 'session'});
  await deleteRecord(store, {recordType: 'session', recordId: 'session'});

  expect(await loadProgress()).toMatchObject({isGoalMet: true, streakDays: 1});
});

describe('training once with the date a year ahead', () => {
  async function trainOnDates(...dates) {
    for (const date of dates) {
      await saveTraining({time: `${date}T07:00`, durationSec: 1200});
    }
  }

  it('is followed by a streak of 3 after three correct dates', async () => {
    await trainOnDates('2028-01-04', '2027-01-04', '2027-01-05', '2027-01-06');

    expect((await loadProgress('2027-01-06')).streakDays).toBe(3);
  });

  it('starts week 1 on the first correct date', async () => {
    await trainOnDates('2028-01-04', '2027-01-04');

    expect((await loadProgress('2027-01-11')).weekIndex).toBe(1);
  });

  it('does not break the streak that preceded it', async () => {
    await trainOnDates('2027-01-02', '2027-01-03', '2028-01-04', '2027-01-04');

    expect((await loadProgress()).streakDays).toBe(3);
  });
});

it.each([
  ['2027-01-06', 1],
  ['2027-01-07', 0],
])(
  'on January 4 counts a goal met on %s as a streak of %i',
  async (date, expectedDays) => {
    await saveTraining({time: `${date}T07:00`});

    expect((await loadProgress()).streakDays).toBe(expectedDays);
  },
);

it('restarts the program with its pace when no session or completed date remains', async () => {
  await saveResonancePace(store, 5.5);
  await saveTraining({
    id: 'session',
    durationSec: 60,
    time: '2026-10-01T07:00',
  });
  await deleteRecord(store, {recordType: 'session', recordId: 'session'});

  expect(await loadProgress()).toMatchObject({weekIndex: 0, paceBpm: 5.5});
});

it('keeps the streak after training once with the date a year behind', async () => {
  for (const date of ['2027-01-02', '2027-01-03', '2026-01-04', '2027-01-04']) {
    await saveTraining({time: `${date}T07:00`});
  }

  expect(await loadProgress()).toMatchObject({streakDays: 3, weekIndex: 0});
});
