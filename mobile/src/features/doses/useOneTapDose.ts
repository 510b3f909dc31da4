import { createDefaultDoseLog } from '@evenstep/core';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useSession } from '../session/index.ts';
import { readOneTapContext } from './doseQueries.ts';
import { useDoseLogWriter } from './useDoseLogWriter.ts';

const DOUBLE_TAP_INTERVAL_MS = 2000;

/**
 * Returns the function that logs the current dose now, at the suggested site. It resolves to the
 * new log's id, or to null when nothing was saved.
 */
export function useOneTapDose(): () => Promise<string | null> {
  const { database } = useSession();
  const { getNow } = useServices();
  const { confirmRepeatedDose, saveDoseLog } = useDoseLogWriter();
  const isRunningRef = useRef(false);

  return async () => {
    const now = getNow();
    const context = readOneTapContext(database);
    const wasJustLogged = context.doseLogs.some(
      ({ takenAt }) => Math.abs(now.getTime() - Date.parse(takenAt)) < DOUBLE_TAP_INTERVAL_MS,
    );
    if (isRunningRef.current || wasJustLogged) return null;

    isRunningRef.current = true;
    try {
      const log = { id: randomUUID(), ...createDefaultDoseLog(context, now) };
      return (await confirmRepeatedDose(log)) && saveDoseLog(log) ? log.id : null;
    } finally {
      isRunningRef.current = false;
    }
  };
}
