import { planDraftSchema, planRequestSchema, type PlanDraft } from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { AppText, Banner, Button, Caption } from '../../design/index.ts';
import { useAiConsent } from '../ai/useAiConsent.ts';
import { useAsyncAction } from '../forms/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { useProGate } from '../pro/useProGate.ts';
import { FitnessFields, toFitnessValues } from '../profileFields/FitnessFields.tsx';
import { useProfile, useSession, useUpdateProfile } from '../session/index.ts';
import { PlanPreview } from './PlanPreview.tsx';
import { usePlanActions } from './usePlanActions.ts';

// Longer than the server's own deadline, so that its message arrives.
const PLAN_TIMEOUT_MS = 120_000;

export function GeneratePlanScreen(): ReactNode {
  const { api } = useSession();
  const requirePro = useProGate();
  const { requestAiConsent } = useAiConsent();
  const updateProfile = useUpdateProfile();
  const { acceptPlan } = usePlanActions();
  const [draft, setDraft] = useState<PlanDraft | null>(null);
  const leaveScreen = useDiscardGuard(draft !== null);
  const form = useForm({
    defaultValues: toFitnessValues(useProfile()),
    resolver: zodResolver(planRequestSchema),
  });

  const generation = useAsyncAction(
    form.handleSubmit(async (body) => {
      if (!updateProfile(body) || !requirePro() || !(await requestAiConsent())) return;
      setDraft(
        await api.sendRequest({
          method: 'POST',
          path: '/ai/plan',
          body,
          responseSchema: planDraftSchema,
          timeoutMs: PLAN_TIMEOUT_MS,
        }),
      );
    }),
  );

  if (draft) {
    const draftFooter = (
      <>
        <Button label="Accept plan" onPress={() => acceptPlan(draft) && leaveScreen()} />
        <Button variant="text" label="Try another" onPress={() => setDraft(null)} />
      </>
    );
    return (
      <StackScreen key="draft" title="Your draft plan" footer={draftFooter}>
        <PlanPreview draft={draft} />
      </StackScreen>
    );
  }

  const formFooter = (
    <>
      <Banner tone="danger" message={generation.errorMessage} />
      {generation.isRunning && <Caption align="center">This can take a minute.</Caption>}
      <Button label="Create my plan" isBusy={generation.isRunning} onPress={generation.run} />
    </>
  );
  return (
    <StackScreen title="Generate plan" footer={formFooter}>
      <AppText color="mutedText">
        Your plan will use only the equipment that you choose here, at home or at the gym.
      </AppText>
      <FormProvider {...form}>
        <FitnessFields />
      </FormProvider>
    </StackScreen>
  );
}
