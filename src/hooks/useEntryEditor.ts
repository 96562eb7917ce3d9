import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

import { useTask } from './useTask';
import { useGateways } from '../contexts/GatewaysContext';
import { useServices } from '../contexts/ServicesContext';
import type { LogEntry } from '../domain/entry';
import {
  areFormValuesEqual,
  type EntryFormAction,
  type EntryFormValues,
  reduceEntryForm,
  toFormValues,
} from '../domain/entryForm';
import { getSaveErrorCode, type SaveErrorCode } from '../domain/entryValidation';

interface EntryEditor {
  values: EntryFormValues;
  errorCode: SaveErrorCode | null;
  dispatchAction: (action: EntryFormAction) => void;
  submitForm: () => void;
}

/** Holds the edits to `entry`. It closes the screen after a save, and asks before discarding edits. */
export function useEntryEditor(entry: LogEntry): EntryEditor {
  const navigation = useNavigation();
  const { alerts, haptics } = useGateways();
  const { entries } = useServices();
  const [values, dispatchAction] = useReducer(reduceEntryForm, entry, toFormValues);
  const [submittedValues, setSubmittedValues] = useState<EntryFormValues>();
  const { state: save, runTask } = useTask();
  const isSaved = save.status === 'succeeded';
  const hasEdits = !areFormValuesEqual(values, toFormValues(entry));

  usePreventRemove(hasEdits && !isSaved, ({ data }) => {
    // Edits that are being saved can no longer be discarded.
    if (save.status === 'running') {
      return;
    }
    void alerts
      .requestConfirmation({
        title: 'Discard your changes?',
        message: 'The entry will stay as it was.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      })
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  // Closing waits for the render in which usePreventRemove stops blocking it.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveEdits(): Promise<void> {
    setSubmittedValues(values);
    if (hasEdits) {
      await entries.updateEntry(entry.id, values);
    }
    haptics.playEffect('success');
  }

  return {
    values,
    errorCode:
      save.status === 'failed' && values === submittedValues ? getSaveErrorCode(save.error) : null,
    dispatchAction,
    submitForm: () => runTask(saveEdits),
  };
}
