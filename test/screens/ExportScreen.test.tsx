import {screen} from '@testing-library/react-native';
import {parseCsv} from '../support/parseCsv';
import {createTestInstall, launchApp, relaunchApp} from '../support/renderApp';
import {
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../support/userActions';
import {InjectedError} from '../support/InjectedError';

async function openExport(
  records = {readings: [{}]},
  deviceLocales = ['en-US'],
) {
  const {services} = await createTestInstall(records);
  services.systemSettings.getLocales.mockReturnValue(deviceLocales);
  await launchApp(services);
  await openTab('Settings');
  await pressButton(/^Export/);
  return services;
}

it('includes 00:00 on the first date and 23:59 on the last', async () => {
  const times = [
    '2026-12-31T23:59',
    '2027-01-01T00:00',
    '2027-01-02T23:59',
    '2027-01-03T00:00',
  ];
  const {fileExporter} = await openExport({
    readings: times.map(time => ({time})),
  });
  await pickDateTime(/^From/, '2027-01-01T12:00');
  await pickDateTime(/^To/, '2027-01-02T12:00');
  await pressButton('Export CSV');

  expect(parseCsv(fileExporter.sharedFiles[0].content)).toMatchObject([
    {Date: '2027-01-01', Time: '00:00:00'},
    {Date: '2027-01-02', Time: '23:59:00'},
  ]);
});

it("separates an English CSV file as the device's first locale does", async () => {
  const {fileExporter} = await openExport({readings: [{rmssdMs: 22.5}]}, [
    'nl-NL',
    'en-US',
  ]);
  await pressButton('Export CSV');

  expect(fileExporter.sharedFiles[0].content).toContain(';Lying;22,5;');
});

it('moves the end date when the start date passes it', async () => {
  await openExport();
  await pickDateTime(/^From/, '2027-02-01T12:00');

  expect(
    screen.getByRole('button', {name: 'To, Feb 1, 2027'}),
  ).toBeOnTheScreen();
});

it('disables CSV with "No records in range" when there is no reading', async () => {
  await openExport({sessions: [{}]});

  expect(screen.getByText('No records in range')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export CSV'})).toBeDisabled();
});

it('shares a PDF with the captured chart for sessions alone', async () => {
  const {fileExporter} = await openExport({sessions: [{}]});
  await pressControl('radio', 'PDF');
  await pressButton('Export PDF');

  expect(fileExporter.sharedFiles).toEqual([
    {
      path: 'lullbeat_2027-01-04_2027-01-04.pdf',
      mimeType: 'application/pdf',
      content: expect.stringContaining('<img src="data:image/png;base64,AAAA"'),
    },
  ]);
});

it.each([
  ['RMSSD (ms), mean per day', {readings: [{}]}],
  ['RMSSD (ms), mean per 2 days', {readings: [{daysAgo: 100}, {}]}],
  ['Minutes per breathing day', {sessions: [{}]}],
])('titles the PDF chart "%s"', async (expectedTitle, records) => {
  const {fileExporter} = await openExport(records);
  await pressControl('radio', 'PDF');
  await pressButton('Export PDF');

  expect(fileExporter.sharedFiles[0].content).toContain(
    `<h2>${expectedTitle}</h2>`,
  );
});

it('shows progress while the file is written', async () => {
  const {fileExporter} = await openExport();
  fileExporter.writeTextFile.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Export CSV');

  expect(screen.getByRole('button', {name: 'Preparing your file…'})).toBeBusy();
});

it('offers Retry after a failure', async () => {
  const {fileExporter} = await openExport();
  fileExporter.writeTextFile.mockRejectedValueOnce(new InjectedError('ENOSPC'));
  await pressButton('Export CSV');
  await pressButton('Retry');

  expect(fileExporter.sharedFiles).toMatchObject([{mimeType: 'text/csv'}]);
});

it.each([
  ['format', () => pressControl('radio', 'PDF')],
  ['start date', () => pickDateTime(/^From/, '2027-01-01T12:00')],
])('clears the error when the %s changes', async (_, changeSelection) => {
  const {fileExporter} = await openExport();
  fileExporter.writeTextFile.mockRejectedValueOnce(new InjectedError('ENOSPC'));
  await pressButton('Export CSV');
  await changeSelection();

  expect(screen.queryByText(/^The export didn’t work/)).toBeNull();
});

it('keeps the shared file until the next launch', async () => {
  const services = await openExport();
  await pressButton('Export CSV');
  expect(services.fileExporter.cachedFiles.size).toBe(1);

  await relaunchApp(services);
  expect(services.fileExporter.cachedFiles.size).toBe(0);
});
