import { screen } from '@testing-library/react-native';

import {
  enterText,
  openEntryDetail,
  openTab,
  pressAlertButton,
  pressButton,
  runAction,
} from '../actions';
import { NOW } from '../createDevice';
import { createEntry } from '../fakes/records';
import { renderApp } from '../renderApp';

function renderAppWithEntry() {
  return renderApp({ entries: [createEntry(NOW)] });
}

function tapWidget(fakes) {
  return runAction(() => fakes.links.openUrl('stillair://now'));
}

async function openEditor() {
  await openEntryDetail();
  await pressButton('Edit');
}

async function openSettingsPage(name) {
  await openTab('Settings');
  await pressButton(name);
}

test.each([
  ['History', () => openTab('History')],
  ['Entry detail', () => openEntryDetail()],
  ['Edit', openEditor],
  ['a Settings page', () => openSettingsPage('Widgets')],
  ['Delete all data', () => openSettingsPage('Delete all data')],
])('opens Now from %s', async (_screenName, openScreen) => {
  const { fakes } = await renderAppWithEntry();
  await openScreen();
  expect(screen.queryByRole('heading', { name: 'Now' })).not.toBeOnTheScreen();

  await tapWidget(fakes);

  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});

test.each([
  ['Now', () => openTab('Now'), 'About these readings'],
  ['History', () => openTab('History'), 'Filters'],
  ['Edit', openEditor, /^Time:/],
])('closes a sheet over %s', async (_screenName, openScreen, sheetButtonName) => {
  const { fakes } = await renderAppWithEntry();
  await openScreen();
  await pressButton(sheetButtonName);

  await tapWidget(fakes);

  expect(screen.queryByRole('button', { name: 'Done' })).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
});

test('keeps the draft on Now', async () => {
  const { fakes } = await renderApp();
  await enterText('Note', 'aura');
  await openTab('History');

  await tapWidget(fakes);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('aura');
});

describe('with unsaved edits', () => {
  async function tapWidgetWhileEditing() {
    const { fakes } = await renderAppWithEntry();
    await openEditor();
    await enterText('Note', 'unsaved');
    await tapWidget(fakes);
    return fakes;
  }

  test('opens Now after Discard', async () => {
    const fakes = await tapWidgetWhileEditing();

    await pressAlertButton(fakes, 'Discard');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });

  test('keeps the edits after Keep editing', async () => {
    const fakes = await tapWidgetWhileEditing();

    await pressAlertButton(fakes, 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('unsaved');
  });
});
