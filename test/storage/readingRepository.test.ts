import {
  findReading,
  listReadingsByDate,
} from '../../src/storage/readingRepository';
import {createInMemoryStore} from '../fakes/createInMemoryDatabase';
import {seedReadings} from '../support/records';
import {SPECIAL_NOTES} from '../support/specialNotes';

const RANGE = {startDate: '2027-01-02', endDate: '2027-01-04'};

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
});

it('returns a stored reading unchanged', async () => {
  const [reading] = await seedReadings(store, [
    {shortened: true, gapIndexes: [7], artefactIndexes: [3]},
  ]);

  expect(await findReading(store, reading.id)).toEqual(reading);
});

it('omits RR arrays from list queries', async () => {
  await seedReadings(store, [{}]);
  const [summary] = await listReadingsByDate(store, RANGE);

  expect(Object.values(summary).filter(Array.isArray)).toEqual([]);
});

it.each([
  ['2027-01-01T23:59:59', 0],
  ['2027-01-02T00:00:00', 1],
  ['2027-01-04T23:59:59', 1],
  ['2027-01-05T00:00:00', 0],
])(
  'lists a reading at %s %i time(s) for January 2 to 4',
  async (time, expectedCount) => {
    await seedReadings(store, [{time}]);

    expect(await listReadingsByDate(store, RANGE)).toHaveLength(expectedCount);
  },
);

it.each(SPECIAL_NOTES)('stores a note with %s as text', async (_, note) => {
  const [reading] = await seedReadings(store, [{note}]);

  expect((await findReading(store, reading.id)).note).toBe(note);
});
