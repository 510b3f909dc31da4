import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../design/index.ts';
import { useSyncStatus } from '../session/index.ts';
import { formatSyncSummary, listRejectedChanges } from './syncSummary.ts';

export function SyncProblemBanner(): ReactNode {
  const message = useSyncStatus((status) =>
    listRejectedChanges(status).length > 0
      ? `${formatSyncSummary(status)}. Nothing was removed from this phone.`
      : null,
  );
  return (
    <Banner
      tone="warning"
      message={message}
      action={{ label: 'Review', onPress: () => router.navigate('/sync-status') }}
    />
  );
}
