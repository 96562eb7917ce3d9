import { Alert } from 'react-native';

import { iosAlertGateway } from './alerts';

test.each([
  ['destructive', true],
  ['cancel', false],
])('resolves a press of the %s button to %s', async (style, expected) => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons.find((button) => button.style === style).onPress();
  });

  const isConfirmed = await iosAlertGateway.requestConfirmation({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });

  expect(isConfirmed).toBe(expected);
});
