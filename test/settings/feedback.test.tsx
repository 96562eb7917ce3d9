import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../actions';
import { renderApp } from '../renderApp';

async function openSettings() {
  const { fakes } = await renderApp({
    configureFakes: (deviceFakes) => {
      deviceFakes.appInfo = { version: '2.3.4', feedbackAddress: 'team@example.org' };
    },
  });
  await openTab('Settings');
  return fakes;
}

test('opens a pre-addressed draft that holds only the app version', async () => {
  const { mail } = await openSettings();

  await pressButton('Send feedback');

  expect(mail.drafts).toEqual([
    { recipient: 'team@example.org', subject: 'Stillair feedback', body: '\n\nStillair 2.3.4' },
  ]);
});

test('offers the address as selectable text without a mail account', async () => {
  const { mail } = await openSettings();
  mail.hasAccount = false;

  await pressButton('Send feedback');

  expect(screen.getByRole('alert')).toHaveTextContent(/No account is set up in Mail/);
  expect(screen.getByText('team@example.org')).toHaveProp('selectable', true);
});

test('offers the address as selectable text when sending fails', async () => {
  const { mail } = await openSettings();
  mail.shouldFail = true;

  await pressButton('Send feedback');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't send with Mail/);
  expect(screen.getByText('team@example.org')).toHaveProp('selectable', true);
});

test('removes the notice once a draft opens', async () => {
  const { mail } = await openSettings();
  mail.hasAccount = false;
  await pressButton('Send feedback');

  mail.hasAccount = true;
  await pressButton('Send feedback');

  expect(screen.queryByRole('alert')).toBeNull();
});
