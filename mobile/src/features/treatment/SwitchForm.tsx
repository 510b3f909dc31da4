import {
  clampToBounds,
  createSwitchTextSchema,
  findFirstSchedule,
  getSwitchDateBounds,
  getSwitchWrites,
  isTrackedFromStart,
  MEDICAL_DISCLAIMER,
  toCourseChoice,
  toMedicationChoiceText,
  toScheduleChoiceText,
  type SwitchCourses,
  type TreatmentHistory,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Caption } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { FormDateField, useRecordId } from '../forms/index.ts';
import { MedicationFields } from '../treatmentFields/MedicationFields.tsx';
import { EditScreen } from './EditScreen.tsx';
import { RemoveMedicationButton } from './RemoveMedicationButton.tsx';
import { ScheduleStartFields } from './ScheduleStartFields.tsx';
import { useSwitchConfirmation } from './useSwitchConfirmation.ts';

export function SwitchForm({
  history,
  ...courses
}: SwitchCourses & { history: TreatmentHistory }): ReactNode {
  const { editedCourse } = courses;
  const { decimalSeparator } = useServices().locale;
  const newIds = { medicationId: useRecordId(), scheduleId: useRecordId() };
  const confirmSwitch = useSwitchConfirmation(history, courses);
  const bounds = getSwitchDateBounds(history, courses);
  const hasSchedule = !editedCourse || isTrackedFromStart(history, editedCourse);
  const schedule = editedCourse && findFirstSchedule(history, editedCourse.medication.id);
  const form = useForm({
    resolver: zodResolver(createSwitchTextSchema(bounds, decimalSeparator)),
    defaultValues: {
      medication: toMedicationChoiceText(
        editedCourse && toCourseChoice(editedCourse),
        decimalSeparator,
      ),
      schedule: hasSchedule ? toScheduleChoiceText(schedule) : null,
      startDate: editedCourse?.startDate ?? clampToBounds(history.today, bounds),
    },
  });

  return (
    <EditScreen
      title={editedCourse ? 'Edit switch' : 'Switch medication'}
      form={form}
      getWrites={async (change) =>
        (await confirmSwitch(change)) ? getSwitchWrites(history, change, courses, newIds) : null
      }
      renderRemoval={(onRemoved) =>
        editedCourse && (
          <RemoveMedicationButton history={history} course={editedCourse} onRemoved={onRemoved} />
        )
      }
    >
      <MedicationFields
        amountLabel="Starting dose"
        onProductChange={({ defaultScheduleType }) => {
          // Correcting the product must not re-score the weeks since the switch.
          if (!editedCourse) form.setValue('schedule.scheduleType', defaultScheduleType);
        }}
      />
      {hasSchedule ? (
        <ScheduleStartFields bounds={bounds} />
      ) : (
        <FormDateField control={form.control} name="startDate" label="Starting" {...bounds} />
      )}
      <Caption>{MEDICAL_DISCLAIMER}</Caption>
    </EditScreen>
  );
}
