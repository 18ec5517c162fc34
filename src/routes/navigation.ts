/** Restores the active route. */
export async function loadNavigation(): Promise<void> {}
