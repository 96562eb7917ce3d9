import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { type Timestamp, toTimestamp, toWallClock } from '../../src/domain/time';
import { formatUtcOffset } from '../../src/domain/timeFormat';
import type { NativeDatePickerProps } from '../../src/gateways/datePicker';

const INPUTS = {
  datetime: { type: 'datetime-local', template: 'YYYY-MM-DDTHH:mm' },
  date: { type: 'date', template: 'YYYY-MM-DD' },
  time: { type: 'time', template: 'HH:mm' },
};

export function BrowserDatePicker({
  label,
  mode,
  value,
  maximum,
  utcOffsetMinutes,
  onChange,
}: NativeDatePickerProps): ReactElement {
  const { type, template } = INPUTS[mode];

  function formatTimestamp(timestamp: Timestamp, format: string): string {
    return (
      utcOffsetMinutes === undefined ? dayjs(timestamp) : toWallClock(timestamp, utcOffsetMinutes)
    ).format(format);
  }

  function handleChange(text: string): void {
    if (text !== '') {
      const wallClock = formatTimestamp(
        value,
        INPUTS.datetime.template.replace(template, `[${text}]`),
      );
      onChange(
        toTimestamp(
          wallClock + (utcOffsetMinutes === undefined ? '' : formatUtcOffset(utcOffsetMinutes)),
        ),
      );
    }
  }

  return (
    <input
      className="date-picker"
      aria-label={label}
      type={type}
      value={formatTimestamp(value, template)}
      max={maximum && formatTimestamp(maximum, template)}
      onChange={(event) => handleChange(event.target.value)}
    />
  );
}
