import { groups } from 'd3-array';

import { html, type Markup } from './html';
import { renderPressureLine } from './pressureLine';
import type { ReportFormat } from './reportContent';
import { buildChartGeometry } from '../../../domain/chartGeometry';
import { describeChart } from '../../../domain/chartLabels';
import {
  type EntryWithReadings,
  getEntryDate,
  type LogEntry,
  type Rating,
  RATINGS,
  SYMPTOM_NAMES,
} from '../../../domain/entry';
import { formatCondition, formatMood } from '../../../domain/entryDescription';
import { ENTRY_WINDOW_HOURS, formatMovement, summarizeMovement } from '../../../domain/movement';
import { getWindowEndingAt, parseLocalDate } from '../../../domain/time';
import {
  getEntryTimeContext,
  isFromOtherTimeZone,
  type TimeContext,
} from '../../../domain/timeContext';
import { formatClockTime, formatUtcOffset } from '../../../domain/timeFormat';
import { TREND_LABELS } from '../../../domain/trend';
import { formatPressure, type PressureUnit } from '../../../domain/units';

const CHART_WIDTH = 96;
const CHART_HEIGHT = 28;
const CHART_BOUNDS = { left: 2, right: CHART_WIDTH - 2, top: 2, bottom: CHART_HEIGHT - 5 };
const METER_STEP_WIDTH = 7;
const NO_BREAK_SPACE = '\u00a0';

function renderTime(entry: LogEntry, context: TimeContext): Markup {
  const date = parseLocalDate(getEntryDate(entry)).format('ddd, MMM D, YYYY');
  const time = formatClockTime(entry.createdAt, getEntryTimeContext(entry, context));
  const offset = isFromOtherTimeZone(entry, context) && formatUtcOffset(entry.utcOffsetMinutes);
  return html`
    <p class="date">${date}</p>
    <p>${time} ${offset !== false && html`<small>UTC${offset}</small>`}</p>
  `;
}

function renderRating(rating: Rating | null, label: string): Markup {
  const steps = RATINGS.map((step) => {
    const className = step <= (rating ?? 0) ? 'marker' : 'track';
    return html`<circle
      class="${className}"
      cx="${(step - 0.5) * METER_STEP_WIDTH}"
      cy="3"
      r="2.6"
    />`;
  });
  return html`
    <p class="${rating === null && 'muted'}">
      <svg class="meter" width="${RATINGS.length * METER_STEP_WIDTH}" height="7">${steps}</svg>
      ${label}
    </p>
  `;
}

function renderPressure({ entry, readings }: EntryWithReadings, unit: PressureUnit): Markup {
  const movement = summarizeMovement(readings);
  return html`
    <p>
      ${entry.pressureHPa !== null && html`<b>${formatPressure(entry.pressureHPa, unit)}</b>`}
      ${entry.trend !== 'unknown' && `· ${TREND_LABELS[entry.trend]}`}
    </p>
    <small>${formatMovement(movement, unit)}${movement.isPartial && ', partial'}</small>
  `;
}

/** The time axis is always the whole window, so that it is the same in every row. */
function renderChart({ entry, readings }: EntryWithReadings, unit: PressureUnit): Markup {
  const window = getWindowEndingAt(entry.createdAt, ENTRY_WINDOW_HOURS);
  return html`
    <svg
      role="img"
      aria-label="${describeChart(readings, unit)}"
      viewBox="0 0 ${CHART_WIDTH} ${CHART_HEIGHT}"
    >
      <path class="grid" d="M${CHART_BOUNDS.left} ${CHART_HEIGHT - 3}v2H${CHART_BOUNDS.right}v-2" />
      ${renderPressureLine(buildChartGeometry(readings, CHART_BOUNDS, window))}
    </svg>
  `;
}

/** A row names its own date and fields, because WebKit repeats no heading on later pages. */
function renderRow(item: EntryWithReadings, format: ReportFormat): Markup {
  const { mood, condition, tags, note } = item.entry;
  const moodLabel = mood === null ? formatMood(mood) : `Mood ${mood}, ${formatMood(mood)}`;
  const symptomNames = tags.map((tag) => SYMPTOM_NAMES[tag].replaceAll(' ', NO_BREAK_SPACE));
  const hasNote = format.shouldIncludeNotes && note !== null;
  return html`
    <article class="entry">
      <div class="time">${renderTime(item.entry, format.timeContext)}</div>
      <div class="ratings">
        ${renderRating(mood, moodLabel)} ${renderRating(condition, formatCondition(condition))}
      </div>
      <b class="symptoms">${symptomNames.join(', ')}</b>
      <div class="pressure">${renderPressure(item, format.unit)}</div>
      <div class="chart">${item.readings.length > 0 && renderChart(item, format.unit)}</div>
      ${hasNote && html`<p class="note"><bdi>${note}</bdi></p>`}
    </article>
  `;
}

/** Returns one block for each date of `items`, which are ordered by date. */
export function renderEntryDays(
  items: readonly EntryWithReadings[],
  format: ReportFormat,
): Markup[] {
  return groups(items, ({ entry }) => getEntryDate(entry)).map(
    ([, dayItems]) =>
      html`<div class="day">${dayItems.map((item) => renderRow(item, format))}</div>`,
  );
}
