import { MINUTES_PER_HOUR, type Timestamp } from '../../src/domain/time';
import type { LocalePreferences } from '../../src/domain/timeContext';
import type { LocaleGateway } from '../../src/gateways/locale';

function createOffsetFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

export class FakeLocaleGateway implements LocaleGateway {
  uses24HourClock = false;
  firstWeekday = 0;
  regionCode: string | null = 'US';
  private offsetFormat = createOffsetFormat('UTC');

  /** `timeZone` is an IANA name. */
  setTimeZone(timeZone: string): void {
    this.offsetFormat = createOffsetFormat(timeZone);
  }

  getPreferences(): LocalePreferences {
    return { uses24HourClock: this.uses24HourClock, firstWeekday: this.firstWeekday };
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }

  getUtcOffsetMinutes(timestamp: Timestamp): number {
    const [, sign = '+', hours = '0', minutes = '0'] =
      /GMT([+-])(\d\d):(\d\d)/.exec(this.offsetFormat.format(new Date(timestamp))) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * MINUTES_PER_HOUR + Number(minutes));
  }
}
