import { formatCount, formatNumber } from '../numbers/index.ts';
import type { Symptom, SymptomType } from '../records/index.ts';

export const SYMPTOM_TYPE_LABELS: Record<SymptomType, string> = {
  nausea: 'Nausea',
  vomiting: 'Vomiting',
  constipation: 'Constipation',
  diarrhea: 'Diarrhea',
  abdominal_pain: 'Abdominal pain',
  reflux: 'Reflux',
  fatigue: 'Fatigue',
  headache: 'Headache',
  dizziness: 'Dizziness',
  injection_site_reaction: 'Injection-site reaction',
  other: 'Other',
};

export const SEVERITIES = [1, 2, 3, 4, 5] as const;

const SEVERITY_LABELS = ['Very mild', 'Mild', 'Moderate', 'Severe', 'Very severe'];

export function getSeverityLabel(severity: number): string {
  const label = SEVERITY_LABELS[severity - 1];
  if (label === undefined) throw new RangeError('severity must be an integer from 1 to 5');
  return label;
}

/** True for the severities labelled Severe and Very severe. */
export function isSevere(severity: number): boolean {
  return severity >= 4;
}

/** Returns the user's own text for the type `other`, and the type's label otherwise. */
export function getSymptomLabel({
  type,
  customText,
}: Pick<Symptom, 'type' | 'customText'>): string {
  return type === 'other' && customText ? customText : SYMPTOM_TYPE_LABELS[type];
}

/** Returns `3 times, severity 2.7`, or `none` without entries. */
export function formatSymptomFrequency({
  entryCount,
  meanSeverity,
}: {
  entryCount: number;
  meanSeverity: number | null;
}): string {
  if (meanSeverity === null) return 'none';
  return `${formatCount(entryCount, 'time')}, severity ${formatNumber(meanSeverity, 1)}`;
}
