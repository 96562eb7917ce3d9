import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { EntryForm } from './EntryForm';
import { useServices } from '../../contexts/ServicesContext';
import { useTimeContext } from '../../hooks/useTimeContext';

interface NewEntryFormProps {
  /** The caller creates this element, so a change to the form does not render it again. */
  header: ReactNode;
}

export function NewEntryForm({ header }: NewEntryFormProps): ReactElement {
  const { entryForm, stores } = useServices();
  const { values, quietLine, errorCode } = useStore(stores.entryForm);
  const timeContext = useTimeContext();
  return (
    <EntryForm
      header={header}
      shouldFillScreen
      values={values}
      errorCode={errorCode}
      quietLine={quietLine}
      timeContext={timeContext}
      onAction={entryForm.dispatchAction}
      onSubmit={entryForm.submitForm}
    />
  );
}
