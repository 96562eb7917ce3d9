import { screen, within } from '@testing-library/react-native';

import { finishMeasurement, openTab, pressButton, pressControl } from '../actions';
import { getTimeBeforeNow, NOW } from '../createDevice';
import { createReading } from '../fakes/records';
import { renderApp } from '../renderApp';

const FALLING_READINGS = [
  createReading(getTimeBeforeNow({ hours: 3 }), 1013),
  createReading(NOW, 1011.5),
];

async function openWidgets(options?) {
  await renderApp(options);
  await openTab('Settings');
  await pressButton('Widgets');
}

function getPicture(name: 'Home Screen' | 'Lock Screen') {
  return screen.getByRole('img', { name: new RegExp(`^${name}`) });
}

test.each(['Home Screen', 'Lock Screen'])('draws the latest reading on the %s', async (name) => {
  await openWidgets({ readings: FALLING_READINGS });

  expect(getPicture(name)).toHaveAccessibleName(/: 1011.5 hPa, Falling, 9:41 AM$/);
  expect(within(getPicture(name)).getByText('1011.5')).toBeOnTheScreen();
});

test('uses the chosen unit', async () => {
  await openWidgets({ readings: FALLING_READINGS, settings: { unit: 'inHg' } });

  expect(getPicture('Home Screen')).toHaveAccessibleName(/29.87 inHg/);
});

test('shows a reading from another day as stale, with its date', async () => {
  await openWidgets({ readings: [createReading('2027-01-08T18:20Z', 1011.5)] });

  expect(screen.getByRole('radio', { name: 'Stale' })).toBeChecked();
  expect(within(getPicture('Home Screen')).getByText('Jan 8, 6:20 PM · stale')).toBeOnTheScreen();
});

test('marks all three Lock Screen widgets when Stale is selected', async () => {
  await openWidgets({ readings: FALLING_READINGS });

  await pressControl('radio', 'Stale');

  expect(within(getPicture('Lock Screen')).getAllByText(/stale$/)).toHaveLength(3);
});

describe('without a reading', () => {
  test('shows the empty widget', async () => {
    await openWidgets();

    expect(screen.getByText('Open Stillair to take a reading')).toBeOnTheScreen();
  });

  test('labels the fresh preview as an example', async () => {
    await openWidgets();

    await pressControl('radio', 'Fresh');

    expect(screen.getByRole('heading', { name: 'Home Screen · Example' })).toBeOnTheScreen();
  });

  test('shows the first reading when it arrives', async () => {
    await openWidgets();

    await finishMeasurement();

    expect(getPicture('Home Screen')).toHaveAccessibleName(/1013.2 hPa, Not enough data/);
  });
});

test.each(['Home Screen', 'Lock Screen'])('explains how to add a %s widget', async (name) => {
  await openWidgets();

  expect(screen.getByRole('heading', { name: `Add to your ${name}` })).toBeOnTheScreen();
});
