import {
  mealDraftSchema,
  toRecognizedFoodDrafts,
  type MealPhotoRequest,
  type MealTextRequest,
} from '@evenstep/core';
import { useAiConsent } from '../../ai/useAiConsent.ts';
import { useAsyncAction, type AsyncAction } from '../../forms/index.ts';
import { useProGate } from '../../pro/useProGate.ts';
import { useSession } from '../../session/index.ts';
import type { InputStepProps } from '../editor/MealFlow.tsx';

// The server answers within 60 s; the rest is for the upload.
const RECOGNITION_TIMEOUT_MS = 75_000;
const DRAFT_NOTICE = 'This is an AI estimate. Check each food before you save.';

export function useMealRecognition(
  onResult: InputStepProps['onResult'],
): AsyncAction<[MealPhotoRequest | MealTextRequest]> {
  const { api } = useSession();
  const requirePro = useProGate();
  const { requestAiConsent } = useAiConsent();

  return useAsyncAction(async (body: MealPhotoRequest | MealTextRequest) => {
    if (!requirePro() || !(await requestAiConsent())) return;

    const photo = 'jpegBase64' in body ? body : undefined;
    const draft = await api.sendRequest({
      method: 'POST',
      path: photo ? '/ai/meal-photo' : '/ai/meal-text',
      body,
      responseSchema: mealDraftSchema,
      timeoutMs: RECOGNITION_TIMEOUT_MS,
    });
    onResult({
      method: photo ? 'photo' : 'describe',
      foods: toRecognizedFoodDrafts(draft),
      photo,
      notice: DRAFT_NOTICE,
    });
  });
}
