import type { ReactElement } from 'react';

import { ErrorState } from '../components/common/ErrorState';
import { NewerSchemaError } from '../data/openDatabase';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactElement {
  const nextStep =
    error instanceof NewerSchemaError
      ? 'It was last used with a newer version of Stillair. Update the app to open it.'
      : 'Check that your iPhone has free storage, then try again.';
  return (
    <ErrorState
      title="Couldn't open your log"
      description={`${nextStep} Nothing was changed or deleted.`}
      onRetry={onRetry}
    />
  );
}
