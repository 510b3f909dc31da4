import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { firstPullSetting } from '../../sync/syncSettings.ts';
import { onboardingStepQuery } from '../onboarding/onboardingProgress.ts';
import { useAuth, useQuery } from '../session/index.ts';
import { SessionContext } from '../session/SessionContext.ts';
import { useBackgroundSync } from '../session/useBackgroundSync.ts';
import { FirstSyncScreen } from './FirstSyncScreen.tsx';

function AccountNavigator(): ReactNode {
  const isOnboarding = useQuery(onboardingStepQuery) !== null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isOnboarding} redirectTo="onboarding">
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={isOnboarding} redirectTo="(main)">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

// Onboarding before the first pull ends would overwrite a returning user's profile.
function FirstPullGate(): ReactNode {
  useBackgroundSync();
  return useQuery(firstPullSetting) ? <AccountNavigator /> : <FirstSyncScreen />;
}

export function AccountLayout(): ReactNode {
  const session = useAuth((state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.accountId} value={session}>
      <FirstPullGate />
    </SessionContext>
  );
}
