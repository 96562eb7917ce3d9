import { html, type Markup } from './html';
import type { ChartGeometry } from '../../../domain/chartGeometry';

export function renderPressureLine({ points, solidPath, dottedPath }: ChartGeometry): Markup {
  // A zero-length segment with round caps is a dot, which keeps an isolated reading visible.
  const dotsPath = points.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0`).join('');
  return html`
    <path class="line dotted" d="${dottedPath}" />
    <path class="line" d="${solidPath}" />
    <path class="line readings" d="${dotsPath}" />
  `;
}
