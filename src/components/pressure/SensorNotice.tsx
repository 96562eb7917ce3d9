import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { MAX_PRESSURE_HPA, MIN_PRESSURE_HPA } from '../../domain/reading';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SensorFault } from '../../stores/createStores';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { OpenSettingsChip } from '../common/OpenSettingsChip';

const NOTICES: Record<SensorFault, { title: string; description: string }> = {
  unavailable: {
    title: 'No pressure sensor',
    description: "This iPhone can't measure air pressure. You can still log how you feel.",
  },
  denied: {
    title: 'Sensor access is off',
    description: 'Allow Motion & Fitness to see air pressure. You can still log how you feel.',
  },
  noResponse: {
    title: 'No response',
    description: "The pressure sensor didn't respond. You can still log how you feel.",
  },
  outOfRange: {
    title: 'Out of range',
    description: `Stillair records ${MIN_PRESSURE_HPA}–${MAX_PRESSURE_HPA} hPa. High places and flights fall below that. You can still log how you feel.`,
  },
  storageFailed: {
    title: 'Reading not stored',
    description: "Stillair couldn't store the reading. Your iPhone may be out of storage.",
  },
};

interface SensorNoticeProps {
  fault: SensorFault;
}

export function SensorNotice({ fault }: SensorNoticeProps): ReactElement {
  const { sampling } = useServices();
  const { title, description } = NOTICES[fault];
  useAnnouncement(title);
  return (
    <View style={styles.notice}>
      <AppText variant="subtitle">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {description}
      </AppText>
      {fault === 'denied' && <OpenSettingsChip />}
      {(fault === 'noResponse' || fault === 'storageFailed') && (
        <Chip role="button" label="Try again" onPress={() => void sampling.samplePressure()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', gap: SPACE.xs, marginRight: SPACE.xs, marginTop: SPACE.sm },
});
