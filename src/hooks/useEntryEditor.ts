import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';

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
  const [failure, setFailure] = useState<{ values: EntryFormValues; code: SaveErrorCode }>();
  const [isFinished, setIsFinished] = useState(false);
  const hasEdits = !areFormValuesEqual(values, toFormValues(entry));

  usePreventRemove(hasEdits && !isFinished, ({ data }) => {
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
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function saveEdits(): Promise<void> {
    try {
      if (hasEdits) {
        await entries.updateEntry(entry.id, values);
      }
    } catch (error) {
      setFailure({ values, code: getSaveErrorCode(error) });
      return;
    }
    setIsFinished(true);
    haptics.playEffect('success');
  }

  return {
    values,
    errorCode: failure?.values === values ? failure.code : null,
    dispatchAction,
    submitForm: () => void saveEdits(),
  };
}
