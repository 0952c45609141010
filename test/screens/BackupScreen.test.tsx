import {screen} from '@testing-library/react-native';
import {
  createInMemoryDatabase,
  failNextWrite,
} from '../fakes/createInMemoryDatabase';
import {
  createBackupBytes,
  openBackupScreen,
  pickBackup,
} from '../support/backupActions';
import {InjectedError} from '../support/InjectedError';
import {dumpTables, listStoredReadings} from '../support/records';
import {relaunchApp, renderApp} from '../support/renderApp';
import {getFooter, pressButton} from '../support/userActions';

const HISTORY = {readings: [{}, {}], sessions: [{}, {id: 'invalid'}]};

let app;
beforeEach(async () => {
  app = await renderApp({sessions: [{}]});
  await openBackupScreen();
});

describe('"Back up"', () => {
  it('shares a copy of the database', async () => {
    await pressButton('Back up');

    expect(app.services.fileExporter.sharedFiles).toMatchObject([
      {
        path: 'lullbeat-backup_2027-01-04.sqlite',
        content: app.database.exportBytes(),
      },
    ]);
  });

  it.each([
    [true, 'Last backup: Jan 4, 2027, 7:00 AM'],
    [false, 'No backup yet'],
  ])(
    'after a share sheet that resolves %s shows "%s"',
    async (isShared, expectedText) => {
      app.services.fileExporter.shareFile.mockResolvedValueOnce(isShared);
      await pressButton('Back up');
      await relaunchApp(app.services);
      await openBackupScreen();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('offers Retry after a failure', async () => {
    jest
      .spyOn(app.services.databaseFiles, 'copyDatabase')
      .mockRejectedValueOnce(new InjectedError('SQLITE_FULL'));
    await pressButton('Back up');
    await pressButton('Retry');

    expect(app.services.fileExporter.sharedFiles).toHaveLength(1);
  });
});

it('treats a cancelled picker as no error', async () => {
  await pressButton('Restore');

  expect(screen.queryByTestId('screen-footer')).toBeNull();
});

it('shows progress while it reads the file', async () => {
  app.services.databaseFiles.pickBlob.mockResolvedValue({
    size: 4096,
    arrayBuffer: () => new Promise(() => {}),
  });
  await pressButton('Restore');

  expect(
    screen.getByRole('progressbar', {name: 'Reading the backup…'}),
  ).toBeOnTheScreen();
});

describe('a backup with one invalid session', () => {
  let bytes;
  beforeEach(async () => {
    bytes = await createBackupBytes(
      HISTORY,
      "UPDATE sessions SET mode = 'sleep' WHERE id = 'invalid'",
    );
    await pickBackup(app.services, bytes);
  });

  it.each(['2 readings · 1 session', '1 invalid record skipped'])(
    'shows "%s" before and after "Add records"',
    async expectedText => {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();

      await pressButton('Add records');
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it.each([
    ['Add records', 2],
    ['Cancel', 0],
  ])('after "%s" has stored %i readings', async (buttonName, expectedCount) => {
    await pressButton(buttonName);

    expect(await listStoredReadings(app.store)).toHaveLength(expectedCount);
  });

  it('has nothing to add the second time', async () => {
    await pressButton('Add records');
    await pressButton('Done');
    await pickBackup(app.services, bytes);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  });

  it('leaves no copy behind', () => {
    expect(app.services.fileExporter.cachedFiles.size).toBe(0);
  });

  it('offers Retry after a failed write', async () => {
    failNextWrite(app.database);
    await pressButton('Add records');
    await pressButton('Retry');

    expect(screen.getByText('Records added')).toBeOnTheScreen();
  });
});

async function createForeignDatabase(userVersion) {
  const database = await createInMemoryDatabase(
    `CREATE TABLE sessions (token TEXT); PRAGMA user_version = ${userVersion}`,
  );
  return database.exportBytes();
}

const truncateBackup = async endIndex =>
  (await createBackupBytes(HISTORY)).slice(0, endIndex);

describe.each([
  ['a CSV export', () => '\uFEFFDate,Time\r\n', /CSV or PDF export, which/],
  ['a PDF export', () => '%PDF-1.7', /CSV or PDF export, which/],
  ['a text file', () => '800\n850\n', /is not a Lullbeat backup/],
  ['an empty file', () => '', /is empty/],
  ['the first 10 bytes', () => truncateBackup(10), /incomplete/],
  ['the first 4 pages', () => truncateBackup(4 * 4096), /incomplete/],
  ['all but the last byte', () => truncateBackup(-1), /incomplete/],
  [
    'a foreign database of version 0',
    () => createForeignDatabase(0),
    /another app/,
  ],
  [
    'a foreign database of version 57',
    () => createForeignDatabase(57),
    /another app/,
  ],
  [
    'a newer schema',
    () => createBackupBytes(HISTORY, 'PRAGMA user_version = 99'),
    /newer version/,
  ],
])('restoring %s', (_, createContent, expectedText) => {
  let expectedTables;
  beforeEach(async () => {
    expectedTables = await dumpTables(app.store);
    await pickBackup(app.services, await createContent());
  });

  it('names the cause', () => {
    expect(getFooter().getByText(expectedText)).toBeOnTheScreen();
  });

  it('changes no row', async () => {
    expect(await dumpTables(app.store)).toEqual(expectedTables);
  });
});

it('refuses a file over 100 MB from its size alone', async () => {
  app.services.databaseFiles.pickBlob.mockResolvedValue({size: 100_000_001});
  await pressButton('Restore');

  expect(screen.getByText(/over 100 MB/)).toBeOnTheScreen();
});
