import type { PressureSource } from '../../src/gateways/pressureSource';
import type { Unsubscribe } from '../../src/gateways/subscription';

const SAMPLE_INTERVAL_MS = 1000;

export class FakePressureSource implements PressureSource {
  /** Emitted once a second and repeated. An empty list emits nothing, and null means no sensor. */
  samplesHPa: number[] | null = [1013.2];
  isPermissionGranted = true;
  activeSubscriptionCount = 0;

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.samplesHPa !== null);
  }

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionGranted);
  }

  subscribe(listener: (sampleHPa: number) => void): Unsubscribe {
    let emittedCount = 0;
    const timer = setInterval(() => {
      const sampleHPa = this.samplesHPa?.[emittedCount % this.samplesHPa.length];
      if (sampleHPa !== undefined) {
        emittedCount += 1;
        listener(sampleHPa);
      }
    }, SAMPLE_INTERVAL_MS);
    this.activeSubscriptionCount += 1;
    return () => {
      clearInterval(timer);
      this.activeSubscriptionCount -= 1;
    };
  }
}
