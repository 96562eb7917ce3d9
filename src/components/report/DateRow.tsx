import type { ReactElement } from 'react';

import { useGateways } from '../../contexts/GatewaysContext';
import { getDayEnd, getDayStart } from '../../domain/dateRange';
import { addMinutes, type LocalDate, MINUTES_PER_HOUR } from '../../domain/time';
import { getLocalDate } from '../../domain/timeContext';
import { useTimeContext } from '../../hooks/useTimeContext';
import { ValueRow } from '../common/ValueRow';

/** The picker keeps the time of day, and no clock change moves noon to another date. */
const NOON_MINUTES = 12 * MINUTES_PER_HOUR;

interface DateRowProps {
  label: string;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateRow({ label, date, onChange }: DateRowProps): ReactElement {
  const { NativeDatePicker } = useGateways();
  const context = useTimeContext();
  return (
    <ValueRow label={label}>
      <NativeDatePicker
        label={label}
        mode="date"
        value={addMinutes(getDayStart(date, context), NOON_MINUTES)}
        maximum={getDayEnd(context.today, context)}
        onChange={(value) => onChange(getLocalDate(value, context))}
      />
    </ValueRow>
  );
}
