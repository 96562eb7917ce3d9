import { extent } from 'd3-array';

import { html, type Markup } from './html';
import { renderPressureLine } from './pressureLine';
import type { ReportContent, ReportFormat } from './reportContent';
import { buildDateTicks } from './timelineTicks';
import { buildChartGeometry, type ChartGeometry } from '../../../domain/chartGeometry';
import { type AxisTick, buildPressureTicks } from '../../../domain/chartLabels';
import { toTimeWindow } from '../../../domain/dateRange';
import { type LogEntry, SYMPTOM_NAMES, SYMPTOM_TAGS } from '../../../domain/entry';
import type { TimeWindow } from '../../../domain/time';
import type { TimeContext } from '../../../domain/timeContext';
import type { PressureUnit } from '../../../domain/units';

const WIDTH = 660;
const PLOT = { left: 84, right: WIDTH - 4, top: 8, bottom: 198 };
const LABEL_RIGHT = PLOT.left - 10;
const DATE_LABEL_HALF_WIDTH = 18;
const LANE_HEIGHT = 16;
const LANE_MARK_HEIGHT = 9;
const LANES_TOP = PLOT.bottom + 14;
/** One lane for all entries and one for each symptom. */
const LANES_BOTTOM = LANES_TOP + (1 + SYMPTOM_TAGS.length) * LANE_HEIGHT;
const HEIGHT = LANES_BOTTOM + 18;
const MARKER_RADIUS = { large: 2.2, small: 1.5 };
const MAX_ENTRIES_WITH_LARGE_MARKERS = 120;

/** Extends past the phone's midnights to any entry that another time zone dates within the range. */
function getTimelineWindow(
  { dateRange, entries }: ReportContent,
  context: TimeContext,
): TimeWindow {
  const window = toTimeWindow(dateRange, context);
  const timestamps = [window.start, window.end, ...entries.map((entry) => entry.createdAt)];
  const [start = window.start, end = window.end] = extent(timestamps);
  return { start, end };
}

function renderMarker(x: number, y: number, radius: number): Markup {
  return html`<circle class="marker" cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius}" />`;
}

function renderRowLabel(y: number, label: string): Markup {
  return html`<text x="${LABEL_RIGHT}" y="${y}" dy="0.35em" text-anchor="end">${label}</text>`;
}

function renderHorizontalRule(y: number): Markup {
  return html`<path class="grid" d="M${PLOT.left} ${y}H${PLOT.right}" />`;
}

function renderDateTick({ position, label }: AxisTick): Markup {
  const labelX = Math.min(position, WIDTH - DATE_LABEL_HALF_WIDTH);
  return html`
    <path class="grid" d="M${position} 0V${LANES_BOTTOM}v4" />
    <text x="${labelX}" y="${HEIGHT}" dy="-0.3em" text-anchor="middle">${label}</text>
  `;
}

function renderPlot(
  geometry: ChartGeometry,
  entries: readonly LogEntry[],
  unit: PressureUnit,
): Markup {
  const { points, timeScale, pressureScale } = geometry;
  if (points.length === 0) {
    const x = (PLOT.left + PLOT.right) / 2;
    return html`<text x="${x}" y="${LANES_TOP / 2}" text-anchor="middle">No pressure data</text>`;
  }
  const ticks = buildPressureTicks(geometry, unit).flatMap(({ position, label }) => [
    renderHorizontalRule(position),
    renderRowLabel(position, `${label} ${unit}`),
  ]);
  const radius =
    MARKER_RADIUS[entries.length <= MAX_ENTRIES_WITH_LARGE_MARKERS ? 'large' : 'small'];
  // An entry whose reading precedes or follows the range can be off the scale. Its lanes mark it.
  const [minHPa = 0, maxHPa = 0] = pressureScale.domain();
  const markers = entries.flatMap(({ createdAt, pressureHPa }) =>
    pressureHPa !== null && pressureHPa >= minHPa && pressureHPa <= maxHPa
      ? renderMarker(timeScale(Date.parse(createdAt)), pressureScale(pressureHPa), radius)
      : [],
  );
  return html`${ticks}${renderPressureLine(geometry)}${markers}`;
}

function renderLanes({ timeScale }: ChartGeometry, entries: readonly LogEntry[]): Markup[] {
  const lanes = [
    { label: 'All entries', laneEntries: entries },
    ...SYMPTOM_TAGS.map((tag) => ({
      label: SYMPTOM_NAMES[tag],
      laneEntries: entries.filter((entry) => entry.tags.includes(tag)),
    })),
  ];
  return lanes.map(({ label, laneEntries }, laneIndex) => {
    const top = LANES_TOP + laneIndex * LANE_HEIGHT;
    const markTop = top + (LANE_HEIGHT - LANE_MARK_HEIGHT) / 2;
    const marksPath = laneEntries
      .map((entry) => timeScale(Date.parse(entry.createdAt)).toFixed(1))
      .map((x) => `M${x} ${markTop}v${LANE_MARK_HEIGHT}`)
      .join('');
    return html`
      ${renderRowLabel(top + LANE_HEIGHT / 2, label)} ${renderHorizontalRule(top + LANE_HEIGHT)}
      <path class="lane" aria-label="${label}" d="${marksPath}" />
    `;
  });
}

/** Draws the pressure of the whole range above lanes that mark entries on the same time axis. */
export function renderTimeline(
  content: ReportContent,
  { unit, timeContext }: ReportFormat,
): Markup {
  const { dateRange, entries, readings } = content;
  const geometry = buildChartGeometry(readings, PLOT, getTimelineWindow(content, timeContext));
  return html`
    <section class="timeline">
      <div class="heading">
        <h2>Air pressure and entries</h2>
        <small class="legend">
          <svg width="18" height="6"><path class="line" d="M1 3H17" /></svg> Readings
          <svg width="18" height="6"><path class="line dotted" d="M1 3H17" /></svg> Gap of over an
          hour <svg width="6" height="6">${renderMarker(3, 3, MARKER_RADIUS.large)}</svg> Entry
        </small>
      </div>
      <svg
        role="img"
        aria-label="Timeline of air pressure and entries"
        viewBox="0 0 ${WIDTH} ${HEIGHT}"
      >
        ${buildDateTicks(geometry, dateRange, timeContext).map(renderDateTick)}
        ${renderPlot(geometry, entries, unit)} ${renderHorizontalRule(LANES_TOP)}
        ${renderLanes(geometry, entries)}
      </svg>
    </section>
  `;
}
