import { HEALTH_DAY_COUNT } from '@evenstep/core';
import type { ReactNode } from 'react';
import { AppText, Button, Caption, Card, Row } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { StackScreen } from '../navigation/index.ts';
import { useQuery, useSaveSetting } from '../session/index.ts';
import { AverageMetrics } from './AverageMetrics.tsx';
import { HealthConnectionCard } from './HealthConnectionCard.tsx';
import { healthAccessSetting } from './healthQueries.ts';
import { MetricsGate } from './MetricsGate.tsx';

export function HealthScreen(): ReactNode {
  const { healthStore, crashReporter } = useServices();
  const dialogs = useDialogs();
  const isConnected = useQuery(healthAccessSetting) === 'granted';
  const saveAccess = useSaveSetting(healthAccessSetting);
  const { name } = healthStore;

  async function disconnectStore(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Disconnect ${name}?`,
      message: 'Evenstep stops reading it. What was already imported stays in your account.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) saveAccess(null);
  }

  return (
    <StackScreen title="Health data">
      <HealthConnectionCard />
      {isConnected && (
        <Card>
          <AppText role="heading" variant="heading">
            {HEALTH_DAY_COUNT}-day averages
          </AppText>
          <MetricsGate Metrics={AverageMetrics} />
        </Card>
      )}
      <Caption align="center">
        {isConnected ? 'Evenstep' : 'Once connected, Evenstep'} reads the last {HEALTH_DAY_COUNT}{' '}
        days each time you open it. It never writes to {name} or replaces a weight you entered.
      </Caption>
      {isConnected && (
        <Row wrap justify="space-around">
          <Button
            variant="text"
            label={`Open ${name}`}
            onPress={() => healthStore.openSettings().catch(crashReporter.recordError)}
          />
          <Button variant="text" tone="danger" label="Disconnect" onPress={disconnectStore} />
        </Row>
      )}
    </StackScreen>
  );
}
