import {
  addDays,
  clampToBounds,
  createPauseTextSchema,
  findResumeDate,
  formatShortDate,
  getPauseDateBounds,
  getPauseRemovalWrites,
  getPauseWrites,
  listPauses,
  PAUSE_REASON_LABELS,
  type PauseText,
  type TreatmentHistory,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormContext, useWatch } from 'react-hook-form';
import { Caption, SwitchRow, toChipOptions } from '../../design/index.ts';
import { DeleteButton, FormChipGroup, FormDateField, useRecordId } from '../forms/index.ts';
import { EditScreen } from './EditScreen.tsx';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

function ResumeFields({ history }: { history: TreatmentHistory }): ReactNode {
  const { control } = useFormContext<PauseText>();
  const { field } = useController({ control, name: 'hasResumeDate' });
  const startDate = useWatch({ control, name: 'startDate' });
  const storedResumeDate = findResumeDate(history, startDate);
  return (
    <>
      <SwitchRow
        title={storedResumeDate ? 'Resume sooner' : 'Set a day to resume'}
        subtitle={
          storedResumeDate
            ? `Otherwise your schedule resumes on ${formatShortDate(storedResumeDate, history.today)}.`
            : 'Otherwise the pause lasts until you resume.'
        }
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <FormDateField
          control={control}
          name="resumeDate"
          label="Resume on"
          minimumDate={addDays(startDate, 1)}
        />
      )}
    </>
  );
}

export function PauseScreen(): ReactNode {
  const history = useTreatmentHistory();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [editedPause] = useState(
    () => listPauses(history.schedules).find(({ scheduleId }) => scheduleId === id) ?? null,
  );
  const resumeScheduleId = useRecordId();
  const bounds = getPauseDateBounds(history, editedPause);
  const startDate = editedPause?.startDate ?? clampToBounds(history.today, bounds);
  const form = useForm({
    resolver: zodResolver(createPauseTextSchema(history, editedPause)),
    defaultValues: {
      reason: editedPause?.reason ?? null,
      startDate,
      hasResumeDate: false,
      resumeDate: addDays(startDate, 1),
    },
  });

  return (
    <EditScreen
      title={editedPause ? 'Edit pause' : 'Pause'}
      form={form}
      getWrites={(change) => getPauseWrites(history, change, { editedPause, resumeScheduleId })}
      renderRemoval={(onRemoved) =>
        editedPause && (
          <DeleteButton
            recordName="pause"
            message="Doses will count as due on those days again."
            writes={getPauseRemovalWrites(history, editedPause)}
            onDeleted={onRemoved}
          />
        )
      }
    >
      <FormChipGroup
        control={form.control}
        name="reason"
        label="Reason"
        options={toChipOptions(PAUSE_REASON_LABELS)}
      />
      <FormDateField control={form.control} name="startDate" label="Paused from" {...bounds} />
      <ResumeFields history={history} />
      <Caption>During a pause no doses are due, reminders stop, and your streak is kept.</Caption>
    </EditScreen>
  );
}
