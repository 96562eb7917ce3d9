import { html } from './html';
import { PALETTES } from '../../../constants/colors';

/**
 * Written for WebKit printing on iOS 16: it may drop backgrounds, so every fill is SVG or a border,
 * and it honors `break-inside` on blocks but not on table rows. Color never carries meaning.
 */
export const STYLE_SHEET = html`
  <style>
    :root {
      --text: ${PALETTES.light.text};
      --secondary-text: ${PALETTES.light.secondaryText};
      --accent: ${PALETTES.light.chartLine};
      --track: ${PALETTES.light.inactiveTrack};
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      color: var(--text);
      font:
        11px/15px -apple-system,
        'Helvetica Neue',
        Arial,
        sans-serif;
      -webkit-text-size-adjust: 100%;
    }
    h1 {
      font-size: 26px;
      letter-spacing: -0.4px;
      line-height: 32px;
      margin-top: 18px;
    }
    h2 {
      font-size: 13px;
      line-height: 18px;
    }
    b,
    h2 {
      font-weight: 600;
    }
    small {
      font-size: 10px;
    }
    small,
    .muted {
      color: var(--secondary-text);
    }
    section,
    footer {
      break-inside: avoid;
      margin-top: 24px;
    }
    footer {
      border-top: 1px solid var(--track);
      font-size: 10px;
      padding-top: 8px;
    }

    .masthead,
    .subtitle,
    .heading {
      align-items: baseline;
      display: flex;
      justify-content: space-between;
    }
    .masthead b {
      font-size: 14px;
    }
    .masthead svg {
      margin-right: 2px;
      vertical-align: -4px;
    }
    .name {
      border-bottom: 1px solid var(--track);
      width: 36%;
    }
    .dates {
      color: var(--secondary-text);
      font-size: 15px;
      line-height: 22px;
    }
    .heading {
      border-bottom: 1px solid;
      margin-bottom: 8px;
      padding-bottom: 5px;
    }

    .overview {
      display: flex;
      gap: 28px;
    }
    .totals {
      font-size: 12px;
      line-height: 19px;
      width: 27%;
    }
    .figure {
      color: var(--text);
      font-size: 44px;
      font-weight: 300;
      letter-spacing: -1px;
      line-height: 57px;
      margin-right: 2px;
    }
    .bars {
      flex: 1;
    }
    .bars li {
      align-items: center;
      display: flex;
      font-size: 12px;
      line-height: 19px;
    }
    .bars li span {
      width: 96px;
    }
    .bars li svg {
      flex: 1;
      width: 0;
    }
    .bars li b {
      text-align: right;
      width: 62px;
    }
    .legend svg {
      margin-left: 10px;
    }
    .guide {
      color: var(--secondary-text);
      display: flex;
      font-size: 10px;
      gap: 20px;
      line-height: 14px;
    }
    .guide p {
      flex: 1;
    }
    .guide b {
      color: var(--text);
    }

    .entries {
      break-before: page;
    }
    .entries .heading {
      margin-bottom: 0;
    }
    .day {
      border-bottom: 1px solid var(--track);
      padding: 3px 0;
    }
    .entry {
      break-inside: avoid;
      display: flex;
      flex-wrap: wrap;
      padding: 4px 0;
    }
    .date {
      color: var(--secondary-text);
    }
    .entry:first-child .date {
      color: var(--text);
      font-weight: 600;
    }
    .time {
      width: 17.5%;
    }
    .ratings {
      width: 23.5%;
    }
    .symptoms {
      padding-right: 8px;
      width: 21%;
    }
    .pressure {
      width: 24.5%;
    }
    .chart {
      width: 13.4%;
    }
    .meter {
      margin-right: 2px;
    }
    .note {
      border-left: 2px solid var(--track);
      margin: 4px 0 2px 17.5%;
      overflow-wrap: anywhere;
      padding-left: 7px;
      width: 82%;
    }
    .note bdi {
      white-space: pre-line;
    }

    svg[role='img'] {
      display: block;
      overflow: visible;
      width: 100%;
    }
    text {
      fill: var(--secondary-text);
      font-size: 10px;
    }
    .grid {
      fill: none;
      stroke: var(--track);
      stroke-width: 0.8;
    }
    .line {
      fill: none;
      stroke: var(--accent);
      stroke-linecap: round;
      stroke-width: 1.4;
    }
    .dotted {
      stroke-dasharray: 0.5 2.5;
      stroke-width: 1.1;
    }
    .chart .readings {
      stroke-width: 3.6;
    }
    .lane {
      stroke: var(--text);
    }
    .marker {
      fill: var(--text);
    }
    .track {
      fill: var(--track);
    }
  </style>
`;
