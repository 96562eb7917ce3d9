import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

import type { WidgetBridge } from '../widget';

/** targets/widget/WidgetSnapshot.swift reads the same key. */
const STORAGE_KEY = 'widgetSnapshot';

function openAppGroupStorage(): ExtensionStorage {
  const appGroup: unknown = Constants.expoConfig?.extra?.appGroup;
  if (typeof appGroup !== 'string') {
    throw new Error('The app config must define extra.appGroup');
  }
  return new ExtensionStorage(appGroup);
}

export const iosWidgetBridge: WidgetBridge = {
  write(snapshot) {
    const storage = openAppGroupStorage();
    // The snapshot is one JSON string, because ExtensionStorage truncates numbers to integers.
    const json = snapshot && JSON.stringify(snapshot);
    if (json === null) {
      storage.remove(STORAGE_KEY);
    } else {
      storage.set(STORAGE_KEY, json);
    }
    // ExtensionStorage reports no failure, so only reading the value back detects one.
    if (storage.get(STORAGE_KEY) !== json) {
      throw new Error(`The app group did not store the new value of "${STORAGE_KEY}"`);
    }
    ExtensionStorage.reloadWidget();
  },
};
