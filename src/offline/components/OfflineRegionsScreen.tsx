import { Screen } from "@/ui/Screen";

export function OfflineRegionsScreen() {
  return <Screen title="Offline">{null}</Screen>;
}
