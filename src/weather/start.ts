/** Restores the forecast cache. */
export async function startWeather(): Promise<void> {}
