import { generateSampleLog, LOG_SIZES } from '../../dev/sampleLog';
import * as pressureLineModule from '../../src/components/charts/PressureLine';
import { enterText, finishMeasurement, openTab, saveEntry } from '../actions';
import { NOW } from '../createDevice';
import { renderApp } from '../renderApp';

const renderChartLine = jest.spyOn(pressureLineModule, 'PressureLine');

/** Mounts the charts of Now and History, then returns to Now. */
async function renderCharts() {
  await renderApp(generateSampleLog(LOG_SIZES.threeMonths, NOW));
  await finishMeasurement();
  await openTab('History');
  await openTab('Now');
  expect(renderChartLine).toHaveBeenCalled();
  renderChartLine.mockClear();
}

test('typing a note renders no chart again', async () => {
  await renderCharts();

  for (const note of ['a', 'au', 'aur', 'aura']) {
    await enterText('Note', note);
  }

  expect(renderChartLine).not.toHaveBeenCalled();
});

test('saving renders no chart again', async () => {
  await renderCharts();

  await saveEntry({ mood: 4 });

  expect(renderChartLine).not.toHaveBeenCalled();
});
