import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const DISC_SIZE = 60;

interface IconDiscProps {
  icon: IconName;
  isDestructive?: boolean;
}

export function IconDisc({ icon, isDestructive = false }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { backgroundColor: isDestructive ? colors.destructiveSurface : colors.accentSurface },
      ]}
    >
      <Icon name={icon} size="xl" color={isDestructive ? 'destructiveText' : 'accentText'} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    height: DISC_SIZE,
    justifyContent: 'center',
    width: DISC_SIZE,
  },
});
