import { screen } from '@testing-library/react-native';

import { finishMeasurement, openTab, selectUnit } from '../actions';
import { renderApp } from '../renderApp';

describe('choosing inHg', () => {
  test('shows 1013.2 hPa as 29.92 inHg on Now', async () => {
    await renderApp();
    await finishMeasurement();

    await selectUnit('inHg');
    await openTab('Now');

    expect(screen.getByText('29.92 inHg')).toBeOnTheScreen();
  });

  test('updates the widget to the same unit', async () => {
    const { fakes } = await renderApp();
    await finishMeasurement();

    await selectUnit('inHg');

    expect(fakes.widget.snapshot).toMatchObject({
      hPa: 1013.2,
      unit: 'inHg',
      formattedValue: '29.92',
    });
  });
});
