import { html, type Markup } from './html';
import { renderOverview } from './overview';
import type { ReportContent, ReportFormat } from './reportContent';
import { STYLE_SHEET } from './styleSheet';
import { renderTimeline } from './timeline';
import { MEDICAL_DISCLAIMER } from '../../../constants/disclaimer';
import { describeDateRange, formatDateWithYear } from '../../../domain/dateRange';

const TITLE = 'Symptom and air pressure log';
/** Allows the inline style sheet and forbids every script and request. */
const CONTENT_SECURITY_POLICY = html`
  <meta
    http-equiv="Content-Security-Policy"
    content="default-src 'none'; style-src 'unsafe-inline'"
  />
`;

const LOGO = html`
  <svg width="18" height="18" viewBox="0 0 18 18">
    <circle class="line" cx="9" cy="9" r="8" />
    <circle class="line" cx="9" cy="9" r="1.2" />
    <path class="line" d="M10 8L12.6 4.8" />
  </svg>
`;

const READING_GUIDE = html`
  <section>
    <div class="heading"><h2>How to read this report</h2></div>
    <div class="guide">
      <p>
        <b>Entries</b> are self-reported. Mood runs from 1 (very low) to 5 (very good), and
        condition from 1 (poor) to 5 (good). Nothing is known about a day without an entry.
      </p>
      <p>
        <b>Air pressure</b> is read by the phone's sensor, only while the app is open. It is not
        adjusted to sea level, so it also changes with height, by about 1&nbsp;hPa for three floors.
      </p>
      <p>
        <b>Each entry's chart</b> shows the 6 hours before it, on its own vertical scale. “Partial”
        means that readings cover less. Rising or Falling is a change of 1&nbsp;hPa or more in about
        3 hours.
      </p>
    </div>
  </section>
`;

/** The first page is a summary that stands alone. The entries follow from the second page on. */
export function renderReportDocument(content: ReportContent, format: ReportFormat): Markup {
  const dates = describeDateRange(content.dateRange);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        ${CONTENT_SECURITY_POLICY}
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${TITLE}, ${dates}</title>
        ${STYLE_SHEET}
      </head>
      <body>
        <header>
          <div class="masthead">
            <b>${LOGO} Stillair</b>
            <small>Created ${formatDateWithYear(format.timeContext.today)}</small>
          </div>
          <h1>${TITLE}</h1>
          <div class="subtitle">
            <p class="dates">${dates}</p>
            <small class="name">Name</small>
          </div>
        </header>
        ${renderOverview(content)} ${renderTimeline(content, format)} ${READING_GUIDE}
        <footer>${MEDICAL_DISCLAIMER}</footer>
        <div class="entries">
          <div class="heading">
            <h2>Entries</h2>
            <small
              >Oldest first, ${format.shouldIncludeNotes ? 'with' : 'without'} notes. Charts show
              the 6 hours before each entry.</small
            >
          </div>
          ${content.entryDays}
        </div>
      </body>
    </html>`;
}
