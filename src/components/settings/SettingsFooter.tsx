import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEDICAL_DISCLAIMER } from '../../constants/disclaimer';
import { SPACE } from '../../constants/layout';
import { useGateways } from '../../contexts/GatewaysContext';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';

const LOGO_SIZE = 56;

export function SettingsFooter(): ReactElement {
  const { appInfo } = useGateways();
  return (
    <View style={styles.footer}>
      <Logo size={LOGO_SIZE} />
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
