import SystemDatePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderNativeProps(props) {
  render(
    <IosDatePicker label="Time" mode="datetime" value="2027-01-09T09:41:00.000Z" {...props} />,
  );
  return SystemDatePicker.mock.lastCall[0];
}

test('emits the picked date as a timestamp', () => {
  const onChange = jest.fn();

  renderNativeProps({ onChange }).onValueChange({}, new Date('2027-01-09T08:00Z'));

  expect(onChange).toHaveBeenCalledWith('2027-01-09T08:00:00.000Z');
});

test('limits the picker to the maximum', () => {
  const maximum = '2027-01-09T10:00:00.000Z';

  expect(renderNativeProps({ maximum }).maximumDate).toEqual(new Date(maximum));
});

test('passes a fixed offset as a GMT zone name', () => {
  expect(renderNativeProps({ utcOffsetMinutes: -210 }).timeZoneName).toBe('GMT-0330');
});
