import { extent, pairs } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { PressurePoint } from './reading';
import { getElapsedMinutes, MINUTES_PER_HOUR, type TimeWindow } from './time';

/** Keeps sensor noise from looking like a large movement. */
const MIN_VERTICAL_RANGE_HPA = 4;
const MAX_SOLID_GAP_MINUTES = MINUTES_PER_HOUR;

interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface PlottedReading {
  x: number;
  y: number;
  reading: PressurePoint;
}

export interface ChartGeometry {
  points: PlottedReading[];
  /** SVG path data of the segments between readings at most an hour apart. */
  solidPath: string;
  /** SVG path data of the other segments. */
  dottedPath: string;
  /** Maps epoch milliseconds to x. */
  timeScale: ScaleLinear<number, number>;
  /** Maps hPa to y. */
  pressureScale: ScaleLinear<number, number>;
}

function getPressureDomain(readings: readonly PressurePoint[]): [number, number] {
  const [minHPa = 0, maxHPa = 0] = extent(readings, (reading) => reading.hPa);
  const paddingHPa = Math.max(0, MIN_VERTICAL_RANGE_HPA - (maxHPa - minHPa)) / 2;
  return [minHPa - paddingHPa, maxHPa + paddingHPa];
}

function getTimeDomain(
  readings: readonly PressurePoint[],
  window: TimeWindow | undefined,
): [number, number] {
  if (window) {
    return [Date.parse(window.start), Date.parse(window.end)];
  }
  const [startMs = 0, endMs = 0] = extent(readings, (reading) => Date.parse(reading.takenAt));
  // A domain of at least 1 ms puts a single reading at the right edge.
  return [Math.min(startMs, endMs - 1), endMs];
}

function formatPoint({ x, y }: Pick<PlottedReading, 'x' | 'y'>): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** `readings` are oldest first. Without `window`, the horizontal axis is the span that they cover. */
export function buildChartGeometry(
  readings: readonly PressurePoint[],
  bounds: PlotBounds,
  window?: TimeWindow,
): ChartGeometry {
  const timeScale = scaleLinear(getTimeDomain(readings, window), [bounds.left, bounds.right]);
  const pressureScale = scaleLinear(getPressureDomain(readings), [bounds.bottom, bounds.top]);
  const points = readings.map((reading) => ({
    x: timeScale(Date.parse(reading.takenAt)),
    y: pressureScale(reading.hPa),
    reading,
  }));

  let solidPath = '';
  let dottedPath = '';
  for (const [start, end] of pairs(points)) {
    const segment = `M${formatPoint(start)}L${formatPoint(end)}`;
    if (getElapsedMinutes(start.reading.takenAt, end.reading.takenAt) > MAX_SOLID_GAP_MINUTES) {
      dottedPath += segment;
    } else {
      solidPath += segment;
    }
  }
  return { points, solidPath, dottedPath, timeScale, pressureScale };
}

/** Returns SVG path data of the area between the line and `baselineY`. */
export function buildAreaPath(points: readonly PlottedReading[], baselineY: number): string {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) {
    return '';
  }
  const outline = [{ x: first.x, y: baselineY }, ...points, { x: last.x, y: baselineY }];
  return `M${outline.map(formatPoint).join('L')}Z`;
}
