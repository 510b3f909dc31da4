import { z } from 'zod';
import type { RecordTime } from '../dates/index.ts';
import { formatDecimalText, type DecimalSeparator } from '../numbers/index.ts';
import {
  INJECTION_SITES,
  noteSchema,
  type InjectionSite,
  type Medication,
  type RecordFields,
} from '../records/index.ts';
import { createDoseTextSchema } from './medicationForm.ts';
import { createPastTimeSchema } from './recordTimeForm.ts';

export interface DoseLogText {
  amountText: string;
  site: InjectionSite | null;
  time: RecordTime;
  note: string | null;
}

interface DoseLogSchemaOptions {
  medication: Medication;
  decimalSeparator: DecimalSeparator;
  getNow: () => Date;
}

export function createDoseLogTextSchema({
  medication,
  decimalSeparator,
  getNow,
}: DoseLogSchemaOptions): z.ZodType<RecordFields<'doseLog'>, DoseLogText> {
  return z
    .object({
      amountText: createDoseTextSchema(medication.productId, decimalSeparator),
      site: z.enum(INJECTION_SITES).nullable(),
      time: createPastTimeSchema(getNow),
      note: noteSchema,
    })
    .transform(({ amountText: amountMg, site, time, note }) => ({
      medicationId: medication.id,
      takenAt: time.instant,
      utcOffsetMinutes: time.utcOffsetMinutes,
      amountMg,
      site: medication.form === 'injection' ? site : null,
      note,
    }));
}

export function toDoseLogText(
  log: RecordFields<'doseLog'>,
  decimalSeparator: DecimalSeparator,
): DoseLogText {
  return {
    amountText: formatDecimalText(log.amountMg, decimalSeparator),
    site: log.site,
    time: { instant: log.takenAt, utcOffsetMinutes: log.utcOffsetMinutes },
    note: log.note ?? '',
  };
}
