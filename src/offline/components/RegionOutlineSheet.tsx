import { router } from "expo-router";

import { fitPositions, useSheetFraming } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import type { Region } from "@/offline/region";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { closeAllSheets } from "@/ui/sheets";

export function returnToRegionList(): void {
  closeAllSheets();
  router.push("/offline");
}

export function RegionOutlineSheet({ region: { id, name, bbox } }: { region: Region }) {
  const [west, south, east, north] = bbox;
  useChartOverlay("region-outline", [{ id, kind: "box", bounds: bbox, color: "accent" }], { zIndex: Z_INDEX.tool });
  useSheetFraming(id, () =>
    fitPositions([
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]),
  );
  return (
    <Sheet
      title={name}
      subtitle="Offline region"
      footer={<Button variant="secondary" label="All offline charts" onPress={returnToRegionList} />}
    />
  );
}
