import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconTile } from '../common/IconTile';

const MIN_ENTRY_COUNT = 3;

interface DeviceBackupCardProps {
  loadedEntryCount: number;
}

/** Asks whether iPhone backups may contain the log, from the third entry until it is answered. */
export function DeviceBackupCard({ loadedEntryCount }: DeviceBackupCardProps): ReactElement | null {
  const { deviceBackup } = useServices();
  const isAnswered = useSetting('deviceBackupChoice') !== 'unanswered';

  if (isAnswered || loadedEntryCount < MIN_ENTRY_COUNT) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon="cloud-outline" />
        <AppText role="heading" weight="semibold" style={styles.title}>
          Include your log in iPhone backups?
        </AppText>
      </View>
      <AppText variant="caption" color="secondaryText">
        {"For now it's left out of iPhone and iCloud backups, so a new iPhone won't have it."}
      </AppText>
      <ChipRow>
        <Chip
          role="button"
          label="Include in backups"
          onPress={() => void deviceBackup.changeChoice('included')}
        />
        <Chip
          role="button"
          label="Leave it out"
          onPress={() => void deviceBackup.changeChoice('excluded')}
        />
      </ChipRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md, marginBottom: SPACE.md, marginTop: SPACE.xs, paddingVertical: SPACE.lg },
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACE.md },
  title: { flex: 1 },
});
