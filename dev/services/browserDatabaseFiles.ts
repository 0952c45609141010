import {contentByFileName} from './browserFileExporter';
import {createSqlJsDatabaseFiles} from './createSqlJsDatabaseFiles';
import {loadSqlJs} from './openBrowserDatabase';

function pickBlob(): Promise<Blob | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserDatabaseFiles = createSqlJsDatabaseFiles({
  loadSqlJs,
  cachedFiles: contentByFileName,
  pickBlob,
});
