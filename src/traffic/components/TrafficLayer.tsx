import { useMemo } from "react";

import { useSettledViewport } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { useLiveFix } from "@/location/position";
import { useHasPremium } from "@/premium/entitlement";
import { useSettings } from "@/settings/state";
import { getClosestApproach, isClosePass } from "@/traffic/closestApproach";
import { TrafficStatus } from "@/traffic/components/TrafficStatus";
import { VesselSheet } from "@/traffic/components/VesselSheet";
import { createVesselShapes } from "@/traffic/shapes";
import { useTraffic } from "@/traffic/state";
import { useTrafficStreams } from "@/traffic/useTrafficStreams";
import { MAX_AGE_MS, STALE_AGE_MS } from "@/traffic/vessel";
import { openSheet } from "@/ui/sheets";
import { useNow } from "@/ui/time";

const MIN_DETAIL_ZOOM = 11;
/** Above this count, names, course lines and closest approaches would cost more than a phone's frame allows. */
const MAX_DETAILED_COUNT = 400;
const AGEING_INTERVAL_MS = 5000;

/** Draws vessels. What it renders appears below the cards at the top of the chart. */
export function TrafficLayer() {
  const { layers } = useSettings();
  return useHasPremium() && layers.traffic ? <Vessels /> : null;
}

function Vessels() {
  useTrafficStreams();
  const { vessels } = useTraffic();
  const boat = useLiveFix();
  const nowMs = useNow(AGEING_INTERVAL_MS);
  const isDetailed = (useSettledViewport()?.zoom ?? 0) >= MIN_DETAIL_ZOOM && vessels.length <= MAX_DETAILED_COUNT;
  const own = isDetailed ? boat : null;
  const shapes = useMemo(
    () =>
      vessels.flatMap((vessel) => {
        const ageMs = nowMs - vessel.timeMs;
        if (ageMs > MAX_AGE_MS) return [];
        const isClose = own !== null && isClosePass(getClosestApproach(own, vessel, nowMs));
        return createVesselShapes(vessel, { isStale: ageMs > STALE_AGE_MS, isClose, isDetailed });
      }),
    [vessels, nowMs, own, isDetailed],
  );
  useChartOverlay("traffic", shapes, {
    zIndex: Z_INDEX.traffic,
    onTap: (shapeId) => openSheet(<VesselSheet mmsi={parseInt(shapeId, 10)} />),
  });
  return <TrafficStatus />;
}
