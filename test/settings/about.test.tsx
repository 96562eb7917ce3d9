import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { openTab, pressButton } from '../actions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
});

describe('Settings', () => {
  test('says that the app is not medical', () => {
    expect(screen.getByText(/not a medical device and gives no medical advice/)).toBeOnTheScreen();
  });

  test('shows the app version', () => {
    expect(screen.getByText(`Stillair ${version}`)).toBeOnTheScreen();
  });
});

describe('Privacy', () => {
  test.each([
    'Your log',
    'Widgets',
    'Reminders',
    'iPhone and iCloud backups',
    'Apple Health',
    'Files you share',
  ])('has the topic "%s"', async (name) => {
    await pressButton('Privacy');

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});

describe('Licenses', () => {
  test.each([
    ['Inter, OFL-1.1', /^Copyright 2020 The Inter Project Authors/, /SIL OPEN FONT LICENSE/],
    ['react, MIT', /^Copyright \(c\) Meta Platforms/, /^Permission is hereby granted/],
  ])('shows the full notice of %s', async (name, copyright, licenseText) => {
    await pressButton('Licenses');

    await pressButton(name);

    expect(screen.getByText(copyright)).toBeOnTheScreen();
    expect(screen.getByText(licenseText)).toBeOnTheScreen();
  });

  test('closes a license on Done', async () => {
    await pressButton('Licenses');
    await pressButton('Inter, OFL-1.1');

    await pressButton('Done');

    expect(screen.queryByText(/SIL OPEN FONT LICENSE/)).toBeNull();
  });
});
