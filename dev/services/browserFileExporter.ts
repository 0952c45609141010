import type {FileExporter} from '../../src/services/FileExporter';
import type {FileContent} from './createSqlJsDatabaseFiles';

export const contentByFileName = new Map<string, FileContent>();

async function storeFile(fileName: string, content: string): Promise<string> {
  contentByFileName.set(fileName, content);
  return fileName;
}

function downloadFile(
  fileName: string,
  content: FileContent,
  mimeType: string,
): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
  link.download = fileName;
  link.click();
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.querySelector('iframe')?.remove();
  document.body.append(frame);
}

/** Opens the print dialog for a PDF, and downloads any other file. */
export const browserFileExporter: FileExporter = {
  writeTextFile: storeFile,
  writePdfFile: storeFile,

  async captureView({current: element}) {
    const svg = element instanceof HTMLElement && element.querySelector('svg');
    if (!svg) {
      throw new Error('viewRef must refer to an element that contains an SVG');
    }
    svg.setAttribute('font-family', 'sans-serif');
    return `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  },

  async shareFile(fileName, mimeType) {
    const content = contentByFileName.get(fileName) ?? '';
    if (mimeType === 'application/pdf') {
      printHtml(String(content));
    } else {
      downloadFile(fileName, content, mimeType);
    }
    return true;
  },

  async clearExportCache() {
    contentByFileName.clear();
  },
};
