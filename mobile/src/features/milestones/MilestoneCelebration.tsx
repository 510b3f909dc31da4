import type { MilestoneKind } from '@evenstep/core';
import { useSegments } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useQuery, useSaveSetting } from '../session/index.ts';
import { CelebrationScreen } from './CelebrationScreen.tsx';
import { FullScreenOverlay } from './FullScreenOverlay.tsx';
import { celebrationQueueSetting } from './milestoneQueries.ts';
import { useMilestoneAwards } from './useMilestoneAwards.ts';

/** Shows one queued milestone at a time, and only over a tab, so that it never interrupts a form. */
export function MilestoneCelebration(): ReactNode {
  useMilestoneAwards();
  const saveQueue = useSaveSetting(celebrationQueueSetting);
  // Also held in state, so that the overlay closes when `saveQueue` fails on a full disk.
  const [dismissedKinds, setDismissedKinds] = useState<MilestoneKind[]>([]);
  const [kind, ...laterKinds] = useQuery(celebrationQueueSetting).filter(
    (queuedKind) => !dismissedKinds.includes(queuedKind),
  );
  const segments: string[] = useSegments();
  if (!kind || !segments.includes('(tabs)')) return null;

  const dismissMilestone = (): void => {
    setDismissedKinds([...dismissedKinds, kind]);
    saveQueue(laterKinds);
  };

  return (
    <FullScreenOverlay onRequestClose={dismissMilestone}>
      <CelebrationScreen key={kind} kind={kind} onContinue={dismissMilestone} />
    </FullScreenOverlay>
  );
}
