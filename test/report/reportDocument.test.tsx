import { MEDICAL_DISCLAIMER } from '../../src/constants/disclaimer';
import { setSwitch } from '../actions';
import { type DeviceOptions, getTimeBeforeNow, NOW } from '../createDevice';
import { createReport, openReportScreen } from './reportActions';
import { createEntry, createReading } from '../fakes/records';

const reading = createReading(NOW, 1011.5);
const LOG: DeviceOptions = {
  readings: [createReading(getTimeBeforeNow({ hours: 6 }), 1013.6), reading],
  entries: [
    createEntry('2026-12-20T08:00Z', { tags: ['headache', 'fatigue'] }),
    createEntry('2026-12-20T20:00Z', { mood: null, condition: 2, tags: ['headache'] }),
    createEntry(NOW, {
      reading,
      mood: 4,
      condition: 3,
      tags: ['headache'],
      note: 'busy day',
      trend: 'falling',
    }),
  ],
};

async function createDefaultReport(options: DeviceOptions) {
  const { fakes } = await openReportScreen(options);
  return createReport(fakes);
}

describe('the summary page', () => {
  test('counts the days logged', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text).toContain('Days logged 2 of 30 days 3 entries 2 pressure readings');
  });

  test('counts the days with each symptom', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text).toContain('Headache 2 days Fatigue 1 day Sleepiness 0 days');
  });

  test.each([
    ['All entries', 3],
    ['Fatigue', 1],
  ])('has a timeline lane "%s" with %d marks', async (label, markCount) => {
    const { html } = await createDefaultReport(LOG);

    expect(html).toMatch(new RegExp(`aria-label="${label}" d="(M[^M"]+){${markCount}}"`));
  });

  test('draws no invalid coordinate when there are no readings', async () => {
    const { html } = await createDefaultReport({ entries: [createEntry(NOW)] });

    expect(html).not.toMatch(/NaN|Infinity|undefined/);
  });

  test('has the disclaimer', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text).toContain(MEDICAL_DISCLAIMER);
  });
});

describe('the entry list', () => {
  test('is oldest first', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text.match(/\d+:\d\d [AP]M/g)).toEqual(['8:00 AM', '8:00 PM', '9:41 AM']);
  });

  test('shows the fields of an entry', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text).toContain(
      'Sat, Jan 9, 2027 9:41 AM Mood 4, Good Condition 3 Headache 1011.5 hPa · Falling −2.1 hPa over 6 h',
    );
  });

  test('names the fields that an entry lacks', async () => {
    const { text } = await createDefaultReport(LOG);

    expect(text).toContain('8:00 PM No mood Condition 2 Headache No pressure data');
  });

  test('draws a chart for each entry that has readings', async () => {
    const { html } = await createDefaultReport(LOG);

    expect(html.match(/Pressure chart\. \d+ readings/g)).toEqual(['Pressure chart. 2 readings']);
  });

  test('marks a window of under six hours as partial', async () => {
    const readings = [createReading(getTimeBeforeNow({ hours: 2 }), 1010.7), reading];

    const { text } = await createDefaultReport({ ...LOG, readings });

    expect(text).toContain('+0.8 hPa over 2 h, partial');
  });

  test('uses the chosen unit', async () => {
    const { text } = await createDefaultReport({ ...LOG, settings: { unit: 'inHg' } });

    expect(text).toContain('29.87 inHg · Falling −0.06 inHg over 6 h');
  });

  test('dates an entry in the time zone that it was made in', async () => {
    const entries = [createEntry('2026-12-11T08:00+13:00', { utcOffsetMinutes: 780 })];

    const { text } = await createDefaultReport({ entries });

    expect(text).toContain('Fri, Dec 11, 2026 8:00 AM UTC+13:00');
  });
});

describe('a note', () => {
  test('is omitted by default', async () => {
    const { html } = await createDefaultReport(LOG);

    expect(html).not.toContain('busy day');
  });

  test('is included when the switch is on', async () => {
    const { fakes } = await openReportScreen(LOG);

    await setSwitch('Include notes', true);

    expect((await createReport(fakes)).text).toContain('busy day');
  });

  test('stays text when it contains markup', async () => {
    const entries = [createEntry(NOW, { note: '<img src=x>' })];
    const { fakes } = await openReportScreen({ entries });

    await setSwitch('Include notes', true);

    expect((await createReport(fakes)).text).toContain('&#60;img src=x&#62;');
  });
});

test('forbids every request with a content security policy', async () => {
  const { html } = await createDefaultReport(LOG);

  expect(html).toContain(`content="default-src 'none'; style-src 'unsafe-inline'"`);
});

test('gives no score, average, cause or forecast', async () => {
  const { text } = await createDefaultReport(LOG);

  expect(text).not.toMatch(/score|average|cause|trigger|correlat|forecast|predict/i);
});
