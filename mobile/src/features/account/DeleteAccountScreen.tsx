import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { AppText, Banner, Button, ListRow } from '../../design/index.ts';
import { MenuSection } from '../menu/MenuSection.tsx';
import { StackScreen } from '../navigation/index.ts';
import { useAccountDeletion } from './useAccountDeletion.ts';

export function DeleteAccountScreen(): ReactNode {
  const deletion = useAccountDeletion();
  const footer = (
    <>
      <Banner tone="danger" message={deletion.errorMessage} />
      <Button
        tone="danger"
        label="Delete my account"
        isBusy={deletion.isRunning}
        onPress={deletion.run}
      />
    </>
  );

  return (
    <StackScreen title="Delete account" footer={footer}>
      <AppText color="mutedText">Deleting takes effect at once and can’t be undone.</AppText>
      <Banner
        tone="warning"
        message="This does not cancel a store subscription. If you have one, cancel it first or you’ll keep being charged."
        action={{ label: 'See subscription', onPress: () => router.navigate('/subscription') }}
      />
      <MenuSection title="What is erased">
        <ListRow
          Icon={Server}
          title="Your account"
          subtitle="Your email, profile, every record and any Pro days from referrals"
        />
        <ListRow
          Icon={Smartphone}
          title="The copy on this phone"
          subtitle="Records, meal photos, reports and reminders"
        />
      </MenuSection>
      <Button
        variant="outlined"
        Icon={Download}
        label="Export your data first"
        onPress={() => router.navigate('/export')}
      />
    </StackScreen>
  );
}
