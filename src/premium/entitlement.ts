/** The app's one Premium gate. */
export function useHasPremium(): boolean {
  return false;
}

/** useHasPremium outside React. */
export function hasPremium(): boolean {
  return false;
}
