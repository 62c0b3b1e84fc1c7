/** Decimal units, as both systems' storage settings use: "0 MB", "40 KB", "2.2 MB". */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  if (kilobytes > 0 && kilobytes < 100) {
    return `${kilobytes} KB`;
  }
  return `${Math.round(byteCount / 100_000) / 10} MB`;
}
