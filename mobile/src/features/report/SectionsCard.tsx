import {
  formatCount,
  REPORT_SECTIONS,
  type DateRange,
  type ReportFormValues,
  type ReportSection,
} from '@evenstep/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Card, DividedList, Field, SwitchRow } from '../../design/index.ts';
import type { ControlProps } from '../forms/index.ts';
import { useQuery } from '../session/index.ts';
import { sectionCountsQuery } from './reportQueries.ts';

const SECTION_TEXTS: Record<ReportSection, { title: string; singular: string; plural?: string }> = {
  doses: { title: 'Doses', singular: 'dose logged', plural: 'doses logged' },
  weight: { title: 'Weight', singular: 'weigh-in' },
  symptoms: { title: 'Side effects', singular: 'entry', plural: 'entries' },
  nutrition: { title: 'Nutrition averages', singular: 'day with meals', plural: 'days with meals' },
  health: { title: 'Health metrics', singular: 'day with data', plural: 'days with data' },
};

interface SectionsCardProps extends Pick<ControlProps<ReportFormValues>, 'control'> {
  range: DateRange;
}

export function SectionsCard({ control, range }: SectionsCardProps): ReactNode {
  const counts = useQuery(sectionCountsQuery, range.startDate, range.endDate);
  const { field: sections, fieldState } = useController({ control, name: 'sections' });
  const { field: notes } = useController({ control, name: 'includesNotes' });

  function renderSection(section: ReportSection): ReactNode {
    const { title, singular, plural } = SECTION_TEXTS[section];
    const count = counts[section];
    const otherSections = sections.value.filter((name) => name !== section);
    return (
      <SwitchRow
        key={section}
        title={title}
        subtitle={count === 0 ? 'None in this period' : formatCount(count, singular, plural)}
        value={sections.value.includes(section)}
        onChange={(isOn) => sections.onChange(isOn ? [...otherSections, section] : otherSections)}
      />
    );
  }

  return (
    <Card>
      <Field label="Include" error={fieldState.error?.message}>
        <DividedList>
          {REPORT_SECTIONS.map(renderSection)}
          <SwitchRow
            title="Personal notes"
            subtitle="On doses and side effects"
            value={notes.value}
            onChange={notes.onChange}
          />
        </DividedList>
      </Field>
    </Card>
  );
}
