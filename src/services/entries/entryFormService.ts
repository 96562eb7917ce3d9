import { deleteDraft, replaceDraft } from '../../data/draftRepository';
import {
  EMPTY_FORM_VALUES,
  type EntryFormAction,
  type EntryFormValues,
  hasFormContent,
  reduceEntryForm,
} from '../../domain/entryForm';
import { getSaveErrorCode } from '../../domain/entryValidation';
import { showBanner } from '../../stores/storeActions';
import type { ServiceContext, Startable } from '../serviceContext';
import type { EntryService } from './entryService';
import { MS_PER_MINUTE } from '../../domain/time';
import { runWhileInForeground } from '../foreground';

export const QUIET_LINE_DURATION_MS = 4000;
const PICKED_TIME_EXPIRY_MS = 15 * MS_PER_MINUTE;

/**
 * Drives the form on Now: its draft, saving and the quiet line. A time picked on an otherwise empty
 * form is not stored and expires in the background, so that it cannot backdate an unrelated entry.
 */
export interface EntryFormService extends Startable {
  /** During the quiet line, `action` ends the line and applies to an empty form. */
  dispatchAction: (action: EntryFormAction) => void;
  /** Does nothing during a save or the quiet line. A failure sets `errorCode` and keeps the values. */
  submitForm: () => void;
  /** Empties the form in memory. It does not delete the stored draft. */
  resetForm: () => void;
}

export function createEntryFormService(
  { database, gateways, stores }: ServiceContext,
  entries: EntryService,
): EntryFormService {
  let pendingSave: Promise<void> | null = null;
  let quietLineTimer: ReturnType<typeof setTimeout> | undefined;
  let hasReportedDraftFailure = false;

  function resetForm(): void {
    clearTimeout(quietLineTimer);
    stores.entryForm.setState({ values: EMPTY_FORM_VALUES, quietLine: null, errorCode: null });
  }

  async function persistDraft(values: EntryFormValues): Promise<void> {
    try {
      await (hasFormContent(values) ? replaceDraft(database, values) : deleteDraft(database));
      hasReportedDraftFailure = false;
    } catch {
      // Every keystroke writes the draft, so consecutive failures are reported once.
      if (!hasReportedDraftFailure) {
        showBanner(stores, "Couldn't keep a draft. Your iPhone may be out of storage.");
      }
      hasReportedDraftFailure = true;
    }
  }

  function dispatchAction(action: EntryFormAction): void {
    if (pendingSave !== null) {
      // The outcome of the save decides whether `action` belongs to this entry or the next.
      void pendingSave.then(() => dispatchAction(action));
      return;
    }
    if (stores.entryForm.getState().quietLine !== null) {
      // Typing starts with focusNote. A setNote without it is the closing keyboard committing an
      // autocorrection to the note that was just saved.
      if (action.type === 'setNote') {
        return;
      }
      resetForm();
    }
    const previousValues = stores.entryForm.getState().values;
    const values = reduceEntryForm(previousValues, action);
    if (values !== previousValues) {
      stores.entryForm.setState({ values, errorCode: null });
      void persistDraft(values);
    }
  }

  async function saveEntry(): Promise<void> {
    try {
      const quietLine = await entries.createEntry(stores.entryForm.getState().values);
      stores.entryForm.setState({ quietLine: quietLine.text });
    } catch (error) {
      stores.entryForm.setState({ errorCode: getSaveErrorCode(error) });
      return;
    }
    quietLineTimer = setTimeout(resetForm, QUIET_LINE_DURATION_MS);
    gateways.haptics.playEffect('success');
  }

  function submitForm(): void {
    if (pendingSave === null && stores.entryForm.getState().quietLine === null) {
      stores.entryForm.setState({ errorCode: null });
      pendingSave = saveEntry().finally(() => {
        pendingSave = null;
      });
    }
  }

  return {
    dispatchAction,
    submitForm,
    resetForm,

    start() {
      let expiryTimeMs = Infinity;
      return runWhileInForeground(gateways.lifecycle, () => {
        if (Date.now() >= expiryTimeMs && !hasFormContent(stores.entryForm.getState().values)) {
          resetForm();
        }
        return () => {
          expiryTimeMs = Date.now() + PICKED_TIME_EXPIRY_MS;
        };
      });
    },
  };
}
