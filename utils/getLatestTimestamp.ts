/** `timestamps` are non-empty and in the format of Date.toISOString, which sorts as text. */
export function getLatestTimestamp(timestamps: readonly string[]): string {
  return timestamps.reduce((latest, timestamp) => (timestamp > latest ? timestamp : latest));
}
