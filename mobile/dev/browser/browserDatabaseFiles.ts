import { drizzle } from 'drizzle-orm/sql-js';
import { del as deleteFile, get as readFile, set as writeFile } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {
  DRIZZLE_OPTIONS,
  type DatabaseFiles,
} from '../../src/services/databaseFiles/DatabaseFiles.ts';

/** sql.js runs in memory, so each write is followed by a copy to IndexedDB. */
export function createBrowserDatabaseFiles(): DatabaseFiles {
  const saveTimers = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    async openDatabase(accountId) {
      const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
      const connection = new sqlJs.Database(await readFile<Uint8Array>(accountId));

      function scheduleSave(query: string): void {
        if (query.startsWith('select')) return;
        clearTimeout(saveTimers.get(accountId));
        saveTimers.set(
          accountId,
          setTimeout(() => void writeFile(accountId, connection.export())),
        );
      }

      return drizzle(connection, { ...DRIZZLE_OPTIONS, logger: { logQuery: scheduleSave } });
    },
    deleteDatabase(accountId) {
      clearTimeout(saveTimers.get(accountId));
      return deleteFile(accountId);
    },
  };
}
