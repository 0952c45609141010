import {
  moveFile,
  readdir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {SerialQueue} from '../../utils/SerialQueue';
import type {FileExporter} from '../FileExporter';
import {deletePath, EXPORT_DIRECTORY, prepareOutputPath} from './exportCache';

// Both converters write to `TemporaryDirectoryPath`, under this name prefix.
const CONVERTER_FILE_PREFIX = 'lullbeat';

// The iOS converter has no timeout of its own.
const PDF_TIMEOUT_MS = 60_000;

// A4 in points. Only iOS applies padding; Android uses the CSS page margin.
const PDF_PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 40,
  bgColor: '#FFFFFF',
};

// The native converters support one call at a time.
const pdfQueue = new SerialQueue();

async function convertToPdf(fileName: string, html: string): Promise<string> {
  const path = await prepareOutputPath(fileName);
  const {filePath} = await generatePDF({
    ...PDF_PAGE_OPTIONS,
    fileName: CONVERTER_FILE_PREFIX,
    html,
  });
  await moveFile(filePath, path);
  return path;
}

function applyPdfTimeout(conversion: Promise<string>): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`generatePDF did not settle within ${PDF_TIMEOUT_MS} ms`),
        ),
      PDF_TIMEOUT_MS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const nativeFileExporter: FileExporter = {
  async writeTextFile(fileName, text) {
    const path = await prepareOutputPath(fileName);
    await writeFile(path, text, 'utf8');
    return path;
  },

  writePdfFile(fileName, html) {
    return pdfQueue.enqueueJob(() =>
      applyPdfTimeout(convertToPdf(fileName, html)),
    );
  },

  captureView(viewRef) {
    // The default iOS method can return a blank image for a view scrolled off screen.
    return captureRef(viewRef, {
      format: 'png',
      result: 'data-uri',
      useRenderInContext: true,
    });
  },

  async shareFile(path, mimeType) {
    const {dismissedAction} = await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
    return !dismissedAction;
  },

  async clearExportCache() {
    await deletePath(EXPORT_DIRECTORY);
    // A failed or interrupted conversion leaves its output behind.
    for (const fileName of await readdir(TemporaryDirectoryPath)) {
      if (fileName.startsWith(CONVERTER_FILE_PREFIX)) {
        await unlink(`${TemporaryDirectoryPath}/${fileName}`);
      }
    }
  },
};
