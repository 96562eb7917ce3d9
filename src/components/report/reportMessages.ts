import { formatInteger } from '../../domain/countFormat';
import { MAX_REPORT_ENTRY_COUNT, type ReportErrorCode } from '../../domain/report';

const ENTRY_LIMIT_TEXT = `${formatInteger(MAX_REPORT_ENTRY_COUNT)} entries`;

export const REPORT_LIMITS_TEXT = `One report holds up to a year and ${ENTRY_LIMIT_TEXT}.`;

export const REPORT_ERROR_MESSAGES: Record<Exclude<ReportErrorCode, 'noEntries'>, string> = {
  reversedRange: 'The start date is after the end date. Change one of them.',
  tooManyDays: 'This period is longer than a year. Choose a shorter one.',
  tooManyEntries: `This period has more than ${ENTRY_LIMIT_TEXT}. Choose a shorter one.`,
};
