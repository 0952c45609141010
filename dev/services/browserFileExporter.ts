import type {FileExporter} from '../../src/services/FileExporter';

const contentByFileName = new Map<string, string>();

async function storeFile(fileName: string, content: string): Promise<string> {
  contentByFileName.set(fileName, content);
  return fileName;
}

function downloadText(fileName: string, text: string, mimeType: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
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

/** Downloads a CSV file, and opens the print dialog for a PDF. */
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
      printHtml(content);
    } else {
      downloadText(fileName, content, mimeType);
    }
  },

  async clearExportCache() {
    contentByFileName.clear();
  },
};
