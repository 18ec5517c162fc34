import { Screen } from "@/ui/Screen";

export function ListsScreen() {
  return <Screen title="Saved">{null}</Screen>;
}
