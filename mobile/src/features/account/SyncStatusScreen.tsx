import { toRecordTime } from '@evenstep/core';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { getRecordKey, type UnsyncedChange } from '../../db/syncState.ts';
import {
  AppText,
  Banner,
  Button,
  Caption,
  Card,
  CardHeader,
  ListRow,
  SPACING,
  VirtualList,
} from '../../design/index.ts';
import type { SyncStatus } from '../../sync/syncEngine.ts';
import { StackScreen } from '../navigation/index.ts';
import { useSession, useSyncStatus } from '../session/index.ts';
import { useTimeFormat, useToday } from '../time/index.ts';
import { describeChange } from './describeChange.ts';
import { formatSyncSummary, listRejectedChanges } from './syncSummary.ts';

function SyncStatusCard({ status }: { status: SyncStatus }): ReactNode {
  const { syncEngine } = useSession();
  const { formatDayAndTime } = useTimeFormat();
  const hasRejections = listRejectedChanges(status).length > 0;
  const lastSync = status.lastSyncedAt ? toRecordTime(new Date(status.lastSyncedAt)) : null;

  return (
    <Card style={{ marginVertical: SPACING.sm }}>
      <CardHeader
        Icon={hasRejections || status.errorMessage ? CloudAlert : CloudCheck}
        title={formatSyncSummary(status)}
      />
      <AppText color="mutedText">
        {hasRejections
          ? 'What’s listed below is saved on this phone only. Open a record to correct it.'
          : 'Everything you log is saved on this phone first, then copied to your account when you’re online.'}
      </AppText>
      {lastSync && (
        <Caption>
          Last synced: {formatDayAndTime(lastSync.instant, lastSync.utcOffsetMinutes)}
        </Caption>
      )}
      <Banner tone="warning" message={status.errorMessage} />
      <Button
        variant="outlined"
        label="Sync now"
        isBusy={status.isSyncing}
        onPress={syncEngine.retryRejectedChanges}
      />
    </Card>
  );
}

function RejectedChangeRow({ change, rejectionReason }: UnsyncedChange): ReactNode {
  const { title, dateText, editorPath } = describeChange(useSession().database, change, useToday());
  return (
    <Card style={{ marginTop: SPACING.sm, paddingVertical: SPACING.xs }}>
      <ListRow
        title={title}
        subtitle={rejectionReason}
        value={dateText}
        onPress={editorPath ? () => router.navigate(editorPath) : undefined}
      />
    </Card>
  );
}

export function SyncStatusScreen(): ReactNode {
  const status = useSyncStatus((currentStatus) => currentStatus);
  return (
    <StackScreen title="Sync" isScrollable={false}>
      <VirtualList
        data={listRejectedChanges(status)}
        keyExtractor={({ change }) => getRecordKey(change)}
        renderItem={({ item }) => <RejectedChangeRow {...item} />}
        ItemSeparatorComponent={null}
        ListHeaderComponent={<SyncStatusCard status={status} />}
      />
    </StackScreen>
  );
}
