import { router } from 'expo-router';

/** `id` selects the entry to edit. */
export function openWeightSheet(params: { id?: string } = {}): void {
  router.navigate({ pathname: '/log/weight', params });
}
