import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { CurrentReading } from './CurrentReading';
import { PressureGauge } from './PressureGauge';
import { PressureInfoSheet } from './PressureInfoSheet';
import { RecentMovement } from './RecentMovement';
import { SensorNotice } from './SensorNotice';
import { DIMMED_OPACITY, MIN_TOUCH_TARGET, SPACE } from '../../constants/layout';
import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES } from '../../constants/typography';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { SectionLabel } from '../common/SectionLabel';

/** Every state fits this height at the default text size, so the form below never shifts. */
const CARD_MIN_HEIGHT = 210;
/** From this window height, Now has room for a taller chart. */
const TALL_WINDOW_HEIGHT = 920;
const TALL_WINDOW_EXTRA_HEIGHT = 56;

export function PressureCard(): ReactElement {
  const { sensorStatus, overview } = useStore(useServices().stores.pressure);
  const unit = useSetting('unit');
  const { fontScale } = useWindowDimensions();
  const { height: windowHeight } = useSafeAreaFrame();
  const extraHeight = windowHeight >= TALL_WINDOW_HEIGHT ? TALL_WINDOW_EXTRA_HEIGHT : 0;
  const [isInfoVisible, setIsInfoVisible] = useState(false);
  const isMeasuring = sensorStatus === 'measuring';
  const fault = isMeasuring || sensorStatus === 'idle' ? null : sensorStatus;

  return (
    <Card isTinted style={[styles.card, { minHeight: CARD_MIN_HEIGHT + extraHeight }]}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <View style={styles.labelRow}>
            <SectionLabel style={styles.label}>Air pressure</SectionLabel>
            <IconButton
              label="About these readings"
              icon="information-circle-outline"
              color="secondaryText"
              onPress={() => setIsInfoVisible(true)}
              style={styles.infoButton}
            />
          </View>
          {fault ? (
            <SensorNotice fault={fault} />
          ) : (
            <CurrentReading latest={overview.latest} isMeasuring={isMeasuring} />
          )}
        </View>
        {fontScale <= COMPACT_MAX_FONT_SCALE && (
          <View style={fault && styles.dimmed}>
            <PressureGauge latest={fault ? null : overview.latest} unit={unit} />
          </View>
        )}
      </View>
      {!fault && (
        <RecentMovement
          overview={overview}
          isMeasuring={isMeasuring}
          extraChartHeight={extraHeight}
        />
      )}
      <PressureInfoSheet isVisible={isInfoVisible} onClose={() => setIsInfoVisible(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  summary: { alignItems: 'center', flexDirection: 'row', gap: SPACE.xs },
  text: { flex: 1 },
  labelRow: { alignItems: 'center', flexDirection: 'row', zIndex: 1 },
  label: { flexShrink: 1 },
  // The negative margins give the button a full touch target without making the row taller.
  infoButton: {
    marginLeft: -SPACE.sm,
    marginVertical: (TEXT_STYLES.sectionLabel.lineHeight - MIN_TOUCH_TARGET) / 2,
  },
  dimmed: { opacity: DIMMED_OPACITY },
});
