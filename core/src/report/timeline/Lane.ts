import type { Rectangle, TimeScale } from '../../charts/index.ts';
import type { Markup } from '../layout/markup.ts';

/** One horizontal band of the timeline. All lanes share one time scale. */
export interface Lane {
  minHeight: number;
  maxHeight: number;
  renderLane: (plot: Rectangle, timeScale: TimeScale & { dayWidth: number }) => Markup;
}
