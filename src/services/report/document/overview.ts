import { html, type Markup } from './html';
import type { ReportContent } from './reportContent';
import { formatCount, formatInteger } from '../../../domain/countFormat';
import { countDays } from '../../../domain/dateRange';
import { SYMPTOM_NAMES, SYMPTOM_TAGS, type SymptomTag } from '../../../domain/entry';
import type { ReportSummary } from '../../../domain/report';

function renderSymptomBar(tag: SymptomTag, summary: ReportSummary): Markup {
  const dayCount = summary.symptomDayCounts[tag];
  const percent = (100 * dayCount) / summary.loggedDayCount;
  return html`
    <li>
      <span>${SYMPTOM_NAMES[tag]}</span>
      <svg height="7">
        <rect class="track" width="100%" height="100%" rx="2" />
        <rect class="marker" width="${percent}%" height="100%" rx="2" />
      </svg>
      <b>${formatCount(dayCount, 'day', 'days')}</b>
    </li>
  `;
}

/** Renders the days logged beside the days with each symptom. */
export function renderOverview({ dateRange, summary, readings }: ReportContent): Markup {
  return html`
    <div class="overview">
      <section class="totals">
        <div class="heading"><h2>Days logged</h2></div>
        <p class="muted">
          <span class="figure">${formatInteger(summary.loggedDayCount)}</span>
          of ${formatCount(countDays(dateRange), 'day', 'days')}
        </p>
        <p>${formatCount(summary.entryCount, 'entry', 'entries')}</p>
        <p>${formatCount(readings.length, 'pressure reading', 'pressure readings')}</p>
      </section>
      <section class="bars">
        <div class="heading">
          <h2>Days with each symptom</h2>
          <small>Out of ${formatCount(summary.loggedDayCount, 'day', 'days')} logged</small>
        </div>
        <ul>
          ${SYMPTOM_TAGS.map((tag) => renderSymptomBar(tag, summary))}
        </ul>
      </section>
    </div>
  `;
}
