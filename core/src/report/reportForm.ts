import { z } from 'zod';
import type { DateRange } from '../dates/index.ts';
import { localDateSchema, nameSchema, noteSchema } from '../records/index.ts';
import {
  getReportRange,
  REPORT_RANGE_PRESETS,
  type ReportRangeContext,
  type ReportRangePreset,
} from './reportRange.ts';

export const REPORT_SECTIONS = ['doses', 'weight', 'symptoms', 'nutrition', 'health'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

export interface ReportOptions {
  range: DateRange;
  sections: ReportSection[];
  includesNotes: boolean;
  patientName: string;
  questions: string | null;
}

export interface ReportFormValues extends DateRange, Omit<ReportOptions, 'range'> {
  preset: ReportRangePreset;
}

export function getDefaultReportFormValues(
  patientName: string,
  context: ReportRangeContext,
): ReportFormValues {
  const preset = 'days_90';
  return {
    preset,
    ...getReportRange({ preset, startDate: context.today, endDate: context.today }, context),
    sections: [...REPORT_SECTIONS],
    includesNotes: false,
    patientName,
    questions: '',
  };
}

export function createReportFormSchema(
  context: ReportRangeContext,
): z.ZodType<ReportOptions, ReportFormValues> {
  return z
    .object({
      preset: z.enum(REPORT_RANGE_PRESETS),
      startDate: localDateSchema,
      endDate: localDateSchema,
      sections: z.array(z.enum(REPORT_SECTIONS)).min(1, 'Include at least one section.'),
      includesNotes: z.boolean(),
      patientName: nameSchema,
      questions: noteSchema,
    })
    .refine(({ preset, endDate }) => preset !== 'custom' || endDate <= context.today, {
      path: ['endDate'],
      message: 'Choose today or an earlier date.',
    })
    .refine(({ preset, startDate, endDate }) => preset !== 'custom' || startDate <= endDate, {
      path: ['startDate'],
      message: 'Choose a date on or before the last day.',
    })
    .transform(({ preset, startDate, endDate, ...options }) => ({
      ...options,
      range: getReportRange({ preset, startDate, endDate }, context),
    }));
}
