import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Button, Caption, Card, CardHeader } from '../../design/index.ts';
import { StackScreen, useDiscardGuard } from '../navigation/index.ts';
import { formatExpiryDate } from '../pro/entitlementText.ts';
import { useIsPro } from '../pro/useProGate.ts';
import { useAccount } from '../session/index.ts';
import { OwnCodeCard } from './OwnCodeCard.tsx';
import { RedeemFields } from './RedeemFields.tsx';
import { useRedeemForm } from './useRedeemForm.ts';

export function ReferralScreen(): ReactNode {
  const form = useRedeemForm();
  const isPro = useIsPro();
  const { expiresAt } = useAccount().entitlement;
  useDiscardGuard(form.hasUnsentCode);

  return (
    <StackScreen title="Refer a friend">
      <OwnCodeCard />
      <Card>
        <CardHeader title="Have a friend’s code?" Icon={Ticket} />
        <RedeemFields form={form} />
        {form.status === 'open' && (
          <Button
            variant="outlined"
            label="Redeem code"
            isBusy={form.isRunning}
            onPress={form.submitCode}
          />
        )}
      </Card>
      {isPro && expiresAt ? (
        <Caption align="center">You have Pro until {formatExpiryDate(expiresAt)}.</Caption>
      ) : null}
    </StackScreen>
  );
}
