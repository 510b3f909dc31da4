import { toDeleteWrite, type NextDose } from '@evenstep/core';
import { useState, type ReactNode } from 'react';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useWriteRecords } from '../session/index.ts';
import { useForegroundListener } from '../time/index.ts';
import { LoggedDoseCard } from './LoggedDoseCard.tsx';
import { NextDoseCard } from './NextDoseCard.tsx';
import { PausedDoseCard } from './PausedDoseCard.tsx';
import { useOneTapDose } from './useOneTapDose.ts';

// With wrapped text, Undo can move under the finger. The second tap of a double tap is ignored.
const UNDO_DELAY_MS = 400;

export function DoseCard({ nextDose }: { nextDose: NextDose }): ReactNode {
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();
  const logCurrentDose = useOneTapDose();
  const [lastTap, setLastTap] = useState<{ logId: string; timeMs: number } | null>(null);
  useForegroundListener(() => setLastTap(null));

  async function logDose(): Promise<void> {
    const logId = await logCurrentDose();
    if (logId) setLastTap({ logId, timeMs: performance.now() });
  }

  async function undoDose(logId: string): Promise<void> {
    const isFromLastTap = lastTap?.logId === logId;
    if (isFromLastTap && performance.now() - lastTap.timeMs < UNDO_DELAY_MS) return;

    const isConfirmed =
      isFromLastTap ||
      (await dialogs.confirmAction({
        title: 'Remove today’s dose?',
        message: 'It will be removed from your history, charts and reports.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) writeRecords([toDeleteWrite('doseLog', logId)]);
  }

  // A log made before 03:00 can count for yesterday and leave today's dose due.
  const { todayLog, pause, state } = nextDose;
  if (todayLog && (state !== 'due' || lastTap?.logId === todayLog.id)) {
    return (
      <LoggedDoseCard log={todayLog} nextDose={nextDose} onUndo={() => undoDose(todayLog.id)} />
    );
  }
  if (pause) return <PausedDoseCard pause={pause} nextDose={nextDose} />;
  return <NextDoseCard nextDose={nextDose} onLogDose={logDose} />;
}
