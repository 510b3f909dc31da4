import {
  getMedicationCorrectionWrites,
  toCourseChoice,
  type MedicationCourse,
  type TreatmentHistory,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { Banner } from '../../design/index.ts';
import { MedicationFields } from '../treatmentFields/MedicationFields.tsx';
import { useStrengthConfirmation } from '../treatmentFields/useStrengthConfirmation.ts';
import { EditScreen } from './EditScreen.tsx';
import { RemoveMedicationButton } from './RemoveMedicationButton.tsx';
import { useMedicationChoiceForm } from './useMedicationChoiceForm.ts';

interface FirstMedicationFormProps {
  history: TreatmentHistory;
  course: MedicationCourse;
}

export function FirstMedicationForm({ history, course }: FirstMedicationFormProps): ReactNode {
  const confirmStrength = useStrengthConfirmation();
  const form = useMedicationChoiceForm(toCourseChoice(course));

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
