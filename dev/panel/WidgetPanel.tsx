import type { ReactElement } from 'react';

import { PanelCheckbox, PanelJson, type PanelProps, PanelSection } from './PanelControls';

export function WidgetPanel({ fakes: { links, widget } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Widget">
      <PanelCheckbox label="Widget writes fail" fake={widget} property="shouldFailWrites" />
      <button onClick={() => links.openUrl('stillair://now')}>Tap the widget</button>
      <PanelJson value={widget.snapshot} />
    </PanelSection>
  );
}
