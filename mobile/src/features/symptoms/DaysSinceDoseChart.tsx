import { formatNumber, formatSymptomFrequency, type DaysSinceDoseBucket } from '@evenstep/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption, Column, Row, SPACING, useColors } from '../../design/index.ts';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 2;
// Eight columns do not fit larger text. Each column has a full screen reader label.
const CELL_PROPS = { maxFontSizeMultiplier: 1.2, numberOfLines: 1, adjustsFontSizeToFit: true };

function BucketColumn({
  bucket,
  maxEntryCount,
}: {
  bucket: DaysSinceDoseBucket;
  maxEntryCount: number;
}): ReactNode {
  const colors = useColors();
  const { label, entryCount, meanSeverity } = bucket;
  const barStyle = {
    height: Math.max((entryCount / maxEntryCount) * MAX_BAR_HEIGHT, EMPTY_BAR_HEIGHT),
    backgroundColor: entryCount > 0 ? colors.primary : colors.border,
  };
  return (
    <Column
      grow
      accessible
      aria-label={`Day ${label}: ${formatSymptomFrequency(bucket)}`}
      gap="xs"
      align="center"
    >
      <Caption {...CELL_PROPS}>{entryCount}</Caption>
      <View style={[styles.bar, barStyle]} />
      <AppText variant="captionStrong" {...CELL_PROPS}>
        {label}
      </AppText>
      <Caption {...CELL_PROPS}>
        {meanSeverity === null ? '–' : formatNumber(meanSeverity, 1)}
      </Caption>
    </Column>
  );
}

interface DaysSinceDoseChartProps {
  /** Undefined when `buckets` covers all symptoms. */
  symptomLabel: string | undefined;
  buckets: DaysSinceDoseBucket[];
}

export function DaysSinceDoseChart({ symptomLabel, buckets }: DaysSinceDoseChartProps): ReactNode {
  const maxEntryCount = Math.max(...buckets.map(({ entryCount }) => entryCount));
  const filterText = symptomLabel
    ? `${symptomLabel} only`
    : 'All side effects. Tap one above to filter.';
  return (
    <Column>
      <Column gap="none">
        <AppText role="heading" variant="bodyStrong">
          Days since your last dose
        </AppText>
        <Caption>
          {maxEntryCount > 0 ? filterText : 'Appears once a side effect follows a logged dose.'}
        </Caption>
      </Column>
      {maxEntryCount > 0 && (
        <Row gap="none" align="flex-end">
          <Column aria-hidden gap="xs" style={{ marginRight: SPACING.xs }}>
            <AppText variant="captionStrong" {...CELL_PROPS}>
              Day
            </AppText>
            <Caption {...CELL_PROPS}>Severity</Caption>
          </Column>
          {buckets.map((bucket) => (
            <BucketColumn key={bucket.label} bucket={bucket} maxEntryCount={maxEntryCount} />
          ))}
        </Row>
      )}
      <Caption>Severities are averages, from 1 to 5.</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { width: '64%', borderRadius: SPACING.xs } });
