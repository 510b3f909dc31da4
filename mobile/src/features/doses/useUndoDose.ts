import { MS_PER_MINUTE, toDeleteWrite } from '@evenstep/core';
import { AccessibilityInfo } from 'react-native';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useWriteRecords } from '../session/index.ts';
import { newDoseLogStore } from './newDoseLogStore.ts';

const UNCONFIRMED_UNDO_DURATION_MS = 5 * MS_PER_MINUTE;

/** Returns a function that deletes a log. It asks first, unless this phone has just created it. */
export function useUndoDose(): (logId: string) => Promise<void> {
  const { getNow } = useServices();
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();

  return async (logId) => {
    const { newLog } = newDoseLogStore.getState();
    const wasJustCreated =
      newLog?.id === logId && getNow().getTime() - newLog.savedAtMs < UNCONFIRMED_UNDO_DURATION_MS;
    const isConfirmed =
      wasJustCreated ||
      (await dialogs.confirmAction({
        title: 'Remove today’s dose?',
        message: 'It will be removed from your history, charts and reports.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed && writeRecords([toDeleteWrite('doseLog', logId)]))
      AccessibilityInfo.announceForAccessibility('Dose removed');
  };
}
