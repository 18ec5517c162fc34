import type { LucideIcon } from "lucide-react-native";

import type { ColorRole } from "@/ui/palette";
import { useTheme } from "@/ui/theme";

export type IconGlyph = LucideIcon;

type Props = { glyph: IconGlyph; color?: ColorRole; size?: number };

/** A decorative icon; the control around it carries the label. */
export function Icon({ glyph: Glyph, color = "accent", size = 22 }: Props) {
  return <Glyph aria-hidden color={useTheme().colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
