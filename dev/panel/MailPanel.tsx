import type { ReactElement } from 'react';

import { PanelCheckbox, PanelJson, type PanelProps, PanelSection } from './PanelControls';

export function MailPanel({ fakes: { mail } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Mail">
      <PanelCheckbox label="Account is set up" fake={mail} property="hasAccount" />
      <PanelCheckbox label="Sending fails" fake={mail} property="shouldFail" />
      <PanelJson value={mail.drafts} />
    </PanelSection>
  );
}
