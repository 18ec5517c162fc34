import Glyph from "lucide-react-native/icons/circle-dot";

import { ToolbarButton } from "@/ui/ToolbarButton";

export function RecordButton() {
  return <ToolbarButton icon={Glyph} label="Record" onPress={() => undefined} />;
}
