import {
  formatCount,
  formatDose,
  formatShortDate,
  getSwitchOverlap,
  type MedicationSwitch,
  type SwitchCourses,
  type TreatmentHistory,
} from '@evenstep/core';
import { useDialogs } from '../../services/dialogs/useDialogs.ts';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';

/** Returns a function that asks about a high amount, and about records that the switch overlaps. */
export function useSwitchConfirmation(
  history: TreatmentHistory,
  { previousCourse, editedCourse }: SwitchCourses,
): (change: MedicationSwitch) => Promise<boolean> {
  const dialogs = useDialogs();
  const confirmStrength = useStrengthConfirmation();

  return async ({ medication, startDate }) => {
    if (!(await confirmStrength(medication))) return false;

    const { name } = previousCourse.medication;
    const { levels, logCount } = getSwitchOverlap(history, previousCourse, startDate);
    const sentences = levels.map(
      (level) =>
        `${name} ${formatDose(level.amountMg)} from ${formatShortDate(level.startDate, history.today)} will be removed.`,
    );
    if (logCount > 0)
      sentences.push(
        `${formatCount(logCount, 'dose')} logged from that day on will stay recorded as ${name}.`,
      );
    if (sentences.length === 0 || startDate === editedCourse?.startDate) return true;

    return dialogs.confirmAction({
      title: `Switch on ${formatShortDate(startDate, history.today)}?`,
      message: sentences.join(' '),
      confirmLabel: 'Switch',
    });
  };
}
