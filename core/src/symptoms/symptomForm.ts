import { z } from 'zod';
import { toRecordTime, type RecordTime } from '../dates/index.ts';
import { parseField } from '../forms/parseField.ts';
import { createPastTimeSchema } from '../forms/recordTimeForm.ts';
import {
  noteSchema,
  optionalNameSchema,
  SYMPTOM_TYPES,
  symptomSchema,
  type RecordFields,
  type SymptomType,
} from '../records/index.ts';

export interface SymptomText {
  type: SymptomType | null;
  customText: string;
  severity: number | null;
  time: RecordTime;
  note: string | null;
}

const customTextSchema = optionalNameSchema.pipe(z.string('Name the side effect.'));

export function createSymptomTextSchema(
  getNow: () => Date,
): z.ZodType<RecordFields<'symptom'>, SymptomText> {
  const { shape } = symptomSchema;
  return z
    .object({
      type: shape.type.nullable().pipe(z.enum(SYMPTOM_TYPES, 'Choose a side effect.')),
      customText: z.string(),
      severity: shape.severity.nullable().pipe(z.number('Choose how strong it is.')),
      time: createPastTimeSchema(getNow),
      note: noteSchema,
    })
    .transform(({ customText, time, ...fields }, context) => ({
      ...fields,
      customText:
        fields.type === 'other'
          ? parseField(context, 'customText', customTextSchema, customText)
          : null,
      occurredAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
    }));
}

/** A new symptom has no default type or severity, which would be reported as the user's answer. */
export function toSymptomText(symptom: RecordFields<'symptom'> | null, now: Date): SymptomText {
  if (!symptom)
    return { type: null, customText: '', severity: null, time: toRecordTime(now), note: '' };
  return {
    type: symptom.type,
    customText: symptom.customText ?? '',
    severity: symptom.severity,
    time: { instant: symptom.occurredAt, utcOffsetMinutes: symptom.utcOffsetMinutes },
    note: symptom.note ?? '',
  };
}
