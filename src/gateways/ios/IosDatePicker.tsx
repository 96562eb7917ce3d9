import SystemDatePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '../../constants/colors';
import { toTimestamp } from '../../domain/time';
import { formatUtcOffset } from '../../domain/timeFormat';
import type { NativeDatePickerProps } from '../datePicker';

/** Returns Foundation's name for a fixed-offset zone, such as "GMT+0530". */
function toTimeZoneName(utcOffsetMinutes: number): string {
  return `GMT${formatUtcOffset(utcOffsetMinutes).replace(':', '')}`;
}

export function IosDatePicker({
  label,
  mode,
  value,
  maximum,
  utcOffsetMinutes,
  onChange,
}: NativeDatePickerProps): ReactElement {
  const colors = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return (
    <SystemDatePicker
      accessibilityLabel={label}
      accentColor={colors.accentText}
      mode={mode}
      display={mode === 'datetime' ? 'spinner' : 'compact'}
      value={new Date(value)}
      maximumDate={maximum === undefined ? undefined : new Date(maximum)}
      timeZoneName={utcOffsetMinutes === undefined ? undefined : toTimeZoneName(utcOffsetMinutes)}
      onValueChange={(_event, date) => onChange(toTimestamp(date))}
    />
  );
}
