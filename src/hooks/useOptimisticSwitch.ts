import { useState } from 'react';

interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/**
 * Shows the requested value until `changeValue` settles, and `storedValue` otherwise. A native
 * switch moves back at once if its `value` does not follow the user's tap.
 */
export function useOptimisticSwitch(
  storedValue: boolean,
  changeValue: (isOn: boolean) => Promise<void>,
): SwitchProps {
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  return {
    isOn: requestedValue ?? storedValue,
    onChange(isOn) {
      setRequestedValue(isOn);
      void changeValue(isOn).finally(() => setRequestedValue(null));
    },
  };
}
