import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HealthImporter } from '../health/HealthImporter.tsx';
import { MilestoneCelebration } from '../milestones/MilestoneCelebration.tsx';
import { PurchaseListener } from '../pro/PurchaseListener.tsx';
import { ReminderCoordinator } from '../reminders/ReminderCoordinator.tsx';

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** The screens and background work of a signed-in user who has finished onboarding. */
export function MainLayout(): ReactNode {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          ...(route.name.startsWith('log/') && SHEET_OPTIONS),
        })}
      />
      <ReminderCoordinator />
      <HealthImporter />
      <PurchaseListener />
      <MilestoneCelebration />
    </>
  );
}
