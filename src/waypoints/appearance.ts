import Anchor from "lucide-react-native/icons/anchor";
import Fish from "lucide-react-native/icons/fish";
import Flag from "lucide-react-native/icons/flag";
import Fuel from "lucide-react-native/icons/fuel";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import MapPin from "lucide-react-native/icons/map-pin";
import Mountain from "lucide-react-native/icons/mountain";
import Ship from "lucide-react-native/icons/ship";
import Sprout from "lucide-react-native/icons/sprout";
import Star from "lucide-react-native/icons/star";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import TriangleRight from "lucide-react-native/icons/triangle-right";

import { DEFAULT_WAYPOINT_COLOUR, isWaypointIcon, type WaypointIconName } from "@/records/types";
import type { IconGlyph } from "@/ui/Icon";

/** renderer/images/icons.ts draws the same icons on the chart. */
const GLYPHS: Record<WaypointIconName, IconGlyph> = {
  fish: Fish,
  pin: MapPin,
  flag: Flag,
  anchor: Anchor,
  hazard: TriangleAlert,
  rock: Mountain,
  wreck: Ship,
  weed: Sprout,
  ramp: TriangleRight,
  fuel: Fuel,
  buoy: LifeBuoy,
  star: Star,
};

export const WAYPOINT_COLOURS = {
  Orange: DEFAULT_WAYPOINT_COLOUR,
  Red: "#DC3A30",
  Purple: "#7B4FD6",
  Teal: "#0A6E8A",
  Green: "#1F9750",
  Slate: "#44535E",
};

export function getWaypointGlyph(icon: string): IconGlyph {
  return GLYPHS[isWaypointIcon(icon) ? icon : "pin"];
}
