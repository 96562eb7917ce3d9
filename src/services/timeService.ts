import { getCurrentTimestamp } from './clock';
import { runWhileInForeground } from './foreground';
import type { ServiceContext, Startable } from './serviceContext';
import { toLocalDate, toWallClock } from '../domain/time';
import type { TimeContext } from '../domain/timeContext';
import type { LocaleGateway } from '../gateways/locale';

export function readTimeContext(locale: LocaleGateway): TimeContext {
  const now = getCurrentTimestamp();
  return {
    ...locale.getPreferences(),
    today: toLocalDate(now, locale.getUtcOffsetMinutes(now)),
    getUtcOffsetMinutes: (timestamp) => locale.getUtcOffsetMinutes(timestamp),
  };
}

function getMsUntilMidnight(locale: LocaleGateway): number {
  const now = getCurrentTimestamp();
  const wallClock = toWallClock(now, locale.getUtcOffsetMinutes(now));
  return wallClock.add(1, 'day').startOf('day').diff(wallClock);
}

/** Refreshes the time store at midnight and on each return, when the zone or formats may differ. */
export function createTimeService({ gateways, stores }: ServiceContext): Startable {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshTimeContext(): void {
    stores.time.setState(readTimeContext(gateways.locale));
    midnightTimer = setTimeout(refreshTimeContext, getMsUntilMidnight(gateways.locale));
  }

  return {
    start: () =>
      runWhileInForeground(gateways.lifecycle, () => {
        refreshTimeContext();
        return () => clearTimeout(midnightTimer);
      }),
  };
}
