import { screen } from '@testing-library/react-native';

import type { FaultInjector } from './FaultInjector';
import { enterText, fillForm, openEntryDetail, pressAlertButton, pressButton } from '../actions';
import { openBackupScreen, pickFile } from '../backup/backupActions';
import { createBackupText, createPickedFile, ENTRY } from '../backup/backupFiles';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { CONFIRMATION_LABEL, openDeleteAll } from '../deleteAll/deleteAllActions';
import type { Fakes } from '../fakes/createFakes';
import { createEntry, createReading } from '../fakes/records';

export interface Operation {
  name: string;
  /** Goes from launch to the last step before the operation. No call fails here. */
  prepareScreen: () => Promise<void>;
  runOperation: (fakes: Fakes, injector: FaultInjector) => Promise<void>;
  isConfirmationShown: () => boolean;
  /** The state after a run without a fault. */
  expectedResult: { notes: string[]; sampleKinds: string[]; reminders: string[] };
}

const STORED_ENTRY = createEntry(getTimeBeforeNow({ hours: 1 }), {
  tags: ['headache'],
  note: 'stored',
});

export const INITIAL_DATA = {
  readings: [createReading(NOW, 998.4)],
  entries: [STORED_ENTRY],
  settings: { followUpEnabled: true, lastEntrySavedAt: STORED_ENTRY.createdAt },
};

/** Adds one entry, overwrites `STORED_ENTRY` and changes both display settings. */
const BACKUP_TEXT = createBackupText({
  settings: { unit: 'inHg', appearance: 'dark' },
  entries: [ENTRY, { ...STORED_ENTRY, updatedAt: NOW, tags: [], note: 'overwritten' }],
});

export const OPERATIONS: Operation[] = [
  {
    name: 'save',
    prepareScreen: () => fillForm({ mood: 2, note: 'new' }),
    runOperation: () => pressButton('Save'),
    isConfirmationShown: () => screen.queryByRole('status') !== null,
    expectedResult: {
      notes: ['stored', 'new'],
      sampleKinds: ['headache', 'mood', 'mood'],
      reminders: ['once 12:41'],
    },
  },
  {
    name: 'edit',
    async prepareScreen() {
      await openEntryDetail();
      await pressButton('Edit');
      await fillForm({ tags: ['Headache'] });
    },
    runOperation: () => pressButton('Save'),
    isConfirmationShown: () => screen.queryByLabelText('Note') === null,
    expectedResult: { notes: ['stored'], sampleKinds: ['mood'], reminders: ['once 11:41'] },
  },
  {
    name: 'delete',
    prepareScreen: () => openEntryDetail(),
    async runOperation(fakes) {
      await pressButton('Delete entry');
      if (fakes.alerts.visibleAlert) {
        await pressAlertButton(fakes, 'Delete');
      }
    },
    isConfirmationShown: () => screen.queryByText(/^No entries yet/) !== null,
    expectedResult: { notes: [], sampleKinds: [], reminders: ['once 11:41'] },
  },
  {
    name: 'restore',
    prepareScreen: openBackupScreen,
    async runOperation(fakes, injector) {
      const fileMethods = injector.interceptMethods('pickedFile', createPickedFile(BACKUP_TEXT));
      await pickFile(fakes, BACKUP_TEXT, { readText: fileMethods.readText });
      if (screen.queryByText('Restore this backup?')) {
        await pressButton('Restore');
      }
    },
    isConfirmationShown: () => screen.queryByText('Restore complete') !== null,
    expectedResult: {
      notes: ['from the backup', 'overwritten'],
      sampleKinds: ['mood'],
      reminders: ['once 11:41'],
    },
  },
  {
    name: 'Delete all',
    async prepareScreen() {
      await openDeleteAll();
      await enterText(CONFIRMATION_LABEL, 'DELETE');
    },
    runOperation: () => pressButton('Delete all data'),
    isConfirmationShown: () => screen.queryByText('Your log was deleted') !== null,
    expectedResult: { notes: [], sampleKinds: [], reminders: [] },
  },
];
