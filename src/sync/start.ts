/** Starts cloud sync. It must not wait for the network. */
export async function startSync(): Promise<void> {}
