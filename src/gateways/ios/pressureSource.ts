import { Barometer, Pedometer } from 'expo-sensors';

import type { PressureSource } from '../pressureSource';

export const iosPressureSource: PressureSource = {
  isAvailable: () => Barometer.isAvailableAsync(),

  // Barometer's permission methods always report "granted". Pedometer's query the Motion & Fitness
  // authorization, which covers the barometer.
  async requestPermission() {
    const { granted } = await Pedometer.requestPermissionsAsync();
    return granted;
  },

  subscribe(listener) {
    const subscription = Barometer.addListener(({ pressure }) => listener(pressure));
    return () => subscription.remove();
  },
};
