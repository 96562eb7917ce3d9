import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';

import { ErrorState } from '../../components/common/ErrorState';
import { TextButton } from '../../components/common/TextButton';
import { DeleteAllForm } from '../../components/deleteAll/DeleteAllForm';
import { DeleteAllProgress } from '../../components/deleteAll/DeleteAllProgress';
import { DeleteAllResult } from '../../components/deleteAll/DeleteAllResult';
import { useGateways } from '../../contexts/GatewaysContext';
import { useServices } from '../../contexts/ServicesContext';
import { useTask } from '../../hooks/useTask';
import type { RootScreenProps } from '../../navigation/routes';
import type { CleanupFailure } from '../../services/deleteAll/deleteAllService';

export function DeleteAllScreen({ navigation }: RootScreenProps<'DeleteAll'>): ReactElement {
  const { haptics } = useGateways();
  const { deleteAll } = useServices();
  const { state, runTask } = useTask<CleanupFailure[]>();
  const canCancel = state.status === 'idle' || state.status === 'failed';

  usePreventRemove(state.status === 'running', () => undefined);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerLeft: () =>
        canCancel && (
          <TextButton label="Cancel" weight="regular" onPress={() => navigation.goBack()} />
        ),
    });
  }, [canCancel, navigation]);

  function startDeletion(): void {
    haptics.playEffect('warning');
    runTask(deleteAll.deleteAllData);
  }

  switch (state.status) {
    case 'idle':
      return <DeleteAllForm onConfirm={startDeletion} />;
    case 'running':
      return <DeleteAllProgress fraction={state.fraction} />;
    case 'failed':
      return (
        <ErrorState
          title="Couldn't delete your data"
          description="Nothing in your log was changed."
          onRetry={startDeletion}
        />
      );
    case 'succeeded':
      return <DeleteAllResult failures={state.result} onDone={() => navigation.goBack()} />;
  }
}
