/** Restores the devices and their pairings. */
export async function startDevices(): Promise<void> {}
