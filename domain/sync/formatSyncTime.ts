/** Returns the local day and time, such as "Jan 10, 10:24 AM". */
export function formatSyncTime(timestamp: string, language: string): string {
  return new Date(timestamp).toLocaleString(language, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}
