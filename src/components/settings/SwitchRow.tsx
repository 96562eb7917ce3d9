import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { SettingsRow, type SettingsRowContent } from './SettingsRow';
import { useTheme } from '../../contexts/ThemeContext';

interface SwitchRowProps extends SettingsRowContent {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <SettingsRow {...content}>
      <Switch
        // Switch passes aria-label on unconverted, and the native view ignores it.
        accessibilityLabel={content.label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.inactiveTrack, true: colors.accent }}
      />
    </SettingsRow>
  );
}
