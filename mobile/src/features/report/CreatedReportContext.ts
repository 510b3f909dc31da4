import { createContext, use } from 'react';

export interface CreatedReport {
  html: string;
  uri: string;
  fileName: string;
  questions: string | null;
}

type CreatedReportState = [CreatedReport | null, (report: CreatedReport) => void];

/** Passes the report from the form to the preview. It is too large for a route parameter. */
export const CreatedReportContext = createContext<CreatedReportState | null>(null);

export function useCreatedReport(): CreatedReportState {
  const state = use(CreatedReportContext);
  if (!state) throw new Error('useCreatedReport requires a CreatedReportContext provider');
  return state;
}
