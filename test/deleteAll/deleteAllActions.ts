import { enterText, openTab, pressButton } from '../actions';

export const CONFIRMATION_LABEL = 'Type DELETE to confirm';

export async function openDeleteAll() {
  await openTab('Settings');
  await pressButton('Delete all data');
}

export async function confirmDeleteAll() {
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete all data');
}

export async function deleteAllData() {
  await openDeleteAll();
  await confirmDeleteAll();
}
