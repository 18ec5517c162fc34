import { Screen } from "@/ui/Screen";

export function AccountScreen() {
  return <Screen title="Account">{null}</Screen>;
}
