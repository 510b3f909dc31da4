import { bisector, median, pairs } from 'd3-array';
import { isDateInRange, type DateRange, type LocalDate } from '../dates/index.ts';
import type { DoseHistoryEntry } from '../doseLogging/index.ts';
import { DOSE_STATUS_LABELS, listEffectiveLevels } from '../doses/index.ts';
import type { DoseLevel } from '../records/index.ts';
import { formatCoordinate } from './steps.ts';

export type DoseMarkKind = 'on_time' | 'late' | 'missed' | 'unscheduled';

export const DOSE_MARK_LABELS: Record<DoseMarkKind, string> = {
  on_time: DOSE_STATUS_LABELS.on_time,
  late: DOSE_STATUS_LABELS.late,
  missed: DOSE_STATUS_LABELS.missed,
  unscheduled: 'Unscheduled',
};

export const MAX_MARK_RADIUS = 3.5;
const MIN_MARK_RADIUS = 1.5;
const MIN_EXCEPTION_RADIUS = 2.5;
const RADIUS_PER_GAP = 0.36;
const NEIGHBOR_COUNT = 5;
const DENSE_GAP = 1;
const DENSE_MISSED_OFFSET = 5;

export interface DoseMark {
  kind: DoseMarkKind;
  x: number;
  y: number;
  radius: number;
}

type MarkPoint = Omit<DoseMark, 'radius'>;

interface PlottedDose extends Pick<DoseLevel, 'medicationId' | 'amountMg'> {
  kind: DoseMarkKind;
  date: LocalDate;
}

const levelBisector = bisector((level: DoseLevel) => level.startDate);

/** Returns a logged dose at the amount taken, and an unlogged one at the level in force. */
export function listPlottedDoses(input: {
  doseHistory: readonly DoseHistoryEntry[];
  levels: readonly DoseLevel[];
  range: DateRange;
}): PlottedDose[] {
  const levels = listEffectiveLevels(input.levels);
  return input.doseHistory
    .filter(({ date }) => isDateInRange(date, input.range))
    .flatMap(({ date, status, log }) => {
      const dose = log ?? levels[Math.max(levelBisector.right(levels, date) - 1, 0)];
      if (!dose) return [];
      const kind = status === 'untracked' ? 'unscheduled' : status;
      return [{ kind, date, medicationId: dose.medicationId, amountMg: dose.amountMg }];
    });
}

function fitMark(point: MarkPoint, gap: number): DoseMark {
  // On the line, one hollow mark would hide weeks of logged doses.
  if (point.kind === 'missed' && gap < DENSE_GAP)
    return { ...point, y: point.y + DENSE_MISSED_OFFSET, radius: MIN_MARK_RADIUS };

  const minRadius = point.kind === 'on_time' ? MIN_MARK_RADIUS : MIN_EXCEPTION_RADIUS;
  return { ...point, radius: Math.min(Math.max(gap * RADIUS_PER_GAP, minRadius), MAX_MARK_RADIUS) };
}

/**
 * Sizes marks, given in date order, to their spacing, and omits one that another of its kind would
 * cover. Dense on-time marks merge into a thick line, on which the other kinds remain distinct.
 */
export function fitDoseMarks(points: readonly MarkPoint[]): DoseMark[] {
  const gaps = pairs(points, (first, second) => Math.abs(second.x - first.x));
  const previousPoints = new Map<DoseMarkKind, MarkPoint>();
  return points.flatMap((point, index) => {
    const { kind, x, y } = point;
    const previous = previousPoints.get(kind);
    const minDistance = kind === 'on_time' ? MIN_MARK_RADIUS / 2 : MIN_EXCEPTION_RADIUS;
    if (previous && Math.hypot(previous.x - x, previous.y - y) < minDistance) return [];

    previousPoints.set(kind, point);
    const nearbyGaps = gaps.slice(Math.max(index - NEIGHBOR_COUNT, 0), index + NEIGHBOR_COUNT);
    return fitMark(point, median(nearbyGaps) ?? Infinity);
  });
}

/** Returns a triangle for a late dose, a diamond for an unscheduled one, and otherwise a circle. */
export function createMarkPath({ kind, x, y, radius }: DoseMark): string {
  const formatPoint = (xRadii: number, yRadii: number): string =>
    `${formatCoordinate(x + xRadii * radius)},${formatCoordinate(y + yRadii * radius)}`;
  if (kind === 'late')
    return `M${formatPoint(0, -1.4)}L${formatPoint(1.4, 1)}L${formatPoint(-1.4, 1)}Z`;
  if (kind === 'unscheduled')
    return `M${formatPoint(0, -1.3)}L${formatPoint(1.3, 0)}L${formatPoint(0, 1.3)}L${formatPoint(-1.3, 0)}Z`;

  const arc = `A${formatCoordinate(radius)},${formatCoordinate(radius)} 0 0 1 `;
  const quarterEnds = [
    formatPoint(0, -1),
    formatPoint(1, 0),
    formatPoint(0, 1),
    formatPoint(-1, 0),
  ];
  return `M${formatPoint(-1, 0)}${arc}${quarterEnds.join(arc)}Z`;
}
