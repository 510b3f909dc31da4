import {
  canDeleteSchedule,
  createScheduleChangeSchema,
  getNewScheduleWrites,
  getScheduleCorrectionWrites,
  getScheduleRemovalWrites,
  toScheduleChoiceText,
  clampToBounds,
  type DoseSchedule,
  type EditDateBounds,
  type TreatmentHistory,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DeleteButton, useRecordId } from '../forms/index.ts';
import { EditScreen } from './EditScreen.tsx';
import { ScheduleStartFields } from './ScheduleStartFields.tsx';

interface ScheduleFormProps {
  title: string;
  history: TreatmentHistory;
  bounds: EditDateBounds;
  /** The schedule whose days the form starts with. */
  initialSchedule: DoseSchedule | null;
  editedSchedule?: DoseSchedule | null;
}

export function ScheduleForm({
  title,
  history,
  bounds,
  initialSchedule,
  editedSchedule,
}: ScheduleFormProps): ReactNode {
  const scheduleId = useRecordId();
  const form = useForm({
    resolver: zodResolver(createScheduleChangeSchema(bounds)),
    defaultValues: {
      schedule: toScheduleChoiceText(initialSchedule),
      startDate: editedSchedule?.startDate ?? clampToBounds(history.today, bounds),
    },
  });

  return (
    <EditScreen
      title={title}
      form={form}
      getWrites={(change) =>
        editedSchedule
          ? getScheduleCorrectionWrites(history, change, editedSchedule)
          : getNewScheduleWrites(history, change, scheduleId)
      }
      renderRemoval={(onRemoved) =>
        editedSchedule &&
        canDeleteSchedule(history, editedSchedule) && (
          <DeleteButton
            recordName="change"
            message="The schedule or pause before it will continue. Your logged doses stay."
            writes={getScheduleRemovalWrites(history, editedSchedule.id)}
            onDeleted={onRemoved}
          />
        )
      }
    >
      <ScheduleStartFields bounds={bounds} />
    </EditScreen>
  );
}
