import type { Phone } from "@tests/support/phone";
import type { LayerName } from "@/settings/state";

/** Two ledges of the sample bay. The first has a least depth of 0.9 m. */
export const STRIPER_LEDGE = { lat: 42.3836, lon: -70.4959 };
export const COD_LEDGE = { lat: 42.404, lon: -70.4659 };

export async function showLayers(phone: Phone, ...names: LayerName[]): Promise<void> {
  const layers = { poi: true, weather: false, relief: false, bathy: false, traffic: false, shading: false };
  for (const name of names) layers[name] = true;
  await phone.updateSettings({ layers });
}

/** The distinct values of `property` among the drawn features of the style layer `layerId`. */
export async function listDrawnValues(phone: Phone, layerId: string, property: string): Promise<unknown[]> {
  const features = (await phone.getDrawnFeatures()).filter((feature) => feature.layerId === layerId);
  return [...new Set(features.map(({ properties }) => properties[property]))];
}
