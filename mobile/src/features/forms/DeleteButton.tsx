import type { RecordWrite } from '@evenstep/core';
import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useWriteRecords } from '../session/index.ts';

interface DeleteButtonProps {
  /** What the user calls the record, in lower case: "dose". */
  recordName: string;
  message?: string;
  writes: RecordWrite[];
  onDeleted: () => void;
}

export function DeleteButton({
  recordName,
  message = 'It will be removed from your history, charts and reports.',
  writes,
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: `Delete this ${recordName}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && writeRecords(writes)) onDeleted();
  }

  return (
    <Button variant="text" tone="danger" label={`Delete ${recordName}`} onPress={confirmDeletion} />
  );
}
