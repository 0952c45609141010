import {
  EMPTY_HISTORY_FILTER,
  listHistoryPage,
} from '../../src/storage/historyRepository';
import {saveSession} from '../../src/tasks/records/saveSession';
import {createInMemoryStore} from '../fakes/createInMemoryDatabase';
import {buildSession, seedReadings} from '../support/records';

let store;
beforeEach(async () => {
  store = await createInMemoryStore();
  await seedReadings(store, [
    {id: 'reading1', time: '2027-01-01T07:00', tags: {alcohol: 'yes'}},
    {id: 'reading2', time: '2027-01-02T07:00', tags: {alcohol: 'no'}},
    {id: 'reading3', time: '2027-01-03T07:00'},
  ]);
  await saveSession(
    store,
    buildSession({id: 'session2', time: '2027-01-02T07:00'}),
  );
});

const getIds = page => page.entries.map(({record}) => record.id);

it.each([
  ['no filter', {}, ['reading3', 'session2', 'reading2', 'reading1']],
  [
    'the reading type',
    {recordType: 'reading'},
    ['reading3', 'reading2', 'reading1'],
  ],
  ['the session type', {recordType: 'session'}, ['session2']],
  [
    'a date range',
    {dateRange: {startDate: '2027-01-02', endDate: '2027-01-02'}},
    ['session2', 'reading2'],
  ],
  ['a tag', {tag: {kind: 'alcohol', value: 'yes'}}, ['reading1']],
])(
  'lists the records that match %s, newest first',
  async (_, filter, expectedIds) => {
    expect(
      getIds(
        await listHistoryPage(store, {...EMPTY_HISTORY_FILTER, ...filter}, 10),
      ),
    ).toEqual(expectedIds);
  },
);

it('continues between two records with the same start time', async () => {
  const firstPage = await listHistoryPage(store, EMPTY_HISTORY_FILTER, 2);
  const secondPage = await listHistoryPage(
    store,
    EMPTY_HISTORY_FILTER,
    2,
    firstPage.entries[1].record,
  );

  expect(getIds(secondPage)).toEqual(['reading2', 'reading1']);
});

it.each([
  [3, true],
  [4, false],
])(
  'reports hasMore for a page size of %i as %s',
  async (pageSize, expected) => {
    expect(
      (await listHistoryPage(store, EMPTY_HISTORY_FILTER, pageSize)).hasMore,
    ).toBe(expected);
  },
);
