import {
  canRemoveMedication,
  formatCount,
  getMedicationRemovalWrites,
  listCourseLogs,
  type MedicationCourse,
  type TreatmentHistory,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { Button } from '../../design/index.ts';
import type { DialogChoice } from '../../services/dialogs/Dialogs.ts';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useWriteRecords } from '../session/index.ts';

type Choice = DialogChoice<'keep' | 'delete' | null>;

const CANCEL_CHOICE: Choice = { label: 'Cancel', value: null, style: 'cancel' };
const CHOICES_WITHOUT_LOGS: Choice[] = [
  CANCEL_CHOICE,
  { label: 'Remove', value: 'delete', style: 'destructive' },
];
const CHOICES_WITH_LOGS: Choice[] = [
  CANCEL_CHOICE,
  { label: 'Remove and delete doses', value: 'delete', style: 'destructive' },
  { label: 'Remove and keep doses', value: 'keep' },
];

interface RemoveMedicationButtonProps {
  history: TreatmentHistory;
  course: MedicationCourse;
  onRemoved: () => void;
}

export function RemoveMedicationButton({
  history,
  course,
  onRemoved,
}: RemoveMedicationButtonProps): ReactNode {
  const dialogs = useDialogs();
  const writeRecords = useWriteRecords();
  if (!canRemoveMedication(history, course)) return null;

  const label = `Remove ${course.medication.name}`;

  async function confirmRemoval(): Promise<void> {
    const logCount = listCourseLogs(history, course).length;
    const sentences = [
      'Its dose levels and schedule will be deleted.',
      course.previous && `${course.previous.medication.name} will continue in its place.`,
      logCount > 0 && `You logged ${formatCount(logCount, 'dose')} of ${course.medication.name}.`,
    ];
    const logHandling = await dialogs.requestChoice({
      title: `${label}?`,
      message: sentences.filter(Boolean).join(' '),
      choices: logCount > 0 ? CHOICES_WITH_LOGS : CHOICES_WITHOUT_LOGS,
    });
    if (logHandling && writeRecords(getMedicationRemovalWrites(history, course, logHandling)))
      onRemoved();
  }

  return <Button variant="text" tone="danger" label={label} onPress={confirmRemoval} />;
}
