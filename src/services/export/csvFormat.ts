import { unparse } from 'papaparse';

import {
  type EntryWithReadings,
  getEntryDate,
  type LogEntry,
  SYMPTOM_NAMES,
  SYMPTOM_TAGS,
} from '../../domain/entry';
import { type Movement, summarizeMovement } from '../../domain/movement';
import { toWallClock } from '../../domain/time';
import { formatUtcOffset } from '../../domain/timeFormat';
import { formatPressureValue, type PressureUnit } from '../../domain/units';

/** null is an empty cell. A negative value must be a number, or it is escaped as a formula. */
type CsvCell = string | number | null;

interface CsvColumn {
  header: string;
  getCell: (entry: LogEntry, movement: Movement) => CsvCell;
}

/** Excel decodes a CSV as UTF-8 only if it starts with this character. */
const BYTE_ORDER_MARK = '\uFEFF';
const ROW_TERMINATOR = '\r\n';

/** Tests only the first character, because the default of papaparse misses a multiline cell. */
const FORMULA_PATTERN = /^[=+\-@＝＋－＠\t\r]/;

function formatPressureCell({ pressureHPa }: LogEntry, unit: PressureUnit): CsvCell {
  return pressureHPa === null ? null : formatPressureValue(pressureHPa, unit);
}

function getColumns(unit: PressureUnit): CsvColumn[] {
  return [
    { header: 'Date', getCell: getEntryDate },
    {
      header: 'Time',
      getCell: (entry) => toWallClock(entry.createdAt, entry.utcOffsetMinutes).format('HH:mm'),
    },
    // Without the prefix, a spreadsheet would evaluate "+02:00" as a formula.
    { header: 'UTC offset', getCell: (entry) => `UTC${formatUtcOffset(entry.utcOffsetMinutes)}` },
    { header: 'Mood', getCell: (entry) => entry.mood },
    { header: 'Condition', getCell: (entry) => entry.condition },
    ...SYMPTOM_TAGS.map((tag) => ({
      header: SYMPTOM_NAMES[tag],
      getCell: (entry: LogEntry) => Number(entry.tags.includes(tag)),
    })),
    { header: 'Note', getCell: (entry) => entry.note },
    { header: 'Pressure (hPa)', getCell: (entry) => formatPressureCell(entry, 'hPa') },
    {
      header: `Pressure in your unit (${unit})`,
      getCell: (entry) => formatPressureCell(entry, unit),
    },
    { header: 'Trend', getCell: (entry) => entry.trend },
    { header: 'Net change (hPa)', getCell: (_entry, movement) => movement.changeHPa },
    {
      header: 'Covered minutes',
      getCell: (_entry, { readingCount, coveredMinutes }) =>
        readingCount === 0 ? null : Math.round(coveredMinutes),
    },
  ];
}

function serializeRows(rows: CsvCell[][]): string {
  return (
    unparse(rows, { newline: ROW_TERMINATOR, escapeFormulae: FORMULA_PATTERN }) + ROW_TERMINATOR
  );
}

export function formatCsvHeader(unit: PressureUnit): string {
  return BYTE_ORDER_MARK + serializeRows([getColumns(unit).map((column) => column.header)]);
}

/** `items` must not be empty. */
export function formatCsvRows(items: readonly EntryWithReadings[], unit: PressureUnit): string {
  const columns = getColumns(unit);
  return serializeRows(
    items.map(({ entry, readings }) => {
      const movement = summarizeMovement(readings);
      return columns.map((column) => column.getCell(entry, movement));
    }),
  );
}
