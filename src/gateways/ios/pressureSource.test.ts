import { Barometer, Pedometer } from 'expo-sensors';

import { iosPressureSource } from './pressureSource';

jest.mock('expo-sensors', () => ({
  Barometer: { isAvailableAsync: jest.fn(), addListener: jest.fn() },
  Pedometer: { requestPermissionsAsync: jest.fn() },
}));

test.each([true, false])('reports a barometer availability of %s', async (isAvailable) => {
  Barometer.isAvailableAsync.mockResolvedValue(isAvailable);

  expect(await iosPressureSource.isAvailable()).toBe(isAvailable);
});

test.each([true, false])(
  'reports a Motion & Fitness grant of %s from Pedometer',
  async (granted) => {
    Pedometer.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await iosPressureSource.requestPermission()).toBe(granted);
  },
);

test('emits the pressure of each barometer event', () => {
  const listener = jest.fn();
  iosPressureSource.subscribe(listener);

  Barometer.addListener.mock.lastCall[0]({ pressure: 1008.67, relativeAltitude: 2, timestamp: 5 });

  expect(listener).toHaveBeenCalledWith(1008.67);
});

test('removes the barometer subscription on unsubscribe', () => {
  const remove = jest.fn();
  Barometer.addListener.mockReturnValue({ remove });
  const unsubscribe = iosPressureSource.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
