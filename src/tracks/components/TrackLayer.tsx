import { useEffect, useMemo, useRef } from "react";

import { patchOverlay, removeOverlay, useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { useRecords } from "@/records/hooks";
import { trackStore } from "@/records/stores";
import type { TrackSummary } from "@/records/types";
import { TrackDetailSheet } from "@/tracks/components/TrackDetailSheet";
import { getRecordedPoints, useRecorder } from "@/tracks/recorder";
import { createEndDots, createLiveLineUpserts, createTrackLines } from "@/tracks/shapes";
import { useShownTrackIds } from "@/tracks/shownTracks";
import { useTrackGeometry } from "@/tracks/useTrackGeometry";
import { openSheet } from "@/ui/sheets";

const LIVE_OVERLAY_ID = "recording";

/** Draws the recording and the tracks shown on the chart. */
export function TrackLayer() {
  const { recording } = useRecorder();
  const shownIds = useShownTrackIds();
  const tracks = useRecords(trackStore);
  const shownTracks = useMemo(() => tracks.filter(({ id }) => shownIds.includes(id)), [tracks, shownIds]);
  return (
    <>
      {shownTracks.map((track) => (
        <SavedTrackLine key={track.id} track={track} />
      ))}
      {recording && <LiveTrackLine key={`live-${recording.trackId}`} pointCount={recording.pointCount} />}
    </>
  );
}

function SavedTrackLine({ track }: { track: TrackSummary }) {
  const { geometry } = useTrackGeometry(track);
  const shapes = useMemo(() => (geometry ? createTrackLines(geometry, 2) : []), [geometry]);
  useChartOverlay(`track-${track.id}`, shapes, {
    zIndex: Z_INDEX.track,
    onTap: () => openSheet(<TrackDetailSheet trackId={track.id} />),
  });
  return null;
}

function LiveTrackLine({ pointCount }: { pointCount: number }) {
  const drawnCount = useRef(0);
  useEffect(() => {
    const points = getRecordedPoints();
    const upserts = [...createLiveLineUpserts(points, drawnCount.current), ...createEndDots(points)];
    patchOverlay(LIVE_OVERLAY_ID, { zIndex: Z_INDEX.track }, upserts);
    drawnCount.current = pointCount;
  }, [pointCount]);
  useEffect(
    () => () => {
      drawnCount.current = 0;
      removeOverlay(LIVE_OVERLAY_ID);
    },
    [],
  );
  return null;
}
