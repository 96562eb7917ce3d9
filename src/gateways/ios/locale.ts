import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleGateway } from '../locale';

export function createLocaleGateway(
  getUtcOffsetMinutes: LocaleGateway['getUtcOffsetMinutes'],
): LocaleGateway {
  return {
    getPreferences() {
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        uses24HourClock: uses24hourClock ?? false,
        // expo-localization numbers the weekdays from 1, which is Sunday.
        firstWeekday: (firstWeekday ?? 1) - 1,
      };
    },

    getRegionCode: () => getLocales()[0].regionCode,

    getUtcOffsetMinutes,
  };
}
