import type { DateRange, LocalDate } from '../../dates/index.ts';
import {
  calculateNutritionAverages,
  getNutritionTargets,
  type NutritionAverages,
} from '../../food/index.ts';
import { calculateHealthAverages, type HealthAverages } from '../../health/index.ts';
import type { UnitSystem } from '../../records/index.ts';
import type { ReportOptions, ReportSection } from '../reportForm.ts';
import { findFirstTreatmentDate } from '../reportRange.ts';
import { buildAverageSection, type AverageSection } from './averageSection.ts';
import { buildDoseSection, type DoseSection } from './doseSection.ts';
import { redactRecords } from './redactRecords.ts';
import { selectSectionRecords, type ReportRecords } from './reportRecords.ts';
import { buildSymptomSection, type SymptomSection } from './symptomSection.ts';
import { buildWeightSection, type WeightSection } from './weightSection.ts';

/** Everything that the PDF shows. An excluded section is null. */
export interface Report {
  patientName: string;
  birthYear: number | null;
  unitSystem: UnitSystem;
  range: DateRange;
  createdDate: LocalDate;
  questions: string | null;
  /** Null without the dose section. */
  treatmentStartDate: LocalDate | null;
  doses: DoseSection | null;
  weight: WeightSection | null;
  symptoms: SymptomSection | null;
  nutrition: (AverageSection<NutritionAverages | null> & { proteinTargetG: number | null }) | null;
  health: AverageSection<HealthAverages> | null;
}

export function buildReport(input: {
  records: ReportRecords;
  options: ReportOptions;
  today: LocalDate;
}): Report {
  const { options, today } = input;
  const { range, patientName, questions } = options;
  const records = redactRecords(input.records, options);
  const { profile } = records;
  const selected = selectSectionRecords(records, range);
  const buildIfIncluded = <Section>(
    name: ReportSection,
    buildSection: () => Section,
  ): Section | null => (options.sections.includes(name) ? buildSection() : null);

  const doses = buildIfIncluded('doses', () => buildDoseSection(records, range, today));
  return {
    patientName,
    birthYear: profile.birthYear,
    unitSystem: profile.unitSystem,
    range,
    createdDate: today,
    questions,
    treatmentStartDate: doses && findFirstTreatmentDate(input.records),
    doses,
    weight: buildIfIncluded('weight', () => buildWeightSection(records, selected.weight)),
    symptoms: buildIfIncluded('symptoms', () =>
      buildSymptomSection(selected.symptoms, records.doseLog, doses),
    ),
    nutrition: buildIfIncluded('nutrition', () => ({
      ...buildAverageSection(selected.nutrition, range, calculateNutritionAverages),
      proteinTargetG: getNutritionTargets({ profile, latestWeightKg: null, today }).proteinG,
    })),
    health: buildIfIncluded('health', () =>
      buildAverageSection(selected.health, range, calculateHealthAverages),
    ),
  };
}
