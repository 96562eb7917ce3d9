import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useSetting } from '../../hooks/useSetting';
import { Chip } from '../common/Chip';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { SettingsSection } from '../settings/SettingsSection';
import { SwitchRow } from '../settings/SwitchRow';

const TITLE = 'iPhone and iCloud backups';
const INCLUDED_FOOTNOTE =
  "Your log is part of this iPhone's backups, in iCloud or on your computer. A new iPhone set up from one will have it.";
const EXCLUDED_FOOTNOTE =
  "Your log stays on this iPhone only. If you lose or replace it, you'll need a backup file to get it back.";

export function DeviceBackupSection(): ReactElement {
  const { deviceBackup } = useServices();
  const isIncluded = useSetting('deviceBackupChoice') === 'included';
  const isOutOfSync = useStore(deviceBackup.store, (state) => state.isOutOfSync);

  if (isOutOfSync) {
    return (
      <Section title={TITLE}>
        <Notice
          tone="error"
          message={
            isIncluded
              ? "Couldn't include your log in this iPhone's backups."
              : "Couldn't keep your log out of this iPhone's backups."
          }
        >
          <Chip
            role="button"
            label="Try again"
            onPress={() => void deviceBackup.applyStoredChoice()}
          />
        </Notice>
      </Section>
    );
  }
  return (
    <SettingsSection title={TITLE} footnote={isIncluded ? INCLUDED_FOOTNOTE : EXCLUDED_FOOTNOTE}>
      <SwitchRow
        icon="cloud-outline"
        label="Include in iPhone backups"
        isOn={isIncluded}
        onChange={(isOn) => deviceBackup.changeChoice(isOn ? 'included' : 'excluded')}
      />
    </SettingsSection>
  );
}
