import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { BORDER_WIDTH, ICON_SIZE, MIN_TOUCH_TARGET, RADIUS, SPACE } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  isInvalid?: boolean;
  /** Shown at the trailing edge, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  icon,
  isInvalid = false,
  accessory,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.raisedSurface },
        isInvalid && {
          outlineColor: colors.destructiveText,
          outlineStyle: 'solid',
          outlineWidth: BORDER_WIDTH,
        },
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="secondaryText" />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accentText}
        style={[styles.input, icon && styles.inputWithIcon, { color: colors.text }, style]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', borderRadius: RADIUS.control, flexDirection: 'row' },
  icon: {
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    left: SPACE.md,
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
  },
  input: {
    flex: 1,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: 0,
    paddingBottom: SPACE.md,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.md,
    paddingTop: SPACE.md,
  },
  inputWithIcon: { paddingLeft: SPACE.md + ICON_SIZE.md + SPACE.sm },
});
