import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { goBack } from './goBack.ts';

/**
 * Asks before the user leaves a screen that has unsaved changes. The returned function leaves
 * without asking, at most once; call it after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): (navigate?: () => void) => void {
  const dialogs = useDialogs();
  const [isLeaving, setIsLeaving] = useState(false);
  const hasLeftRef = useRef(false);

  const disablePrevention = usePreventRemove(
    hasUnsavedChanges && !isLeaving,
    async ({ repeat }) => {
      const shouldDiscard = await dialogs.confirmAction({
        title: 'Discard your changes?',
        message: 'They haven’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!shouldDiscard) return;
      setIsLeaving(true);
      repeat();
    },
  );

  return (navigate = goBack) => {
    if (hasLeftRef.current) return;
    hasLeftRef.current = true;
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
