import { useEffect, useState } from "react";

import type { TrackGeometry, TrackSummary } from "@/records/types";
import { trackGeometryStore } from "@/tracks/geometryStore";

type Result = { geometry: TrackGeometry | null; hasFailed: boolean };

/** Reads the points of `track`, and again when a sync has replaced them. Both fields are empty while it reads. */
export function useTrackGeometry({ id, revision }: TrackSummary): Result {
  const [result, setResult] = useState<Result>({ geometry: null, hasFailed: false });
  useEffect(() => {
    let isCurrent = true;
    trackGeometryStore.read(id).then(
      (geometry) => isCurrent && setResult({ geometry, hasFailed: false }),
      (error) => {
        console.warn(`points of track ${id} at revision ${revision} could not be read`, error);
        if (isCurrent) setResult({ geometry: null, hasFailed: true });
      },
    );
    return () => void (isCurrent = false);
  }, [id, revision]);
  return result;
}
