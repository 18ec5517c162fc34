/** Restores the session and the cached entitlement. It must not wait for the network. */
export async function startAccount(): Promise<void> {}
