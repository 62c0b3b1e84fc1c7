import type { CheckinTimeline } from '../../../domain/checkinTimeline';
import { addCalendarDays, countDaysBetween } from '../../../domain/localDate';
import type { Dosha, LocalDate, Season } from '../../../types/ayurveda';

/** Left of the plot, for the percentage labels. */
export const AXIS_WIDTH = 34;
export const SEASON_ICON_SIZE = 16;
export const MIN_NAMED_BAND_WIDTH = 80;
/** Keeps the outermost markers inside the plot. */
const PLOT_PADDING = 10;
const TICK_INTERVAL = 25;
const MIN_INTERVAL_COUNT = 2;

export interface Point {
  x: number;
  y: number;
}

export function getDateX(
  { firstDate, lastDate }: CheckinTimeline,
  chartWidth: number,
  localDate: LocalDate,
): number {
  const fraction =
    countDaysBetween(firstDate, localDate) /
    countDaysBetween(firstDate, lastDate);
  const left = AXIS_WIDTH + PLOT_PADDING;
  return left + fraction * (chartWidth - PLOT_PADDING - left);
}

/** Ascending multiples of 25 that enclose `percents`. They span at least 50, so a small change looks small. */
export function listTickPercents(percents: readonly number[]): number[] {
  const lastIndex = Math.max(
    Math.ceil(Math.max(...percents) / TICK_INTERVAL),
    MIN_INTERVAL_COUNT,
  );
  const firstIndex = Math.min(
    Math.floor(Math.min(...percents) / TICK_INTERVAL),
    lastIndex - MIN_INTERVAL_COUNT,
  );
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * TICK_INTERVAL,
  );
}

export function getLevelY(
  tickPercents: readonly number[],
  plotHeight: number,
  percent: number,
): number {
  const maximum = Math.max(...tickPercents);
  const fraction = (maximum - percent) / (maximum - Math.min(...tickPercents));
  return PLOT_PADDING + fraction * (plotHeight - 2 * PLOT_PADDING);
}

/** Adjacent bands that fill the plot's width. */
export function listSeasonBands(
  timeline: CheckinTimeline,
  chartWidth: number,
): { season: Season; x: number; width: number }[] {
  return timeline.seasonSpans.map(({ season, firstDate, lastDate }) => {
    const left =
      firstDate <= timeline.firstDate
        ? AXIS_WIDTH
        : getDateX(timeline, chartWidth, firstDate);
    const right =
      lastDate >= timeline.lastDate
        ? chartWidth
        : getDateX(timeline, chartWidth, addCalendarDays(lastDate, 1));
    return { season, x: left, width: right - left };
  });
}

export function getLinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

/** The area between the line through `points` and the horizontal at `baseY`. */
export function getAreaPath(points: readonly Point[], baseY: number): string {
  const basePoints = points.map(({ x }) => ({ x, y: baseY })).reverse();
  return `${getLinePath([...points, ...basePoints])}Z`;
}

/** Vata is a circle, Pitta a triangle and Kapha a square, all of similar area. */
export function getMarkerPath(
  dosha: Dosha,
  { x, y }: Point,
  radius: number,
): string {
  switch (dosha) {
    case 'vata': {
      const arc = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
    }
    case 'pitta': {
      const halfBase = radius * 1.25;
      return `M${x} ${y - halfBase}l${halfBase} ${2.1 * radius}h${-2 * halfBase}Z`;
    }
    case 'kapha': {
      const side = radius * 1.8;
      return `M${x - side / 2} ${y - side / 2}h${side}v${side}h${-side}Z`;
    }
  }
}
