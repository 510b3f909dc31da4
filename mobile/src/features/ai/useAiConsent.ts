import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useAccount, useAccountRequest } from '../session/index.ts';

const AI_CONSENT_TEXT =
  'Evenstep sends your meal photo, meal description or workout preferences to a third-party AI service to make a draft. Your name, email, doses, weight and health data are not sent.';

interface AiConsent {
  hasAiConsent: boolean;
  /** Asks unless the user has agreed before. Rejects with an `ApiError` when offline. */
  requestAiConsent(): Promise<boolean>;
  withdrawAiConsent(): Promise<void>;
}

export function useAiConsent(): AiConsent {
  const { hasAiConsent } = useAccount();
  const dialogs = useDialogs();
  const requestAccount = useAccountRequest();

  async function saveConsent(isGiven: boolean): Promise<void> {
    await requestAccount({
      method: 'PUT',
      path: '/account/ai-consent',
      body: { hasAiConsent: isGiven },
    });
  }

  return {
    hasAiConsent,
    async requestAiConsent() {
      if (hasAiConsent) return true;
      const isGiven = await dialogs.confirmAction({
        title: 'Use AI features?',
        message: `${AI_CONSENT_TEXT} You can turn this off in the Menu.`,
        confirmLabel: 'Allow',
        cancelLabel: 'Not now',
      });
      if (isGiven) await saveConsent(true);
      return isGiven;
    },
    withdrawAiConsent: () => saveConsent(false),
  };
}
