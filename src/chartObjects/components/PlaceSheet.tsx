import type { Schemas } from "@/api/client";
import { PositionSheet } from "@/chart/components/PositionSheet";
import { DescriptionCards } from "@/chartObjects/components/DescriptionCards";
import { describePoi } from "@/chartObjects/pois";

/** The detail sheet of a search result. */
export function PlaceSheet({ place }: { place: Schemas["Place"] }) {
  const description = describePoi(place);
  return (
    <PositionSheet
      isCentered
      title={description.title}
      position={place}
      waypointFields={{ icon: description.waypointIcon }}
    >
      <DescriptionCards description={description} />
    </PositionSheet>
  );
}
