import { MILESTONE_KINDS } from '@evenstep/core';
import { screen } from '@testing-library/react-native';
import { createDoseLog, createMilestone, pickDateTime, renderApp } from '../../../../test/index.ts';

export function createLogs(dates, overrides = {}) {
  return dates.map((date) => createDoseLog({ takenAt: `${date}T09:00:00.000Z`, ...overrides }));
}

/** Opens the tab on Wednesday 2027-01-20, after three Mondays on Wegovy 0.25 mg. */
export function renderMedicationTab({ records = {}, ...options } = {}) {
  return renderApp({
    now: '2027-01-20T10:00:00Z',
    route: '/medication',
    records: {
      doseLog: createLogs(['2027-01-04', '2027-01-11', '2027-01-18']),
      milestone: MILESTONE_KINDS.map((kind) => createMilestone({ kind })),
      ...records,
    },
    ...options,
  });
}

export function findDoseChart() {
  return screen.findByRole('adjustable', { name: /^Dose over time/ });
}

export function pickDate(label, date) {
  return pickDateTime(label, `${date}T12:00:00Z`);
}
