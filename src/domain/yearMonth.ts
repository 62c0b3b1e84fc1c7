import type { LocalDate } from '../types/ayurveda';

/** 'YYYY-MM'. */
export type YearMonth = string;

export function getYearMonth(localDate: LocalDate): YearMonth {
  return localDate.slice(0, 7);
}

/** Each month that has a record, in the order of `records`. */
export function listYearMonths(
  records: readonly { localDate: LocalDate }[],
): YearMonth[] {
  return [...new Set(records.map(record => getYearMonth(record.localDate)))];
}
