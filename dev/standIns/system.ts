import type { HapticKind, System } from "@/platform/system";

/** Records what the phone would have done. */
export function createSystemStandIn() {
  const log = { copiedText: "", haptics: [] as HapticKind[], openedUrls: [] as string[] };
  const openUrl = async (url: string) => void log.openedUrls.push(url);
  const system: System = {
    appVersion: "1.0.0 preview",
    usesFeet: true,
    createUuid: () =>
      "10000000-1000-4000-8000-100000000000".replace(/[018]/g, (digit) =>
        (digit === "8" ? 8 + Math.floor(Math.random() * 4) : Math.floor(Math.random() * 16)).toString(16),
      ),
    async copyText(text) {
      log.copiedText = text;
      await globalThis.navigator?.clipboard?.writeText(text).catch(() => undefined);
    },
    playHaptic: (kind) => void log.haptics.push(kind),
    openUrl,
    openAppSettings: () => openUrl("app-settings:"),
    openInNavigationApp: ({ lat, lon }) => openUrl(`geo:${lat},${lon}`),
  };
  return { ...system, log };
}
