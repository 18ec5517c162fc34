import Anchor from "lucide-react-native/icons/anchor";

import { openAnchorSheet } from "@/anchor/components/AnchorSheet";
import { useAnchorState } from "@/anchor/state";
import { ToolbarButton } from "@/ui/ToolbarButton";

export function AnchorButton() {
  const { watch } = useAnchorState();
  return <ToolbarButton icon={Anchor} label="Anchor" color={watch ? "accent" : "text"} onPress={openAnchorSheet} />;
}
