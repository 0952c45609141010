import type {RefObject} from 'react';
import type {View} from 'react-native';

export interface FileExporter {
  /** Writes UTF-8 text to the export cache and returns the file's path. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Renders `html` as A4 pages in the export cache and returns the file's path. */
  writePdfFile(fileName: string, html: string): Promise<string>;
  /** Returns an image data URI of a view whose layout is complete. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
  /** Opens the share sheet. Resolves to false when the user cancels it. */
  shareFile(path: string, mimeType: string): Promise<boolean>;
  clearExportCache(): Promise<void>;
}
