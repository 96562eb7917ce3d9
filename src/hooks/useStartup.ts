import { useEffect, useState } from 'react';

import type { Gateways } from '../gateways/gateways';
import { createServices, type Services } from '../services/createServices';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

interface Startup {
  state: StartupState;
  retryStartup: () => void;
}

/** Opens the database and runs the services for as long as the caller is mounted. */
export function useStartup(gateways: Gateways): Startup {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const pendingServices = createServices(gateways).then(
      (services) => {
        setState({ status: 'ready', services });
        return services;
      },
      (error: unknown) => {
        setState({ status: 'failed', error });
        return null;
      },
    );
    return () => void pendingServices.then((services) => services?.dispose());
  }, [attemptCount, gateways]);

  function retryStartup(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retryStartup };
}
