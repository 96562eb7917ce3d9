/** "3,906". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 entry" or "3,906 entries". */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
