import { useState } from 'react';

/**
 * Returns the requested value until `changeValue` settles, and `storedValue` otherwise. A native
 * switch or wheel moves back at once if its value does not follow the user's gesture.
 */
export function useOptimisticValue<Value>(
  storedValue: Value,
  changeValue: (value: Value) => unknown,
): [Value, (value: Value) => void] {
  const [requestedValue, setRequestedValue] = useState<Value | null>(null);

  function requestValue(value: Value): void {
    setRequestedValue(value);
    void Promise.resolve(changeValue(value)).finally(() => setRequestedValue(null));
  }

  return [requestedValue ?? storedValue, requestValue];
}
