import { getServices } from "@/platform/services";
import { showError } from "@/ui/toast";

export function openLink(url: string): void {
  getServices()
    .system.openUrl(url)
    .catch((error: unknown) => showError("Couldn’t open that link.", error));
}
