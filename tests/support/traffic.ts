import { openSignedIn } from "@tests/support/accounts";
import type { Phone } from "@tests/support/phone";

import { getDefaultSettings } from "@/settings/state";

/** The moored vessel of the development feed. */
export const SAMPLE_DREDGER = { lat: 42.398, lon: -70.492 };

export async function openWithTraffic(phone: Phone): Promise<void> {
  await openSignedIn(phone, "trial");
  await phone.updateSettings({ layers: { ...getDefaultSettings(true).layers, traffic: true } });
  await phone.showChartAt(SAMPLE_DREDGER, 12.5);
}
