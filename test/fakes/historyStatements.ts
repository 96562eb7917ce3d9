/** Patterns that identify the SQL statements of History. */
export const HISTORY_STATEMENTS = {
  page: /ORDER BY createdAt DESC, id DESC LIMIT/,
  nextPage: /\(createdAt, id\) </,
  month: /SELECT localDate, mood/,
  monthCounts: /GROUP BY month/,
};
