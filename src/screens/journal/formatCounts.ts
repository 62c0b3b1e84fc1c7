/** "5,000". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en-GB');
}

export function formatEntryCount(count: number): string {
  return `${formatInteger(count)} ${count === 1 ? 'entry' : 'entries'}`;
}
