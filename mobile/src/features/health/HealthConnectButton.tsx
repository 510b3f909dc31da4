import { useState, type ReactNode } from 'react';
import { Banner, Button } from '../../design/index.ts';
import type { HealthAccess } from '../../services/healthStore/HealthStore.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { useQuery, useSaveSetting } from '../session/index.ts';
import { healthAccessSetting } from './healthQueries.ts';
import { useHealthImport } from './useHealthImport.ts';

function AccessBanner({ access }: { access: HealthAccess }): ReactNode {
  const { healthStore, crashReporter } = useServices();
  const { name } = healthStore;
  const messages = {
    granted: null,
    denied: healthStore.accessInstructions,
    updateRequired: `Install or update ${name}, then connect again.`,
    unavailable: `${name} isn’t available on this device.`,
  };
  const action = {
    label: access === 'updateRequired' ? `Get ${name}` : `Open ${name}`,
    onPress: () => healthStore.openSettings().catch(crashReporter.recordError),
  };
  return (
    <Banner
      tone="info"
      message={messages[access]}
      action={access === 'unavailable' ? undefined : action}
    />
  );
}

/** Requests access and imports. After an attempt without access, it says what to do next. */
export function HealthConnectButton(): ReactNode {
  const { healthStore } = useServices();
  const access = useQuery(healthAccessSetting);
  const saveAccess = useSaveSetting(healthAccessSetting);
  const importHealthData = useHealthImport();
  const [hasAttempted, setHasAttempted] = useState(false);

  const connectAction = useAsyncAction(async () => {
    setHasAttempted(false);
    await healthStore.requestAccess();
    // Access counts as denied until a reading shows otherwise.
    if (saveAccess('denied')) await importHealthData();
    setHasAttempted(true);
  });

  return (
    <>
      {hasAttempted && access && <AccessBanner access={access} />}
      <Banner
        tone="danger"
        message={
          connectAction.errorMessage && `Couldn’t read ${healthStore.name}. Please try again.`
        }
      />
      <Button
        variant="outlined"
        label="Connect"
        isBusy={connectAction.isRunning}
        onPress={connectAction.run}
      />
    </>
  );
}
