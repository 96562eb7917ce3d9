import type { Timestamp } from '../domain/time';
import type { LocalePreferences } from '../domain/timeContext';

export interface LocaleGateway {
  getPreferences(): LocalePreferences;
  /** Returns the ISO 3166-1 alpha-2 code of the phone's region. */
  getRegionCode(): string | null;
  /** Returns the offset of the phone's time zone at `timestamp`; positive east of Greenwich. */
  getUtcOffsetMinutes(timestamp: Timestamp): number;
}
