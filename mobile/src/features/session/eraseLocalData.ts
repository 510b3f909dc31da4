import type { Services } from '../../services/Services.ts';
import { getQueueStorageKey } from '../../sync/syncQueue.ts';

/** Erases everything that this phone holds for an account. One failed step does not stop the others. */
export async function eraseLocalData(services: Services, accountId: string): Promise<void> {
  const steps = [
    services.databaseFiles.deleteDatabase(accountId),
    services.keyValueStore.removeItem(getQueueStorageKey(accountId)),
    services.mealPhotos.deleteAccountPhotos(accountId),
    services.sharedFiles.deleteFiles(),
  ];
  await Promise.all(steps.map((step) => step.catch(services.crashReporter.recordError)));
}
