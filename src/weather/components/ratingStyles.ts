import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import X from "lucide-react-native/icons/x";

import type { IconGlyph } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palette";
import type { Rating } from "@/weather/departures";

export const RATING_STYLES: Record<Rating, { label: string; icon: IconGlyph; color: ColorRole; tint: ColorRole }> = {
  good: { label: "Within your limits", icon: Check, color: "success", tint: "successTint" },
  marginal: { label: "Near your limits", icon: TriangleAlert, color: "warning", tint: "warningTint" },
  overLimit: { label: "Over your limits", icon: X, color: "danger", tint: "dangerTint" },
  unknown: { label: "No forecast for the whole trip", icon: Minus, color: "secondaryText", tint: "background" },
};
