import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, selectUnit } from '../actions';
import { renderApp } from '../renderApp';

function getWheelValue() {
  return screen.UNSAFE_getByType(Picker).props.selectedValue;
}

test('keeps the wheel on the new unit while it is being stored', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Pressure unit/);

  fireEvent(screen.getByLabelText('Pressure unit'), 'valueChange', 'inHg');
  const valueBeforeCommit = getWheelValue();
  await advanceTime(0);

  expect(valueBeforeCommit).toBe('inHg');
});

test('returns the wheel to the stored unit if the write fails', async () => {
  const { fakes } = await renderApp();
  fakes.database.shouldFailWrites = true;

  await selectUnit('inHg');

  expect(getWheelValue()).toBe('hPa');
});
