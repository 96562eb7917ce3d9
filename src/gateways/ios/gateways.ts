import { randomUUID } from 'expo-crypto';

import type { Gateways } from '../gateways';
import { IosDatePicker } from './IosDatePicker';
import { IosWindowOverlay } from './IosWindowOverlay';
import { iosAccessibilityGateway } from './accessibility';
import { iosAlertGateway } from './alerts';
import { readAppInfo } from './appInfo';
import { iosAppearanceGateway } from './appearance';
import { iosAuthenticationGateway } from './authentication';
import { createSqliteGateway } from './database';
import { iosDeviceBackupGateway } from './deviceBackup';
import { iosFileGateway } from './files';
import { iosHapticsGateway } from './haptics';
import { iosHealthGateway } from './health';
import { iosLifecycleGateway } from './lifecycle';
import { iosLinkGateway } from './links';
import { createLocaleGateway } from './locale';
import { iosMailGateway } from './mail';
import { iosNotificationGateway } from './notifications';
import { iosPressureSource } from './pressureSource';
import { iosPrintGateway } from './print';
import { getSystemUtcOffsetMinutes } from './timeZone';
import { iosWidgetBridge } from './widget';

export const iosGateways: Gateways = {
  accessibility: iosAccessibilityGateway,
  alerts: iosAlertGateway,
  appearance: iosAppearanceGateway,
  appInfo: readAppInfo(),
  authentication: iosAuthenticationGateway,
  database: createSqliteGateway('stillair.db'),
  deviceBackup: iosDeviceBackupGateway,
  files: iosFileGateway,
  haptics: iosHapticsGateway,
  health: iosHealthGateway,
  lifecycle: iosLifecycleGateway,
  links: iosLinkGateway,
  locale: createLocaleGateway(getSystemUtcOffsetMinutes),
  mail: iosMailGateway,
  notifications: iosNotificationGateway,
  pressureSource: iosPressureSource,
  print: iosPrintGateway,
  widget: iosWidgetBridge,
  createUuid: randomUUID,
  NativeDatePicker: IosDatePicker,
  WindowOverlay: IosWindowOverlay,
};
