import {
  createMedicationChoiceSchema,
  getMedicationCorrectionWrites,
  toCourseChoice,
  toMedicationChoiceText,
  type MedicationCourse,
  type TreatmentHistory,
} from '@evenstep/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Banner } from '../../design/index.ts';
import { useServices } from '../../services/ServicesContext.ts';
import { MedicationFields } from '../treatmentFields/MedicationFields.tsx';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';
import { EditScreen } from './EditScreen.tsx';
import { RemoveMedicationButton } from './RemoveMedicationButton.tsx';

interface FirstMedicationFormProps {
  history: TreatmentHistory;
  course: MedicationCourse;
}

export function FirstMedicationForm({ history, course }: FirstMedicationFormProps): ReactNode {
  const { decimalSeparator } = useServices().locale;
  const confirmStrength = useStrengthConfirmation();
  const form = useForm({
    resolver: zodResolver(z.object({ medication: createMedicationChoiceSchema(decimalSeparator) })),
    defaultValues: { medication: toMedicationChoiceText(toCourseChoice(course), decimalSeparator) },
  });

  return (
    <EditScreen
      title="Edit medication"
      form={form}
      getWrites={async ({ medication }) =>
        (await confirmStrength(medication))
          ? getMedicationCorrectionWrites(history, medication, course)
          : null
      }
      renderRemoval={(onRemoved) => (
        <RemoveMedicationButton history={history} course={course} onRemoved={onRemoved} />
      )}
    >
      <Banner
        tone="info"
        message={`This corrects the name on everything you recorded as ${course.medication.name}. If you changed medication, use “Switch medication” instead.`}
      />
      <MedicationFields amountLabel="Starting dose" />
    </EditScreen>
  );
}
