import { requireNativeModule } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleGateway } from '../locale';

/**
 * Implemented in modules/system-time-zone. Hermes caches the time zone for the life of the process,
 * so `Date` keeps the previous offset after the phone has moved to another zone.
 */
interface SystemTimeZoneModule {
  getUtcOffsetMinutes(epochMs: number): number;
}

const systemTimeZone = requireNativeModule<SystemTimeZoneModule>('SystemTimeZone');

export const iosLocaleGateway: LocaleGateway = {
  getPreferences() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock ?? false,
      // expo-localization numbers the weekdays from 1, which is Sunday.
      firstWeekday: (firstWeekday ?? 1) - 1,
    };
  },

  getRegionCode: () => getLocales()[0].regionCode,

  getUtcOffsetMinutes: (timestamp) => systemTimeZone.getUtcOffsetMinutes(Date.parse(timestamp)),
};
