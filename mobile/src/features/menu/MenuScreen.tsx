import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Gift from 'lucide-react-native/icons/gift';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactNode } from 'react';
import { Button, Column, ListRow } from '../../design/index.ts';
import { SignOutButton } from '../account/SignOutButton.tsx';
import { formatSyncSummary } from '../account/syncSummary.ts';
import { StackScreen } from '../navigation/index.ts';
import { useIsPro } from '../pro/useProGate.ts';
import { ReportLinkRow } from '../report/ReportLinkRow.tsx';
import { useAccount, useSyncStatus } from '../session/index.ts';
import { AiConsentRow } from './AiConsentRow.tsx';
import { MenuSection } from './MenuSection.tsx';
import { UnitsRow } from './UnitsRow.tsx';

function RouteRow({
  path,
  ...rowProps
}: ComponentProps<typeof ListRow> & { path: string }): ReactNode {
  return <ListRow {...rowProps} onPress={() => router.navigate(path)} />;
}

export function MenuScreen(): ReactNode {
  const { email } = useAccount();
  const isPro = useIsPro();
  const syncSummary = useSyncStatus(formatSyncSummary);

  return (
    <StackScreen title="Menu">
      <MenuSection>
        <RouteRow
          Icon={UserRound}
          title="Profile and goals"
          subtitle={email ?? 'Signed in with Apple'}
          path="/profile"
        />
        <ReportLinkRow />
        <RouteRow
          Icon={Crown}
          title="Subscription"
          value={isPro ? 'Pro' : 'Free'}
          path="/subscription"
        />
        <RouteRow
          Icon={Gift}
          title="Refer a friend"
          subtitle="Share or enter a code"
          path="/referral"
        />
      </MenuSection>
      <MenuSection title="Settings">
        <RouteRow Icon={Bell} title="Reminders" path="/reminders" />
        <RouteRow Icon={HeartPulse} title="Health data" path="/health" />
        <UnitsRow />
        <AiConsentRow />
      </MenuSection>
      <MenuSection title="Your data">
        <RouteRow Icon={RefreshCw} title="Sync" subtitle={syncSummary} path="/sync-status" />
        <RouteRow Icon={Download} title="Export" path="/export" />
        <RouteRow Icon={Info} title="About and privacy" path="/about" />
      </MenuSection>
      <Column>
        <SignOutButton variant="outlined" />
        <Button
          variant="text"
          tone="danger"
          label="Delete account"
          onPress={() => router.navigate('/delete-account')}
        />
      </Column>
    </StackScreen>
  );
}
