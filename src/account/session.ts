/** Null while signed out. */
export function useSessionToken(): string | null {
  return null;
}
