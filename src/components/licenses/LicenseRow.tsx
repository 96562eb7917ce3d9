import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACE } from '../../constants/layout';
import type { LicenseNotice } from '../../domain/license';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalingPressable } from '../common/ScalingPressable';

interface LicenseRowProps {
  notice: LicenseNotice;
  onPress: (notice: LicenseNotice) => void;
}

export function LicenseRow({ notice, onPress }: LicenseRowProps): ReactElement {
  return (
    <ScalingPressable
      role="button"
      aria-label={`${notice.name}, ${notice.license}`}
      onPress={() => onPress(notice)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText weight="medium">{notice.name}</AppText>
        <AppText variant="footnote" color="secondaryText">
          {`${notice.license} · ${notice.copyright}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" color="secondaryText" />
    </ScalingPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACE.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1 },
});
