import type { RecordWrite } from '@evenstep/core';
import { useCallback } from 'react';
import type { DataSource } from '../../db/query.ts';
import type { Setting } from '../../db/settings.ts';
import { InvalidWriteError, writeRecords } from '../../db/writeRecords.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useSession } from './SessionContext.ts';

const STORAGE_FAILURE_MESSAGE =
  'Your phone couldn’t store this. Check that it has free space, then try again.';

function useLocalWrite(): (sources: readonly DataSource[], runWrite: () => void) => boolean {
  const session = useSession();
  const { crashReporter } = useServices();
  const dialogs = useDialogs();

  return useCallback(
    (sources, runWrite) => {
      // Asynchronous work can finish after sign-out has deleted the database.
      if (session.signal.aborted) return false;
      try {
        runWrite();
      } catch (error) {
        crashReporter.recordError(error);
        dialogs.showMessage(
          'Not saved',
          error instanceof InvalidWriteError ? error.reason : STORAGE_FAILURE_MESSAGE,
        );
        return false;
      }
      session.notifySourcesChanged(sources);
      return true;
    },
    [session, crashReporter, dialogs],
  );
}

/**
 * Returns the function through which every record is saved or deleted. It stores `writes` in one
 * transaction and starts a sync. On failure it tells the user and returns false.
 */
export function useWriteRecords(): (writes: RecordWrite[]) => boolean {
  const { database, syncEngine } = useSession();
  const { getNow } = useServices();
  const runLocalWrite = useLocalWrite();

  return useCallback(
    (writes) => {
      if (writes.length === 0) return true;
      const isSaved = runLocalWrite(
        writes.map(({ type }) => type),
        () => writeRecords(database, writes, getNow()),
      );
      if (isSaved) void syncEngine.requestSync();
      return isSaved;
    },
    [database, syncEngine, getNow, runLocalWrite],
  );
}

/** Returns the function that saves a local setting. `useQuery(setting)` reads it. */
export function useSaveSetting<Value>(setting: Setting<Value>): (value: Value) => boolean {
  const { database } = useSession();
  const runLocalWrite = useLocalWrite();
  return useCallback(
    (value) => runLocalWrite(setting.sources, () => setting.saveValue(database, value)),
    [setting, database, runLocalWrite],
  );
}
