import type { Unsubscribe } from './subscription';

export interface PressureSource {
  isAvailable(): Promise<boolean>;
  /** Prompts for Motion & Fitness access if it is undetermined. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Emits unvalidated samples about once a second. */
  subscribe(listener: (sampleHPa: number) => void): Unsubscribe;
}
