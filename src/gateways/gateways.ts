import type { ComponentType, ReactNode } from 'react';

import type { AccessibilityGateway } from './accessibility';
import type { AlertGateway } from './alerts';
import type { AppearanceGateway } from './appearance';
import type { AuthenticationGateway } from './authentication';
import type { DatabaseGateway } from './database';
import type { NativeDatePickerProps } from './datePicker';
import type { DeviceBackupGateway } from './deviceBackup';
import type { FileGateway } from './files';
import type { HapticsGateway } from './haptics';
import type { HealthGateway } from './health';
import type { LifecycleGateway } from './lifecycle';
import type { LinkGateway } from './links';
import type { LocaleGateway } from './locale';
import type { MailGateway } from './mail';
import type { NotificationGateway } from './notifications';
import type { PressureSource } from './pressureSource';
import type { PrintGateway } from './print';
import type { WidgetBridge } from './widget';

/** Values from the app config. */
export interface AppInfo {
  version: string;
  feedbackAddress: string;
}

/** Every device capability that the app uses. */
export interface Gateways {
  accessibility: AccessibilityGateway;
  alerts: AlertGateway;
  appearance: AppearanceGateway;
  appInfo: AppInfo;
  authentication: AuthenticationGateway;
  database: DatabaseGateway;
  deviceBackup: DeviceBackupGateway;
  files: FileGateway;
  haptics: HapticsGateway;
  health: HealthGateway;
  lifecycle: LifecycleGateway;
  links: LinkGateway;
  locale: LocaleGateway;
  mail: MailGateway;
  notifications: NotificationGateway;
  pressureSource: PressureSource;
  print: PrintGateway;
  widget: WidgetBridge;
  createUuid: () => string;
  NativeDatePicker: ComponentType<NativeDatePickerProps>;
  /** Renders its children above everything in the window, including native sheets. */
  WindowOverlay: ComponentType<{ children: ReactNode }>;
}
