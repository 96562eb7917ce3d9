import type { Timestamp } from '../domain/time';

export interface NativeDatePickerProps {
  label: string;
  /** `datetime` is a full-width wheel; `date` and `time` are compact controls for a list row. */
  mode: 'datetime' | 'date' | 'time';
  value: Timestamp;
  maximum?: Timestamp;
  /** Shows `value` at this offset instead of in the phone's time zone. */
  utcOffsetMinutes?: number;
  onChange: (value: Timestamp) => void;
}
