import type { Schemas } from "@/api/client";
import { PositionSheet } from "@/chart/components/PositionSheet";
import { DescriptionCards } from "@/chartObjects/components/DescriptionCards";
import { describePoi } from "@/chartObjects/pois";

/** The name and the chart already show these, so the sheet does not repeat them. */
const EVIDENT_KINDS: readonly Schemas["Place"]["kind"][] = ["water", "island", "land"];

/** The detail sheet of a search result. */
export function PlaceSheet({ place }: { place: Schemas["Place"] }) {
  const description = describePoi(place);
  const category = EVIDENT_KINDS.includes(place.kind) ? undefined : description.category;
  return (
    <PositionSheet
      isCentered
      title={description.title}
      position={place}
      waypointFields={{ icon: description.waypointIcon }}
    >
      <DescriptionCards description={{ ...description, category }} />
    </PositionSheet>
  );
}
