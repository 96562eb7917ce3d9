import { calculateMedianHPa, isPressureInRange, SAMPLES_PER_READING } from '../../domain/reading';
import type { PressureSource } from '../../gateways/pressureSource';

const MEASUREMENT_TIMEOUT_MS = 15_000;

type MeasurementResult =
  | { outcome: 'measured'; hPa: number }
  | { outcome: 'noResponse' | 'outOfRange' }
  | { outcome: 'aborted' };

/** Collects valid samples until there are enough for a median, the timeout passes or `signal` aborts. */
export function measurePressure(
  source: PressureSource,
  signal: AbortSignal,
): Promise<MeasurementResult> {
  return new Promise((resolve) => {
    const validSamplesHPa: number[] = [];
    let discardedSampleCount = 0;

    const unsubscribe = source.subscribe(handleSample);
    const timer = setTimeout(handleTimeout, MEASUREMENT_TIMEOUT_MS);
    signal.addEventListener('abort', handleAbort);

    function handleSample(sampleHPa: number): void {
      if (!isPressureInRange(sampleHPa)) {
        discardedSampleCount += 1;
        return;
      }
      validSamplesHPa.push(sampleHPa);
      if (validSamplesHPa.length === SAMPLES_PER_READING) {
        finishMeasurement({ outcome: 'measured', hPa: calculateMedianHPa(validSamplesHPa) });
      }
    }

    function handleTimeout(): void {
      const isOutOfRange = discardedSampleCount > validSamplesHPa.length;
      finishMeasurement({ outcome: isOutOfRange ? 'outOfRange' : 'noResponse' });
    }

    function handleAbort(): void {
      finishMeasurement({ outcome: 'aborted' });
    }

    function finishMeasurement(result: MeasurementResult): void {
      unsubscribe();
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      resolve(result);
    }
  });
}
