import Glyph from "lucide-react-native/icons/anchor";

import { ToolbarButton } from "@/ui/ToolbarButton";

export function AnchorButton() {
  return <ToolbarButton icon={Glyph} label="Anchor" onPress={() => undefined} />;
}
