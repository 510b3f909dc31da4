import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { AppText, Caption, Card, CardHeader, Column } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useQuery } from '../session/index.ts';
import { HealthConnectButton } from './HealthConnectButton.tsx';
import { healthAccessSetting } from './healthQueries.ts';

/** Every Connect button is in this card, below the statement of what is read and where it goes. */
export function HealthConnectionCard(): ReactNode {
  const { healthStore } = useServices();
  const isConnected = useQuery(healthAccessSetting) === 'granted';

  return (
    <Card>
      <CardHeader title={healthStore.name} Icon={HeartPulse} />
      <Column gap="xs">
        <AppText variant="bodyStrong" color={isConnected ? 'primary' : 'text'}>
          {isConnected ? 'Connected' : 'Not connected'}
        </AppText>
        <Caption>
          {isConnected ? 'Evenstep reads' : 'Let Evenstep read'} your weight, steps, sleep, resting
          heart rate and heart rate variability. This data syncs to your account.
        </Caption>
      </Column>
      {!isConnected && <HealthConnectButton />}
    </Card>
  );
}
