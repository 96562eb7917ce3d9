import { requireNativeModule } from 'expo';

import type { Timestamp } from '../../domain/time';

/** Implemented in modules/system-time-zone. */
interface SystemTimeZoneModule {
  getUtcOffsetMinutes(epochMs: number): number;
}

const systemTimeZone = requireNativeModule<SystemTimeZoneModule>('SystemTimeZone');

/**
 * Queries iOS, because Hermes caches the time zone for the life of the process: `Date` keeps the
 * previous offset after the phone has moved to another zone.
 */
export function getSystemUtcOffsetMinutes(timestamp: Timestamp): number {
  return systemTimeZone.getUtcOffsetMinutes(Date.parse(timestamp));
}
