/** Recovers from an interrupted import. */
export async function startGpx(): Promise<void> {}
