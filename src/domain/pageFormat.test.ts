import { getPageFormat } from './pageFormat';

test.each(['US', 'CA', 'MX', 'PH'])('uses Letter in region %s', (regionCode) => {
  expect(getPageFormat(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['DE', 'GB', 'JP', null])('uses A4 in region %s', (regionCode) => {
  expect(getPageFormat(regionCode)).toMatchObject({ width: 595, height: 842 });
});
