import { findNearestDate, type LocalDate, type TimeScale } from '@evenstep/core';
import { useState } from 'react';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 8;

interface ChartSelection {
  selectedDate: LocalDate | null;
  gesture: ReturnType<typeof useCompetingGestures>;
  /** Selects the next or the previous date; with no selection, the last one. */
  moveSelection: (offset: 1 | -1) => void;
}

/** A tap or a horizontal drag selects the nearest of `dates`, and a second tap clears it. */
export function useChartSelection(dates: readonly LocalDate[], scale: TimeScale): ChartSelection {
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const selectedIndex = touchedDate === null ? -1 : dates.indexOf(touchedDate);
  const findDateAt = (x: number): LocalDate | null => findNearestDate(dates, scale.getDate(x));

  // The pan fails on vertical movement, which leaves that touch to the enclosing scroll view.
  const pan = usePanGesture({
    testID: 'chart drag',
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => setTouchedDate(findDateAt(x)),
  });
  const tap = useTapGesture({
    testID: 'chart tap',
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({ x }) => setTouchedDate(findDateAt(x) === touchedDate ? null : findDateAt(x)),
  });

  return {
    selectedDate: dates[selectedIndex] ?? null,
    gesture: useCompetingGestures(pan, tap),
    moveSelection: (offset) =>
      setTouchedDate(
        (selectedIndex < 0 ? dates.at(-1) : dates[selectedIndex + offset]) ?? touchedDate,
      ),
  };
}
