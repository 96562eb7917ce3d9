import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import { iosWidgetBridge } from './widget';
import { createWidgetSnapshot } from '../../domain/widgetSnapshot';

jest.mock('@bacons/apple-targets');
jest.mock('expo-constants', () => ({ expoConfig: {} }));

const SNAPSHOT = createWidgetSnapshot(
  { takenAt: '2027-01-09T09:41:00.000Z', hPa: 1011.5 },
  'falling',
  'hPa',
);
const storage = jest.mocked(ExtensionStorage.prototype);
const storedValues = new Map();

beforeEach(() => {
  jest.clearAllMocks();
  storedValues.clear();
  Constants.expoConfig.extra = { appGroup: 'group.com.example.test' };
  storage.set.mockImplementation((key, value) => storedValues.set(key, value));
  storage.remove.mockImplementation((key) => storedValues.delete(key));
  storage.get.mockImplementation((key) => storedValues.get(key) ?? null);
});

test('opens the app group of the app config', () => {
  iosWidgetBridge.write(SNAPSHOT);

  expect(ExtensionStorage).toHaveBeenCalledWith('group.com.example.test');
});

test('stores the snapshot as one JSON string', () => {
  iosWidgetBridge.write(SNAPSHOT);

  expect(JSON.parse(storedValues.get('widgetSnapshot'))).toEqual(SNAPSHOT);
});

test('removes the stored value for a null snapshot', () => {
  iosWidgetBridge.write(SNAPSHOT);

  iosWidgetBridge.write(null);

  expect(storedValues.size).toBe(0);
});

test.each([
  ['storing', SNAPSHOT],
  ['clearing', null],
])('reloads the widgets after %s the snapshot', (_action, snapshot) => {
  iosWidgetBridge.write(snapshot);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test('throws if the value does not read back', () => {
  storage.set.mockImplementation(() => undefined);

  expect(() => iosWidgetBridge.write(SNAPSHOT)).toThrow('did not store');
});

test('throws if the app config has no app group', () => {
  Constants.expoConfig.extra = {};

  expect(() => iosWidgetBridge.write(SNAPSHOT)).toThrow('extra.appGroup');
});
