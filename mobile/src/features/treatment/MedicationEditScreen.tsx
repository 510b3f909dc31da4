import { listMedicationCourses } from '@evenstep/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FirstMedicationForm } from './FirstMedicationForm.tsx';
import { SwitchForm } from './SwitchForm.tsx';
import { useTreatmentHistory } from './useTreatmentHistory.ts';

/** Records a switch, or corrects the medication that `id` names. */
export function MedicationEditScreen(): ReactNode {
  const history = useTreatmentHistory();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [courses] = useState(() => listMedicationCourses(history));
  const editedCourse = courses.find(({ medication }) => medication.id === id) ?? null;
  const previousCourse = editedCourse ? editedCourse.previous : courses.at(-1);

  if (previousCourse)
    return (
      <SwitchForm history={history} previousCourse={previousCourse} editedCourse={editedCourse} />
    );
  return editedCourse && <FirstMedicationForm history={history} course={editedCourse} />;
}
