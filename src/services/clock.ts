import { type Timestamp, toTimestamp } from '../domain/time';

export function getCurrentTimestamp(): Timestamp {
  return toTimestamp(Date.now());
}
