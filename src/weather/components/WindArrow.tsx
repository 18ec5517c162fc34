import ArrowDown from "lucide-react-native/icons/arrow-down";
import { View } from "react-native";

import { Icon } from "@/ui/Icon";

/** Points the way that a wind from `windDirDeg` blows, with north up. */
export function WindArrow({ windDirDeg, size = 16 }: { windDirDeg: number; size?: number }) {
  return (
    <View style={{ transform: [{ rotate: `${windDirDeg}deg` }] }}>
      <Icon glyph={ArrowDown} size={size} />
    </View>
  );
}
