import { Screen } from "@/ui/Screen";

export function ImportExportScreen() {
  return <Screen title="GPX">{null}</Screen>;
}
