import Anchor from "lucide-react-native/icons/anchor";
import Building from "lucide-react-native/icons/building";
import Fuel from "lucide-react-native/icons/fuel";
import Info from "lucide-react-native/icons/info";
import LandPlot from "lucide-react-native/icons/land-plot";
import Sailboat from "lucide-react-native/icons/sailboat";
import Store from "lucide-react-native/icons/store";
import TreePalm from "lucide-react-native/icons/tree-palm";
import TriangleRight from "lucide-react-native/icons/triangle-right";
import Umbrella from "lucide-react-native/icons/umbrella";
import Waves from "lucide-react-native/icons/waves-horizontal";

import type { Place } from "@/search/placeCache";
import type { IconGlyph } from "@/ui/Icon";

/** `keywords` also find a place of that kind offline. */
export const PLACE_KINDS: Record<Place["kind"], { label: string; glyph: IconGlyph; keywords?: string }> = {
  ramp: { label: "Boat ramp", glyph: TriangleRight, keywords: "boat ramps launch slipway" },
  fuel: { label: "Fuel", glyph: Fuel, keywords: "fuel gas diesel" },
  marina: { label: "Marina", glyph: Sailboat, keywords: "marinas" },
  harbour: { label: "Harbour", glyph: Anchor, keywords: "harbours harbors" },
  beach: { label: "Beach", glyph: Umbrella, keywords: "beaches" },
  shop: { label: "Shop", glyph: Store, keywords: "shops" },
  other: { label: "Point of interest", glyph: Info },
  water: { label: "Water", glyph: Waves },
  island: { label: "Island", glyph: TreePalm },
  land: { label: "Land", glyph: LandPlot },
  town: { label: "Town", glyph: Building },
  port: { label: "Port", glyph: Anchor },
};
