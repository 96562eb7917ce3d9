/** Lengths are in points, 72 to the inch. */
export interface PageFormat {
  width: number;
  height: number;
  margin: number;
}

const MARGIN = 40;
const A4: PageFormat = { width: 595, height: 842, margin: MARGIN };
const US_LETTER: PageFormat = { width: 612, height: 792, margin: MARGIN };

const US_LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the paper size that is usual in a region. */
export function getPageFormat(regionCode: string | null): PageFormat {
  return regionCode !== null && US_LETTER_REGION_CODES.includes(regionCode) ? US_LETTER : A4;
}
