import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';

export interface LogQuery<Data> {
  /** undefined until the first result. A previous result stays while the next one loads. */
  data: Data | undefined;
  hasFailed: boolean;
  retryQuery: () => void;
}

/** Returns `entriesRevision` as it was when this screen was last focused. */
function useFocusedRevision(): number {
  const revision = useStore(useServices().stores.log, (state) => state.entriesRevision);
  const isFocused = useIsFocused();
  const [focusedRevision, setFocusedRevision] = useState(revision);
  if (isFocused && focusedRevision !== revision) {
    setFocusedRevision(revision);
  }
  return focusedRevision;
}

/**
 * Runs the memoized `loadData`, and again whenever it or the entries change. A hidden screen defers
 * its query until it is focused, so that saving an entry costs the same with any tab mounted.
 */
export function useLogQuery<Data>(loadData: () => Promise<Data>): LogQuery<Data> {
  const revision = useFocusedRevision();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      (data) => isCurrent && setResult({ data, hasFailed: false }),
      () => isCurrent && setResult({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, loadData, revision]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retryQuery: () => setAttemptCount(attemptCount + 1),
  };
}
