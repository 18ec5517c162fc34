import { Screen } from "@/ui/Screen";

export function DevicesScreen() {
  return <Screen title="Chartplotters">{null}</Screen>;
}
