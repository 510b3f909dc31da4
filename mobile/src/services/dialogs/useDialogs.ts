import { useMemo } from 'react';
import { useServices } from '../ServicesContext.ts';
import type { Dialogs } from './Dialogs.ts';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogActions extends Dialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  showMessage(title: string, message: string): void;
}

export function useDialogs(): DialogActions {
  const { dialogs } = useServices();
  return useMemo(
    () => ({
      requestChoice: dialogs.requestChoice,
      async confirmAction({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
        const answer = await dialogs.requestChoice({
          title,
          message,
          choices: [
            { label: cancelLabel, value: false, style: 'cancel' },
            { label: confirmLabel, value: true, style: isDestructive ? 'destructive' : undefined },
          ],
        });
        return answer === true;
      },
      showMessage(title, message) {
        void dialogs.requestChoice({ title, message, choices: [{ label: 'OK', value: null }] });
      },
    }),
    [dialogs],
  );
}
