import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const TILE_SIZE = 30;

/** Where the text starts in a row that begins with a tile. */
export const ICON_ROW_TEXT_INSET = SPACE.lg + TILE_SIZE + SPACE.md;

interface IconTileProps {
  icon: IconName;
}

export function IconTile({ icon }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.accentSurface }]}>
      <Icon name={icon} color="accentText" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    height: TILE_SIZE,
    justifyContent: 'center',
    width: TILE_SIZE,
  },
});
