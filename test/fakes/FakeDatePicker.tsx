import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { toTimestamp } from '../../src/domain/time';
import type { NativeDatePickerProps } from '../../src/gateways/datePicker';

/** Accepts any ISO time as text. It ignores `maximum`, so that tests reach the app's own check. */
export function FakeDatePicker({ label, value, onChange }: NativeDatePickerProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={(text) => onChange(toTimestamp(text))}
    />
  );
}
