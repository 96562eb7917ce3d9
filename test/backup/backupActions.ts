import { screen, within } from '@testing-library/react-native';

import { createPickedFile } from './backupFiles';
import { openTab, pressButton } from '../actions';
import type { SqlJsGateway } from '../fakes/SqlJsGateway';
import type { Fakes } from '../fakes/createFakes';

export async function openBackupScreen() {
  await openTab('Settings');
  await pressButton('Backup and restore');
}

/** Picks a file from the Backup screen. `overrides` replace members of the picked file. */
export async function pickFile(fakes: Fakes, text: string, overrides = {}) {
  fakes.files.pickFile = () => Promise.resolve(createPickedFile(text, overrides));
  await pressButton('Restore from a file');
}

export async function restoreFile(fakes: Fakes, text: string) {
  await openBackupScreen();
  await pickFile(fakes, text);
  await pressButton('Restore');
}

/** Returns the text beside `label` in its `ValueRow`. */
export function getRowValue(label: string) {
  let row = screen.getByText(label);
  while (row.type !== 'View') {
    row = row.parent;
  }
  return within(row).getAllByText(/./)[1].props.children;
}

export function selectStoredLog(sqlite: SqlJsGateway) {
  return {
    entries: sqlite.selectRows('SELECT * FROM entries ORDER BY id'),
    readings: sqlite.selectRows('SELECT * FROM readings ORDER BY id'),
    settings: sqlite.selectRows('SELECT unit, appearance FROM settings'),
  };
}
