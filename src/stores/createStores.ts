import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntryFormValues } from '../domain/entryForm';
import type { SaveErrorCode } from '../domain/entryValidation';
import type { PressurePoint } from '../domain/reading';
import type { Settings } from '../domain/settings';
import type { TimeWindow } from '../domain/time';
import type { TimeContext } from '../domain/timeContext';
import type { ComparedReading } from '../domain/trend';

export type SensorFault = 'unavailable' | 'denied' | 'noResponse' | 'outOfRange' | 'storageFailed';
export type SensorStatus = 'idle' | 'measuring' | SensorFault;

export interface PressureOverview {
  /** The latest stored reading at or before the end of `window`. */
  latest: ComparedReading | null;
  window: TimeWindow;
  /** The readings of `window`, oldest first. */
  readings: PressurePoint[];
}

interface PressureState {
  sensorStatus: SensorStatus;
  overview: PressureOverview;
}

interface EntryFormState {
  values: EntryFormValues;
  /** Set while `values` show an entry that was just saved. */
  quietLine: string | null;
  errorCode: SaveErrorCode | null;
}

export interface Stores {
  settings: StoreApi<Settings>;
  time: StoreApi<TimeContext>;
  pressure: StoreApi<PressureState>;
  entryForm: StoreApi<EntryFormState>;
  /** `entriesRevision` increases after each commit that changes entries. */
  log: StoreApi<{ entriesRevision: number }>;
  /** A short error shown above every tab. */
  banner: StoreApi<{ message: string | null }>;
}

interface InitialState {
  settings: Settings;
  timeContext: TimeContext;
  overview: PressureOverview;
  formValues: EntryFormValues;
}

export function createStores({
  settings,
  timeContext,
  overview,
  formValues,
}: InitialState): Stores {
  return {
    settings: createStore(() => settings),
    time: createStore(() => timeContext),
    pressure: createStore<PressureState>(() => ({ sensorStatus: 'measuring', overview })),
    entryForm: createStore<EntryFormState>(() => ({
      values: formValues,
      quietLine: null,
      errorCode: null,
    })),
    log: createStore(() => ({ entriesRevision: 0 })),
    banner: createStore<{ message: string | null }>(() => ({ message: null })),
  };
}
