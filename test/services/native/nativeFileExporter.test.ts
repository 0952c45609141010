import {
  exists,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {nativeFileExporter} from '../../../src/services/native/nativeFileExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  readdir: jest.fn(async () => []),
  moveFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async () => ({filePath: '/converter/output.pdf'})),
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({success: true})),
}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const writeReport = () =>
  nativeFileExporter.writePdfFile('report.pdf', '<p>Report</p>');

it('writes text as UTF-8 into the export cache', async () => {
  await nativeFileExporter.writeTextFile('data.csv', 'müde');

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/exports/data.csv',
    'müde',
    'utf8',
  );
});

it('converts to white A4 pages without a directory option', async () => {
  await writeReport();

  expect(generatePDF).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    fileName: 'lullbeat',
    width: 595,
    height: 842,
    padding: 40,
    bgColor: '#FFFFFF',
  });
});

it('moves the PDF into the export cache', async () => {
  await writeReport();

  expect(moveFile).toHaveBeenCalledWith(
    '/converter/output.pdf',
    '/cache/exports/report.pdf',
  );
});

it('deletes an earlier file of the same name', async () => {
  exists.mockResolvedValueOnce(true);
  await writeReport();

  expect(unlink).toHaveBeenCalledWith('/cache/exports/report.pdf');
});

describe('a conversion that never settles', () => {
  let errorPromise;
  beforeEach(() => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    errorPromise = writeReport().catch(error => error);
  });

  it('fails after 60 s', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await errorPromise).message).toBe(
      'generatePDF did not settle within 60000 ms',
    );
  });

  it('delays the next conversion until its timeout', async () => {
    writeReport();

    await jest.advanceTimersByTimeAsync(59_000);
    expect(generatePDF).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(generatePDF).toHaveBeenCalledTimes(2);
  });
});

it('captures a view as a PNG data URI', async () => {
  const viewRef = {current: {}};
  await nativeFileExporter.captureView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {
    format: 'png',
    result: 'data-uri',
    useRenderInContext: true,
  });
});

it('shares a file URL without failing on cancel', async () => {
  await nativeFileExporter.shareFile('/cache/exports/data.csv', 'text/csv');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/data.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it.each([
  [true, [['/cache/exports']]],
  [false, []],
])(
  'clears the cache when exists resolves %s',
  async (doesExist, expectedCalls) => {
    exists.mockResolvedValueOnce(doesExist);
    await nativeFileExporter.clearExportCache();

    expect(unlink.mock.calls).toEqual(expectedCalls);
  },
);

it('deletes the output of an interrupted conversion with the cache', async () => {
  readdir.mockResolvedValueOnce(['WebView', 'lullbeat123.pdf']);
  await nativeFileExporter.clearExportCache();

  expect(unlink.mock.calls).toEqual([['/temporary/lullbeat123.pdf']]);
});

it('percent-encodes a space in a shared path', async () => {
  await nativeFileExporter.shareFile('/cache/a b.txt', 'text/plain');

  expect(Share.open.mock.lastCall[0].url).toBe('file:///cache/a%20b.txt');
});

it('resolves to false for a dismissed share sheet', async () => {
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});

  expect(await nativeFileExporter.shareFile('/cache/a.txt', 'text/plain')).toBe(
    false,
  );
});
