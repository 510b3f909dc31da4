import { hasStoreSubscription } from '@evenstep/core';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { AppText, Banner, Button, Caption, Card, CardHeader, Column } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useAsyncAction } from '../forms/index.ts';
import { StackScreen } from '../navigation/index.ts';
import { useAccount } from '../session/index.ts';
import { describeEntitlement } from './entitlementText.ts';
import { ProFeaturesCard } from './ProFeaturesCard.tsx';
import { STORE_DETAILS } from './storeDetails.ts';
import { usePurchaseActions } from './usePurchaseActions.ts';

export function SubscriptionScreen(): ReactNode {
  const { billing, getNow } = useServices();
  const { entitlement } = useAccount();
  const dialogs = useDialogs();
  const store = STORE_DETAILS[billing.store];
  const { title, status, detail } = describeEntitlement(entitlement, getNow());
  const isSubscribed = hasStoreSubscription(entitlement, getNow());
  // After a failed renewal, Pro has ended while the store still retries the charge.
  const hasLapsed =
    !isSubscribed && (entitlement.source === 'trial' || entitlement.source === 'subscription');
  const storeLink = useAsyncAction(() => Linking.openURL(store.subscriptionsUrl));
  const { restorePurchases, runningAction, notice } = usePurchaseActions(() =>
    dialogs.showMessage('Subscription restored', 'Pro is on for this account.'),
  );

  const footer = (
    <>
      {notice && <Banner {...notice} />}
      <Banner tone="danger" message={storeLink.errorMessage} />
      {isSubscribed ? (
        <Button label="Manage subscription" onPress={storeLink.run} />
      ) : (
        <Button label="See plans" onPress={() => router.navigate('/paywall')} />
      )}
      <Button
        variant="text"
        label="Restore"
        isBusy={runningAction !== null}
        onPress={restorePurchases}
      />
    </>
  );

  return (
    <StackScreen title="Subscription" footer={footer}>
      <Card>
        <CardHeader title={title} Icon={Crown} />
        <Column gap="xs">
          <AppText variant="bodyStrong">{status}</AppText>
          <Caption>{detail}</Caption>
        </Column>
        {hasLapsed && (
          <Button variant="outlined" label="Manage subscription" onPress={storeLink.run} />
        )}
      </Card>
      <Column>
        <AppText role="heading" variant="heading">
          What Pro includes
        </AppText>
        <ProFeaturesCard />
      </Column>
    </StackScreen>
  );
}
