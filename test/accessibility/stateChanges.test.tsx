import { findControl } from './nativeControls';
import { LOG, renderSettings } from './screenStates';
import { pressButton, pressControl, selectMood, setSwitch } from '../actions';
import { renderCalendar, renderHistory } from '../history/historyActions';
import { renderApp } from '../renderApp';

test.each([
  ['radio', 'Mood 4, Good', () => renderApp()],
  ['radio', 'Condition 2', () => renderApp()],
  ['checkbox', 'Headache', () => renderApp()],
  ['radio', 'Calendar', () => renderHistory(LOG)],
  ['radio', 'Light', () => renderSettings([/^Appearance/])],
  ['radio', '6 months', () => renderSettings(['PDF report'])],
])('the %s "%s" becomes checked when pressed', async (role, label, renderScreen) => {
  await renderScreen();
  expect(findControl(label).isChecked).toBe(false);

  await pressControl(role, label);

  expect(findControl(label).isChecked).toBe(true);
});

test.each([
  ['tab', /^Settings, tab/],
  ['calendar day', /January 5/],
])('a %s becomes selected when pressed', async (_kind, label) => {
  await renderCalendar(LOG);
  expect(findControl(label).isSelected).toBe(false);

  await pressButton(label);

  expect(findControl(label).isSelected).toBe(true);
});

test('a switch exposes its new value', async () => {
  await renderSettings([]);
  expect(findControl('Health link').value).toBe(false);

  await setSwitch('Health link', true);

  expect(findControl('Health link').value).toBe(true);
});

test('Save is disabled until a mood is selected', async () => {
  await renderApp();
  expect(findControl('Save').isDisabled).toBe(true);

  await selectMood(3);

  expect(findControl('Save').isDisabled).toBe(false);
});
