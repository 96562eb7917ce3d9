import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { SettingsRow, type SettingsRowContent } from './SettingsRow';
import { useTheme } from '../../contexts/ThemeContext';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';

interface SwitchRowProps extends SettingsRowContent {
  isOn: boolean;
  isDisabled?: boolean;
  /** The switch shows the requested position until a returned promise settles. */
  onChange: (isOn: boolean) => Promise<void> | void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const [value, requestValue] = useOptimisticValue(isOn, onChange);
  return (
    <SettingsRow {...content}>
      <Switch
        // Switch passes aria-label on unconverted, and the native view ignores it.
        accessibilityLabel={content.label}
        value={value}
        disabled={isDisabled}
        onValueChange={requestValue}
        trackColor={{ false: colors.inactiveTrack, true: colors.accent }}
      />
    </SettingsRow>
  );
}
