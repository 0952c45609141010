import {loadTrainingProgress} from '../../../src/tasks/queries/loadTrainingProgress';
import {deleteRecord} from '../../../src/tasks/records/deleteRecord';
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
