import { FakeAccessibilityGateway } from './FakeAccessibilityGateway';
import { FakeAlertGateway } from './FakeAlertGateway';
import { FakeAppearanceGateway } from './FakeAppearanceGateway';
import { FakeAuthenticationGateway } from './FakeAuthenticationGateway';
import { FakeDeviceBackupGateway } from './FakeDeviceBackupGateway';
import { FakeFileGateway } from './FakeFileGateway';
import { FakeHapticsGateway } from './FakeHapticsGateway';
import { FakeHealthGateway } from './FakeHealthGateway';
import { FakeLifecycleGateway } from './FakeLifecycleGateway';
import { FakeLinkGateway } from './FakeLinkGateway';
import { FakeLocaleGateway } from './FakeLocaleGateway';
import { FakeMailGateway } from './FakeMailGateway';
import { FakeNotificationGateway } from './FakeNotificationGateway';
import { FakePressureSource } from './FakePressureSource';
import { FakePrintGateway } from './FakePrintGateway';
import { FakeWidgetBridge } from './FakeWidgetBridge';
import { InterceptingDatabaseGateway } from './InterceptingDatabaseGateway';
import { version } from '../../package.json';
import type { DatabaseGateway } from '../../src/gateways/database';
import type { Gateways } from '../../src/gateways/gateways';

/** Every gateway except the React components, so that plain Node can load it too. */
export interface Fakes extends Omit<Gateways, 'NativeDatePicker' | 'WindowOverlay'> {
  accessibility: FakeAccessibilityGateway;
  alerts: FakeAlertGateway;
  appearance: FakeAppearanceGateway;
  authentication: FakeAuthenticationGateway;
  database: InterceptingDatabaseGateway;
  deviceBackup: FakeDeviceBackupGateway;
  files: FakeFileGateway;
  haptics: FakeHapticsGateway;
  health: FakeHealthGateway;
  lifecycle: FakeLifecycleGateway;
  links: FakeLinkGateway;
  locale: FakeLocaleGateway;
  mail: FakeMailGateway;
  notifications: FakeNotificationGateway;
  pressureSource: FakePressureSource;
  print: FakePrintGateway;
  widget: FakeWidgetBridge;
}

export function createFakes(sqliteGateway: DatabaseGateway): Fakes {
  const files = new FakeFileGateway();
  const lifecycle = new FakeLifecycleGateway();
  return {
    accessibility: new FakeAccessibilityGateway(),
    alerts: new FakeAlertGateway(),
    appearance: new FakeAppearanceGateway(),
    authentication: new FakeAuthenticationGateway(lifecycle),
    database: new InterceptingDatabaseGateway(sqliteGateway),
    deviceBackup: new FakeDeviceBackupGateway(),
    files,
    haptics: new FakeHapticsGateway(),
    health: new FakeHealthGateway(),
    lifecycle,
    links: new FakeLinkGateway(),
    locale: new FakeLocaleGateway(),
    mail: new FakeMailGateway(),
    notifications: new FakeNotificationGateway(),
    pressureSource: new FakePressureSource(),
    print: new FakePrintGateway(files),
    widget: new FakeWidgetBridge(),
    appInfo: { version, feedbackAddress: 'feedback@example.com' },
    createUuid: () => crypto.randomUUID(),
  };
}
