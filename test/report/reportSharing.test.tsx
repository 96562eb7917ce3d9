import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../actions';
import { NOW } from '../createDevice';
import { openReportScreen } from './reportActions';
import type { Fakes } from '../fakes/createFakes';
import { createEntry } from '../fakes/records';

const entries = [createEntry(NOW)];

function throwIoError(): never {
  throw new Error('I/O error');
}

test('shares one file named after its dates', async () => {
  const { fakes } = await openReportScreen({ entries });

  await pressButton('Create PDF');

  expect(fakes.files.sharedFiles).toMatchObject([
    { name: 'stillair-report-2026-12-11-to-2027-01-09.html' },
  ]);
});

test('claims no success after the share sheet closes', async () => {
  await openReportScreen({ entries });

  await pressButton('Create PDF');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});

test('deletes the previous report from the cache', async () => {
  const { fakes } = await openReportScreen({ entries });
  await pressButton('Create PDF');

  await pressControl('radio', '90 days');
  await pressButton('Create PDF');

  expect([...fakes.files.cachedFiles.values()]).toEqual([fakes.files.sharedFiles[1]]);
});

test.each([
  ['US', 792],
  ['DE', 842],
])('in region %s, prints pages %d points high', async (regionCode, expected) => {
  const { fakes } = await openReportScreen({ entries });
  fakes.locale.regionCode = regionCode;

  await pressButton('Create PDF');

  expect(fakes.print.lastRequest.pageFormat.height).toBe(expected);
});

test('shows progress instead of the button while the PDF renders', async () => {
  const { fakes } = await openReportScreen({ entries });
  fakes.print.rendering = new Promise(() => undefined);

  await pressButton('Create PDF');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 67 });
  expect(screen.queryByRole('button', { name: 'Create PDF' })).toBeNull();
});

test.each<[string, (fakes: Fakes) => unknown]>([
  ['the cache cannot be cleared', ({ files }) => (files.deleteCachedFiles = throwIoError)],
  ['a query fails', ({ database }) => (database.onStatement = throwIoError)],
  ['the disk is full', ({ files }) => (files.isDiskFull = true)],
  ['the share sheet cannot open', ({ files }) => (files.shareFile = throwIoError)],
])('shows an error when %s', async (_cause, injectFault) => {
  const { fakes } = await openReportScreen({ entries });
  injectFault(fakes);

  await pressButton('Create PDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't create the report/);
});

test('removes the error when a second attempt succeeds', async () => {
  const { fakes } = await openReportScreen({ entries });
  fakes.files.isDiskFull = true;
  await pressButton('Create PDF');

  fakes.files.isDiskFull = false;
  await pressButton('Create PDF');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(fakes.files.sharedFiles).toHaveLength(1);
});
