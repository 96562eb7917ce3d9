import type { ReactElement } from 'react';

import { PanelCheckbox, type PanelProps, PanelSection, PanelSelect } from './PanelControls';

const SENSOR_OPTIONS = {
  '1013.2 hPa': [1013.2],
  '998.4 hPa': [998.4],
  'Out of range': [773.5],
  'No events': [],
  'No sensor': null,
};
const LIFECYCLE_STATES = ['active', 'inactive', 'background'] as const;

export function DevicePanel({
  fakes: { database, lifecycle, pressureSource },
}: PanelProps): ReactElement {
  return (
    <PanelSection title="Device">
      <PanelSelect
        label="Barometer"
        fake={pressureSource}
        property="samplesHPa"
        options={SENSOR_OPTIONS}
      />
      <PanelCheckbox
        label="Motion & Fitness allowed"
        fake={pressureSource}
        property="isPermissionGranted"
      />
      <PanelCheckbox label="Database writes fail" fake={database} property="shouldFailWrites" />
      <PanelCheckbox label="Database fails to open" fake={database} property="shouldFailOpen" />
      <div>
        App state:{' '}
        {LIFECYCLE_STATES.map((state) => (
          <button
            key={state}
            disabled={state === lifecycle.getState()}
            onClick={() => lifecycle.setState(state)}
          >
            {state}
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
