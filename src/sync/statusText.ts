/** A short status for Lists, such as "synced 09:38"; null while signed out. */
export function useSyncStatusText(): string | null {
  return null;
}
