import { Screen } from "@/ui/Screen";

export function AboutScreen() {
  return <Screen title="About">{null}</Screen>;
}
