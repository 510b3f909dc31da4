import { findDisplayedDoseLog, type NextDose } from '@evenstep/core';
import { useRef, useState, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext.ts';
import { useForegroundListener } from '../time/index.ts';
import { LoggedDoseCard } from './LoggedDoseCard.tsx';
import { NextDoseCard } from './NextDoseCard.tsx';
import { PausedDoseCard } from './PausedDoseCard.tsx';
import { useOneTapDose } from './useOneTapDose.ts';
import { useUndoDose } from './useUndoDose.ts';

// With wrapped text, Undo can move under the finger. The second tap of a double tap is ignored.
const UNDO_DELAY_MS = 400;

export function DoseCard({ nextDose }: { nextDose: NextDose }): ReactNode {
  const { getNow } = useServices();
  const logCurrentDose = useOneTapDose();
  const undoDose = useUndoDose();
  const tapTimeMsRef = useRef(-Infinity);
  const [foregroundTime, setForegroundTime] = useState(getNow);
  useForegroundListener(() => setForegroundTime(getNow()));

  async function handleLogPress(): Promise<void> {
    tapTimeMsRef.current = performance.now();
    await logCurrentDose();
  }

  async function handleUndoPress(logId: string): Promise<void> {
    if (performance.now() - tapTimeMsRef.current >= UNDO_DELAY_MS) await undoDose(logId);
  }

  const log = findDisplayedDoseLog(nextDose, foregroundTime);
  if (log)
    return <LoggedDoseCard log={log} nextDose={nextDose} onUndo={() => handleUndoPress(log.id)} />;
  if (nextDose.pause) return <PausedDoseCard pause={nextDose.pause} nextDose={nextDose} />;
  return <NextDoseCard nextDose={nextDose} onLogDose={handleLogPress} />;
}
