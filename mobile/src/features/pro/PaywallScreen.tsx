import { hasStoreSubscription, type PlanId } from '@evenstep/core';
import { useNavigation } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Caption, EmptyState } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { goBack, StackScreen } from '../navigation/index.ts';
import { useAccount } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { PlanPicker } from './PlanPicker.tsx';
import { formatChargeSummary } from './planText.ts';
import { ProFeaturesCard } from './ProFeaturesCard.tsx';
import { RenewalTerms } from './RenewalTerms.tsx';
import { usePlans } from './usePlans.ts';
import { usePurchaseActions } from './usePurchaseActions.ts';

const TITLE = 'Evenstep Pro';

function OfferScreen(): ReactNode {
  const today = useToday();
  const navigation = useNavigation();
  const { status, plans, reloadPlans } = usePlans();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const plan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const { purchasePlan, restorePurchases, runningAction, notice } = usePurchaseActions(() => {
    // The user can leave while the server confirms the purchase.
    if (navigation.isFocused()) goBack();
  });

  const restoreButton = (
    <Button
      variant="text"
      label="Restore"
      isBusy={runningAction === 'restore'}
      isDisabled={runningAction !== null}
      onPress={restorePurchases}
    />
  );
  const footer = (plan || notice) && (
    <>
      {notice && <Banner {...notice} />}
      {plan && (
        <>
          <Caption color="text" align="center">
            {formatChargeSummary(plan, today)}
          </Caption>
          <Button
            label={plan.trialDuration ? 'Start trial' : 'Subscribe'}
            isBusy={runningAction === 'purchase'}
            isDisabled={runningAction !== null}
            onPress={() => purchasePlan(plan)}
          />
        </>
      )}
    </>
  );

  return (
    <StackScreen title={TITLE} trailing={restoreButton} footer={footer}>
      <ProFeaturesCard />
      <PlanPicker
        status={status}
        plans={plans}
        selectedId={plan?.id}
        onSelect={setSelectedId}
        onRetry={reloadPlans}
      />
      <RenewalTerms />
    </StackScreen>
  );
}

export function PaywallScreen(): ReactNode {
  const isSubscribed = hasStoreSubscription(useAccount().entitlement, useServices().getNow());
  if (!isSubscribed) return <OfferScreen />;
  return (
    <StackScreen title={TITLE} footer={<Button label="Continue" onPress={goBack} />}>
      <EmptyState Icon={BadgeCheck} title="You have Pro" message="All of this is ready to use." />
      <ProFeaturesCard />
    </StackScreen>
  );
}
