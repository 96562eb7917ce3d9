import { isReadingDue } from '../../domain/reading';
import { MS_PER_MINUTE } from '../../domain/time';
import type { SensorStatus } from '../../stores/createStores';
import { getCurrentTimestamp } from '../clock';
import { runWhileInForeground } from '../foreground';
import type { ServiceContext, Startable } from '../serviceContext';
import { measurePressure } from './measurePressure';
import { loadPressureOverview } from './pressureQueries';
import { storeReading } from './storeReading';

const SAMPLING_INTERVAL_MS = 10 * MS_PER_MINUTE;

export interface SamplingService extends Startable {
  /** Takes a reading if one is due, replacing any measurement in progress. Never rejects. */
  samplePressure(): Promise<void>;
  /** Reloads the pressure store from the database. */
  refreshOverview(): Promise<void>;
}

export function createSamplingService(context: ServiceContext): SamplingService {
  const { database, gateways, stores } = context;
  let abortController: AbortController | null = null;

  async function refreshOverview(): Promise<void> {
    const overview = await database.runTransaction((connection) =>
      loadPressureOverview(connection, getCurrentTimestamp()),
    );
    stores.pressure.setState({ overview });
  }

  async function findAccessFault(): Promise<SensorStatus | null> {
    try {
      if (!(await gateways.pressureSource.isAvailable())) {
        return 'unavailable';
      }
      return (await gateways.pressureSource.requestPermission()) ? null : 'denied';
    } catch {
      return 'noResponse';
    }
  }

  /** Resolves to the final sensor status. Rejects if the database fails. */
  async function takeReadingIfDue(signal: AbortSignal): Promise<SensorStatus> {
    await refreshOverview();
    const accessFault = await findAccessFault();
    if (accessFault !== null) {
      return accessFault;
    }
    const takenAt = getCurrentTimestamp();
    const { latest } = stores.pressure.getState().overview;
    if (signal.aborted || !isReadingDue(latest?.reading ?? null, takenAt)) {
      return 'idle';
    }
    stores.pressure.setState({ sensorStatus: 'measuring' });
    const result = await measurePressure(gateways.pressureSource, signal);
    if (result.outcome !== 'measured') {
      return result.outcome === 'aborted' ? 'idle' : result.outcome;
    }
    await storeReading(context, { id: gateways.createUuid(), takenAt, hPa: result.hPa });
    await refreshOverview();
    return 'idle';
  }

  async function samplePressure(): Promise<void> {
    abortController?.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const sensorStatus = await takeReadingIfDue(signal).catch((): SensorStatus => 'storageFailed');
    if (!signal.aborted) {
      stores.pressure.setState({ sensorStatus });
    }
  }

  function startSchedule(): () => void {
    void samplePressure();
    const timer = setInterval(() => void samplePressure(), SAMPLING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      abortController?.abort();
    };
  }

  return {
    samplePressure,
    refreshOverview,
    start: () => runWhileInForeground(gateways.lifecycle, startSchedule),
  };
}
