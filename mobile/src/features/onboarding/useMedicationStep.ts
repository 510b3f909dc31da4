import {
  createEmptyProfileFields,
  createMedicationChoiceSchema,
  findPrescription,
  getDefaultUnitSystem,
  getDoseLevelId,
  localDateSchema,
  localTimeSchema,
  PROFILE_ID,
  scheduleChoiceSchema,
  sortSchedules,
  toMedicationChoiceText,
  toSaveWrite,
  toScheduleChoiceText,
  type LocalDate,
  type LocalTime,
  type MedicationChoice,
  type MedicationChoiceText,
  type ScheduleChoice,
  type ScheduleChoiceText,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { findProfile } from '../../db/profiles.ts';
import { treatmentQuery } from '../../db/treatment.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { useRecordId } from '../forms/index.ts';
import { useQuery, useSaveSetting, useSession, useWriteRecords } from '../session/index.ts';
import { useToday } from '../time/index.ts';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';
import { onboardingStepSetting } from './onboardingProgress.ts';

const DEFAULT_REMINDER_TIME = '09:00';

interface StepValues<Medication, Schedule> {
  medication: Medication;
  schedule: Schedule;
  /** The date from which an interval schedule counts. */
  nextDoseDate: LocalDate;
  reminderTime: LocalTime;
}

type Answers = StepValues<MedicationChoice, ScheduleChoice>;

interface MedicationStepForm {
  form: UseFormReturn<StepValues<MedicationChoiceText, ScheduleChoiceText>, unknown, Answers>;
  /** Creates the records, or updates them when the user came back to this step. */
  saveAnswers: (answers: Answers) => Promise<boolean>;
}

export function useMedicationStep(): MedicationStepForm {
  const { locale } = useServices();
  const { database } = useSession();
  const today = useToday();
  const writeRecords = useWriteRecords();
  const saveStepIndex = useSaveSetting(onboardingStepSetting);
  const confirmStrength = useStrengthConfirmation();
  const treatment = useQuery(treatmentQuery);
  const saved = findPrescription(treatment, today);
  const savedSchedule = saved && (sortSchedules(treatment.schedules).at(-1) ?? null);
  const medicationId = useRecordId(saved?.medication.id);
  const scheduleId = useRecordId(savedSchedule?.id);

  const schema = z.object({
    medication: createMedicationChoiceSchema(locale.decimalSeparator),
    schedule: scheduleChoiceSchema,
    nextDoseDate: localDateSchema,
    reminderTime: localTimeSchema,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      medication: toMedicationChoiceText(
        saved && { ...saved.medication, amountMg: saved.level.amountMg },
        locale.decimalSeparator,
      ),
      schedule: toScheduleChoiceText(savedSchedule),
      nextDoseDate: savedSchedule?.startDate ?? today,
      reminderTime: saved?.medication.reminderTime ?? DEFAULT_REMINDER_TIME,
    },
  });

  async function saveAnswers({
    medication,
    schedule,
    nextDoseDate,
    reminderTime,
  }: Answers): Promise<boolean> {
    if (!(await confirmStrength(medication))) return false;

    const { amountMg, ...medicationFields } = medication;
    const level = {
      startDate: today,
      changeReason: null,
      note: null,
      ...saved?.level,
      medicationId,
      amountMg,
    };
    const startDate = schedule.scheduleType === 'interval' ? nextDoseDate : today;
    const writes = [
      toSaveWrite('medication', { id: medicationId, ...medicationFields, reminderTime }),
      toSaveWrite('doseLevel', { ...level, id: getDoseLevelId(level) }),
      toSaveWrite('doseSchedule', {
        id: scheduleId,
        medicationId,
        ...schedule,
        startDate,
        endDate: null,
        pauseReason: null,
      }),
    ];
    if (!findProfile(database)) {
      writes.push(
        toSaveWrite('profile', {
          id: PROFILE_ID,
          ...createEmptyProfileFields(getDefaultUnitSystem(locale.measurementSystem)),
        }),
      );
    }
    // With these records and no step index, the user would count as finished.
    return saveStepIndex(0) && writeRecords(writes);
  }

  return { form, saveAnswers };
}
