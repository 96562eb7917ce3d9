import type { ReactElement } from 'react';

import { PanelCheckbox, PanelJson, type PanelProps, PanelSection } from './PanelControls';

export function FilePanel({ fakes: { deviceBackup, files } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Files and backups">
      <PanelCheckbox label="Disk is full" fake={files} property="isDiskFull" />
      <PanelCheckbox label="Backup exclusion fails" fake={deviceBackup} property="shouldFail" />
      <PanelJson
        value={{
          isDatabaseExcluded: deviceBackup.isDatabaseExcluded,
          cachedFiles: [...files.cachedFiles.values()].map((file) => file.name),
        }}
      />
    </PanelSection>
  );
}
