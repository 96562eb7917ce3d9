import { createServices } from '../../src/services/createServices';
import { createDevice, NOW } from '../createDevice';
import { createEntry } from '../fakes/records';
import { recordStatements } from '../history/historyActions';
import { listQueryPlanSteps } from '../queryPlan';

const ENTRY = createEntry(NOW);

async function createReportDevice() {
  const device = await createDevice({ entries: [ENTRY] });
  const { entries, report } = await createServices(device.gateways);
  await jest.advanceTimersByTimeAsync(0);
  const shareReport = (startDate: string, endDate: string) =>
    report.shareReport({ dateRange: { startDate, endDate }, shouldIncludeNotes: false }, jest.fn());
  return { ...device, entries, shareReport };
}

test.each([
  ['2027-01-09', '2027-01-08', 'reversedRange'],
  ['2017-01-09', '2027-01-09', 'tooManyDays'],
  ['2027-01-01', '2027-01-08', 'noEntries'],
])('rejects %s to %s with %s', async (startDate, endDate, errorCode) => {
  const { shareReport } = await createReportDevice();

  await expect(shareReport(startDate, endDate)).rejects.toThrow(errorCode);
});

test('scans neither the entries nor the readings', async () => {
  const { fakes, sqlite, shareReport } = await createReportDevice();
  const statements = recordStatements(fakes);

  await shareReport('2027-01-01', '2027-01-09');

  const queryPlans = listQueryPlanSteps(sqlite, statements).join('\n');
  expect(queryPlans).toContain('entriesByLocalDate');
  expect(queryPlans).not.toMatch(/SCAN (entries|readings)/);
});

test('lists every entry that its summary counts although one is deleted meanwhile', async () => {
  const { entries, fakes, shareReport } = await createReportDevice();
  jest
    .spyOn(fakes.database, 'onStatement')
    .mockImplementationOnce(() => entries.deleteEntry(ENTRY.id));

  await shareReport('2027-01-01', '2027-01-09');

  expect(fakes.print.lastRequest.html).toMatch(/1 entry.*Mood 3, Okay/s);
});
