import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactNode } from 'react';
import { AppText, Button, Caption, Card, CardHeader } from '../../design/index.ts';
import { useAsyncAction } from '../forms/index.ts';
import { HealthConnectionCard } from '../health/HealthConnectionCard.tsx';
import { OnboardingStep, type StepProps } from '../onboarding/OnboardingStep.tsx';
import { usePermissionMonitor, useReminderPermission } from './useReminderPermission.ts';

export function PermissionsStep({ navigation }: StepProps): ReactNode {
  usePermissionMonitor();
  const { permission, allowAction } = useReminderPermission();
  const [hasPrompted, setHasPrompted] = useState(false);
  const isGranted = permission?.status === 'granted';

  function allowNotifications(): Promise<void> {
    setHasPrompted(true);
    return allowAction.onPress();
  }

  // The user chose a reminder time in the first step, and expects reminders after Finish.
  const finishAction = useAsyncAction(async () => {
    if (permission?.status === 'requestable' && !hasPrompted) await allowNotifications();
    navigation.goToNextStep();
  });

  return (
    <OnboardingStep
      navigation={navigation}
      title="Reminders and health data"
      description="Both are optional. You can change them later in the Menu."
      continueLabel="Finish"
      isBusy={finishAction.isRunning}
      onContinue={finishAction.run}
    >
      <Card>
        <CardHeader
          title="Dose reminders"
          Icon={Bell}
          trailing={
            isGranted && (
              <AppText variant="captionStrong" color="primary">
                Allowed
              </AppText>
            )
          }
        />
        <Caption>
          Get a notification on each dose day and log the dose from it. It never names your
          medication.
        </Caption>
        {permission && !isGranted && (
          <Button variant="outlined" label={allowAction.label} onPress={allowNotifications} />
        )}
      </Card>
      <HealthConnectionCard />
    </OnboardingStep>
  );
}
