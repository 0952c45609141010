import fc from 'fast-check';
import {seedSampleHistory} from '../../../dev/seedSampleHistory';
import {openRecordStore} from '../../../src/storage/RecordStore';
import {createInMemoryDatabase} from '../../fakes/createInMemoryDatabase';
import {readFixtureSql} from '../../storage/fixtures/readFixtureSql';
import {createBackupBytes, restoreBytes} from '../../support/backupActions';
import {DAY_MS} from '../../support/clock';
import {
  createDailyReadings,
  dumpTables,
  listStoredReadings,
  seedResonanceResult,
} from '../../support/records';
import {createTestInstall} from '../../support/renderApp';

it('restores 10 years into a fresh install as identical tables', async () => {
  const source = await createTestInstall();
  await seedSampleHistory(source.store, 3650);
  await seedResonanceResult(source.store, 5.5);
  const target = await createTestInstall();
  await restoreBytes(target, source.database.exportBytes());

  expect(await dumpTables(target.store)).toEqual(
    await dumpTables(source.store),
  );
});

it.each([1, 2])(
  'restores a version %i database without its draft',
  async version => {
    const database = await createInMemoryDatabase(readFixtureSql(version));
    const target = await createTestInstall();
    await restoreBytes(target, database.exportBytes());

    expect(await dumpTables(target.store)).toEqual({
      ...(await dumpTables(await openRecordStore(database))),
      readingDraft: [],
    });
  },
);

it('leaves a record that is already stored as it is', async () => {
  const target = await createTestInstall({
    readings: [{id: 'reading', note: 'Phone'}],
  });
  const {readings, readingSeries} = await dumpTables(target.store);
  await restoreBytes(
    target,
    await createBackupBytes({
      readings: [
        {id: 'reading', rmssdMs: 70, note: 'Backup', tags: {sleep: '1'}},
      ],
    }),
  );

  expect(await dumpTables(target.store)).toMatchObject({
    readings,
    readingSeries,
    tags: [],
  });
});

it('reassesses a stored reading whose baseline is restored', async () => {
  const target = await createTestInstall({readings: [{rmssdMs: 20}]});
  await restoreBytes(
    target,
    await createBackupBytes({
      readings: createDailyReadings([50, 50, 55, 60, 60]),
    }),
  );

  expect((await listStoredReadings(target.store)).at(-1).readiness).toBe('red');
});

it.each([
  "UPDATE readings SET rmssdMs = 'high' WHERE id = 'invalid'",
  "UPDATE readings SET localDate = '2027-02-31' WHERE id = 'invalid'",
  "UPDATE readings SET position = 'flying' WHERE id = 'invalid'",
  "UPDATE readingSeries SET seriesJson = '{' WHERE readingId = 'invalid'",
  "DELETE FROM readingSeries WHERE readingId = 'invalid'",
  "UPDATE tags SET value = 'hard'",
])('skips one reading after %s', async sql => {
  const target = await createTestInstall();
  await restoreBytes(
    target,
    await createBackupBytes(
      {readings: [{id: 'valid'}, {id: 'invalid', tags: {sleep: '1'}}]},
      sql,
    ),
  );

  expect(await dumpTables(target.store)).toMatchObject({
    readings: [{id: 'valid'}],
    readingSeries: [{readingId: 'valid'}],
    tags: [],
  });
});

describe('for any two overlapping histories', () => {
  const dayOffsets = fc.uniqueArray(fc.nat(15), {maxLength: 12});

  const createHistory = (offsets, note) => ({
    readings: offsets.map(daysAgo => ({
      id: `reading${daysAgo}`,
      daysAgo,
      rmssdMs: 30 + ((daysAgo * 7) % 40),
      tags: {sleep: '3'},
      note,
    })),
    sessions: offsets.map(daysAgo => ({
      id: `session${daysAgo}`,
      mode: 'training',
      durationSec: 600,
      time: Date.now() - daysAgo * DAY_MS,
      note,
    })),
  });

  function assertAfterMerge(assertProperty) {
    return fc.assert(
      fc.asyncProperty(
        dayOffsets,
        dayOffsets,
        async (phoneOffsets, backupOffsets) => {
          const target = await createTestInstall(
            createHistory(phoneOffsets, 'Phone'),
          );
          const bytes = await createBackupBytes(
            createHistory(backupOffsets, 'Backup'),
          );
          await restoreBytes(target, bytes);
          await assertProperty({target, bytes, phoneOffsets, backupOffsets});
        },
      ),
      {numRuns: 40},
    );
  }

  it('is idempotent', () =>
    assertAfterMerge(async ({target, bytes}) => {
      const expectedTables = await dumpTables(target.store);
      await restoreBytes(target, bytes);

      expect(await dumpTables(target.store)).toEqual(expectedTables);
    }));

  it('loses no record', () =>
    assertAfterMerge(async ({target, phoneOffsets, backupOffsets}) => {
      const {readings, sessions} = await dumpTables(target.store);
      const expectedRecords = [
        ...new Set([...phoneOffsets, ...backupOffsets]),
      ].flatMap(offset => {
        const note = phoneOffsets.includes(offset) ? 'Phone' : 'Backup';
        return [`reading${offset} ${note}`, `session${offset} ${note}`];
      });

      expect(
        [...readings, ...sessions].map(({id, note}) => `${id} ${note}`).sort(),
      ).toEqual(expectedRecords.sort());
    }));
});
