import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEDICAL_DISCLAIMER } from '../../constants/disclaimer';
import { SPACE } from '../../constants/layout';
import { useGateways } from '../../contexts/GatewaysContext';
import { AppText } from '../common/AppText';
import { GaugeDial } from '../pressure/GaugeDial';

const LOGO_SIZE = 56;
const LOGO_NEEDLE_ANGLE = 40;

export function SettingsFooter(): ReactElement {
  const { appInfo } = useGateways();
  return (
    <View style={styles.footer}>
      <GaugeDial size={LOGO_SIZE} needleAngle={LOGO_NEEDLE_ANGLE} />
      <AppText weight="semibold">{`Stillair ${appInfo.version}`}</AppText>
      <AppText variant="caption" color="secondaryText" style={styles.disclaimer}>
        {MEDICAL_DISCLAIMER}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  disclaimer: { textAlign: 'center' },
});
