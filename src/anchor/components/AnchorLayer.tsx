import { useMemo } from "react";

import { openAnchorSheet } from "@/anchor/components/AnchorSheet";
import { createCircleShapes, createTrailShapes } from "@/anchor/shapes";
import { useAnchorState } from "@/anchor/state";
import { useWatchSummary } from "@/anchor/useWatchSummary";
import type { AnchorWatch } from "@/anchor/watch";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { createBoatShape } from "@/location/boatShapes";
import { useHasPremium } from "@/premium/entitlement";

/** Draws the anchor, its circle and the swing trail. */
export function AnchorLayer() {
  const { watch } = useAnchorState();
  return watch && <WatchLayer watch={watch} />;
}

function WatchLayer({ watch }: { watch: AnchorWatch }) {
  const { trail, draft } = useAnchorState();
  const { color, boat } = useWatchSummary(watch);
  // With Premium, the position layer draws the boat.
  const isBoatDrawn = useHasPremium();
  const trailShapes = useMemo(() => createTrailShapes(trail), [trail]);
  const shapes = useMemo(
    () => [
      ...trailShapes,
      ...createCircleShapes(watch, draft ? null : boat, { color: draft ? "secondaryText" : color }),
      ...(boat && !isBoatDrawn ? [createBoatShape(boat)] : []),
    ],
    [trailShapes, watch, draft, boat, color, isBoatDrawn],
  );
  useChartOverlay("anchor", shapes, {
    zIndex: Z_INDEX.anchor,
    onTap: openAnchorSheet,
  });
  return null;
}
