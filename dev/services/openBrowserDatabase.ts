import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlDatabase} from '../../src/storage/SqlDatabase';
import {createSqlJsDatabase} from './createSqlJsDatabase';

const DATABASE_CACHE_KEY = '/lullbeat.sqlite';

export const loadSqlJs = () => initSqlJs({locateFile: () => wasmUrl});

/** Opens sql.js on a file in Cache Storage, so that records survive a reload. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const {Database} = await loadSqlJs();
  const cache = await caches.open('lullbeat');
  const storedFile = await cache.match(DATABASE_CACHE_KEY);
  const database = new Database(
    storedFile && new Uint8Array(await storedFile.arrayBuffer()),
  );
  return createSqlJsDatabase(database, () =>
    cache.put(
      DATABASE_CACHE_KEY,
      new Response(new Uint8Array(database.export())),
    ),
  );
}
