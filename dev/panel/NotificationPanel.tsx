import type { ReactElement } from 'react';

import {
  PanelCheckbox,
  PanelJson,
  type PanelProps,
  PanelSection,
  PanelSelect,
} from './PanelControls';

const PERMISSION_OPTIONS = {
  'Not requested': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
} as const;

export function NotificationPanel({ fakes: { notifications } }: PanelProps): ReactElement {
  return (
    <PanelSection title="Notifications">
      <PanelSelect
        label="Permission"
        fake={notifications}
        property="permission"
        options={PERMISSION_OPTIONS}
      />
      <PanelCheckbox
        label="Grant when requested"
        fake={notifications}
        property="shouldGrantPermission"
      />
      <PanelCheckbox label="Notification calls fail" fake={notifications} property="shouldFail" />
      <button onClick={() => notifications.tapNotification()}>Tap a notification</button>
      <PanelJson value={[...notifications.pendingNotifications.values()]} />
    </PanelSection>
  );
}
