/** Starts listening to the store. */
export async function startBilling(): Promise<void> {}
