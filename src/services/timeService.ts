import { getCurrentTimestamp } from './clock';
import { runWhileInForeground } from './foreground';
import type { ServiceContext, Startable } from './serviceContext';
import { getDayStart } from '../domain/dateRange';
import { shiftLocalDate } from '../domain/time';
import { getLocalDate, type TimeContext } from '../domain/timeContext';
import type { LocaleGateway } from '../gateways/locale';

export function readTimeContext(locale: LocaleGateway): TimeContext {
  return {
    ...locale.getPreferences(),
    today: getLocalDate(getCurrentTimestamp(), locale),
    getUtcOffsetMinutes: (timestamp) => locale.getUtcOffsetMinutes(timestamp),
  };
}

function getMsUntilNextDay(context: TimeContext): number {
  return Date.parse(getDayStart(shiftLocalDate(context.today, 1), context)) - Date.now();
}

/** Refreshes the time store at midnight and on each return, when the zone or formats may differ. */
export function createTimeService({ gateways, stores }: ServiceContext): Startable {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshTimeContext(): void {
    const timeContext = readTimeContext(gateways.locale);
    stores.time.setState(timeContext);
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshTimeContext, getMsUntilNextDay(timeContext));
  }

  /** The clock or the zone can also change in the foreground, which the timer does not follow. */
  function refreshIfDateChanged(): void {
    if (getLocalDate(getCurrentTimestamp(), gateways.locale) !== stores.time.getState().today) {
      refreshTimeContext();
    }
  }

  return {
    start: () =>
      runWhileInForeground(gateways.lifecycle, () => {
        refreshTimeContext();
        const unsubscribeFromLog = stores.log.subscribe(refreshIfDateChanged);
        return () => {
          unsubscribeFromLog();
          clearTimeout(midnightTimer);
        };
      }),
  };
}
