import { act, fireEvent, screen } from '@testing-library/react-native';
import { sort } from 'd3-array';
import { StyleSheet } from 'react-native';

import type { Fakes } from './fakes/createFakes';
import { MOOD_NAMES, type Rating } from '../src/domain/entry';
import { MS_PER_MINUTE } from '../src/domain/time';

// Each action resolves once the database work and the renders that it caused have finished.

/** Runs `action`, such as an event from a fake, inside React's `act`. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
  });
  await advanceTime(0);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets the fake sensor emit the five samples of one reading. */
export function finishMeasurement() {
  return advanceTime(5000);
}

export function pressControl(role: 'button' | 'checkbox' | 'radio', name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** The second press arrives before the work of the first has finished. */
export function doubleTapButton(name: string) {
  const button = screen.getByRole('button', { name });
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function setSwitch(name: string | RegExp, isOn: boolean) {
  const control = screen.getByRole('switch', { name });
  return runAction(() => fireEvent(control, 'valueChange', isOn));
}

/** Replaces the text of a field. A date picker takes an ISO time. */
export async function enterText(label: string | RegExp, text: string) {
  await runAction(() => fireEvent(screen.getByLabelText(label), 'focus'));
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressAlertButton(fakes: Fakes, label: string) {
  return runAction(() => fakes.alerts.pressButton(label));
}

export async function moveToBackground(fakes: Fakes) {
  await runAction(() => fakes.lifecycle.setState('inactive'));
  await runAction(() => fakes.lifecycle.setState('background'));
}

export function moveToForeground(fakes: Fakes) {
  return runAction(() => fakes.lifecycle.setState('active'));
}

/** Leaves the app and returns `suspendedMinutes` later. No timer runs meanwhile, as on a phone. */
export async function reopenApp(fakes: Fakes, suspendedMinutes = 0) {
  await moveToBackground(fakes);
  jest.setSystemTime(Date.now() + suspendedMinutes * MS_PER_MINUTE);
  await moveToForeground(fakes);
}

export function openTab(name: 'Now' | 'History' | 'Settings') {
  return pressButton(new RegExp(`^${name}, tab`));
}

export function selectMood(mood: Rating) {
  return pressControl('radio', `Mood ${mood}, ${MOOD_NAMES[mood]}`);
}

interface FormInput {
  mood?: Rating;
  condition?: Rating;
  /** The labels of the chips. */
  tags?: string[];
  note?: string;
}

export async function fillForm({ mood, condition, tags = [], note }: FormInput) {
  if (mood) {
    await selectMood(mood);
  }
  if (condition) {
    await pressControl('radio', `Condition ${condition}`);
  }
  for (const tag of tags) {
    await pressControl('checkbox', tag);
  }
  if (note !== undefined) {
    await enterText('Note', note);
  }
}

export async function saveEntry(input: FormInput) {
  await fillForm(input);
  await pressButton('Save');
}

export async function pickEntryTime(time: string) {
  await pressButton(/^Time:/);
  await enterText('Date and time', time);
  await pressButton('Done');
}

/** FlashList recycles its cells, so only their offsets give the order on the screen. */
function getCellOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent);
}

export function getHistoryRows() {
  return sort(screen.queryAllByRole('button', { name: /^Entry of/ }), getCellOffset);
}

/** Opens History and then the detail of the row at `rowIndex`. */
export async function openEntryDetail(rowIndex = 0) {
  await openTab('History');
  const row = getHistoryRows()[rowIndex];
  await runAction(() => fireEvent.press(row));
}

export async function selectUnit(unit: string) {
  await openTab('Settings');
  await pressButton(/^Pressure unit/);
  await runAction(() => fireEvent(screen.getByLabelText('Pressure unit'), 'valueChange', unit));
}
