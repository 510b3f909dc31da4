import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Banner, Column, EmptyState, ProgressBar, Screen } from '../../design/index.ts';
import { SignOutButton } from '../account/SignOutButton.tsx';
import { useSession, useSyncStatus } from '../session/index.ts';

export function FirstSyncScreen(): ReactNode {
  const { syncEngine } = useSession();
  const pullProgress = useSyncStatus((status) => status.pullProgress);
  const errorMessage = useSyncStatus((status) => (status.isSyncing ? null : status.errorMessage));

  return (
    <Screen>
      <Column grow gap="md" justify="center">
        <EmptyState
          Icon={CloudDownload}
          title="Getting your records"
          message="This happens once on each phone. After it, logging works without a connection."
        />
        <ProgressBar label="Download progress" fraction={pullProgress} />
        <Banner
          tone="warning"
          message={errorMessage}
          action={{ label: 'Try again', onPress: syncEngine.requestSync }}
        />
        {errorMessage ? <SignOutButton /> : null}
      </Column>
    </Screen>
  );
}
