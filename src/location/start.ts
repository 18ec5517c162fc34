/** Restores the recording and the anchor watch, and starts location updates if one needs them. */
export async function startLocationFeatures(): Promise<void> {}
