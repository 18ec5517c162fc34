import type { WaypointIconName } from "@/records/types";
import {
  Anchor,
  Fish,
  Flag,
  Fuel,
  LifeBuoy,
  MapPin,
  Mountain,
  Sailboat,
  Ship,
  Store,
  Sprout,
  Star,
  TriangleAlert,
  TriangleRight,
  Umbrella,
  Info,
  type IconNode,
} from "lucide";
import { drawPath, getEllipsePath, type Context } from "./canvas";

const WAYPOINT_ICONS: Record<WaypointIconName, IconNode> = {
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

/** The POI categories that are not also waypoint icons. */
const POI_ICONS: Record<string, IconNode> = {
  marina: Sailboat,
  harbour: Anchor,
  beach: Umbrella,
  shop: Store,
  other: Info,
};

const ICONS = new Map(Object.entries({ ...WAYPOINT_ICONS, ...POI_ICONS }));
const VIEW_BOX_SIZE = 24;

function getPathData([tag, attributes]: IconNode[number]): string {
  const getNumber = (name: string) => Number(attributes[name] ?? 0);
  switch (tag) {
    case "path":
      return String(attributes.d);
    case "circle":
      return getEllipsePath(getNumber("r"), getNumber("r"), getNumber("cx"), getNumber("cy"));
    case "line":
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    default:
      throw new Error(`Unsupported icon element <${tag}>`);
  }
}

/** Draws the icon `name` around the origin. An unknown name is drawn as a pin. */
export function drawIcon(context: Context, name: string, sizePt: number, color: string): void {
  context.save();
  context.scale(sizePt / VIEW_BOX_SIZE, sizePt / VIEW_BOX_SIZE);
  context.translate(-VIEW_BOX_SIZE / 2, -VIEW_BOX_SIZE / 2);
  for (const element of ICONS.get(name) ?? MapPin)
    drawPath(context, getPathData(element), { stroke: color, widthPt: 2.2 });
  context.restore();
}
