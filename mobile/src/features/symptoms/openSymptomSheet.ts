import { router } from 'expo-router';

/** `id` selects the symptom to edit. */
export function openSymptomSheet(params: { id?: string } = {}): void {
  router.navigate({ pathname: '/log/symptom', params });
}
