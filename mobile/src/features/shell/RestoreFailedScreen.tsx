import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { Column, EmptyState, Screen } from '../../design/index.ts';
import { useAuth } from '../session/index.ts';
import { useForegroundListener } from '../time/index.ts';

export function RestoreFailedScreen(): ReactNode {
  const restoreSession = useAuth((state) => state.restoreSession);
  useForegroundListener(restoreSession);
  return (
    <Screen>
      <Column grow justify="center">
        <EmptyState
          Icon={LockKeyhole}
          title="Evenstep couldn’t open your records"
          message="Nothing was deleted. Check that your phone is unlocked and has free space."
          action={{ label: 'Try again', onPress: restoreSession }}
        />
      </Column>
    </Screen>
  );
}
