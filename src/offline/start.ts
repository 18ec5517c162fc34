/** Restores the regions and resumes their downloads. */
export async function startOfflineRegions(): Promise<void> {}
