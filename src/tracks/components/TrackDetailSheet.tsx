import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import RouteIcon from "lucide-react-native/icons/route";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash-2";
import { useMemo } from "react";

import { fitPositions, useSheetFraming } from "@/chart/camera";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { toText } from "@/geo/units";
import { shareRecords } from "@/gpx/shareRecords";
import { useOpenedRecord } from "@/records/hooks";
import { trackStore } from "@/records/stores";
import { MIN_ROUTE_POINTS, type TrackGeometry, type TrackSummary } from "@/records/types";
import { RouteDetailSheet } from "@/routes/components/RouteDetailSheet";
import { getFormatters } from "@/settings/formatters";
import { convertToRoute, deleteTracks } from "@/tracks/actions";
import { RenameTrackSheet } from "@/tracks/components/RenameTrackSheet";
import { TrackStatisticsCard } from "@/tracks/components/TrackStatisticsCard";
import { describeTrackTime } from "@/tracks/format";
import { createEndDots, createTrackLines } from "@/tracks/shapes";
import { setTrackShown, useShownTrackIds } from "@/tracks/shownTracks";
import { useTrackGeometry } from "@/tracks/useTrackGeometry";
import { ActionTiles } from "@/ui/ActionTiles";
import { Card, RowGroup } from "@/ui/Card";
import { LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { SwitchRow } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { closeSheet, openSheet, pushSheet } from "@/ui/sheets";
import { Text } from "@/ui/Text";
import { showError, showSaveError, showToast } from "@/ui/toast";

export function TrackDetailSheet({ trackId }: { trackId: string }) {
  const track = useOpenedRecord(trackStore, trackId);
  return track ? <TrackDetail track={track} /> : <Sheet title="Track" subtitle="This track has been deleted." />;
}

async function makeRoute(name: string, geometry: TrackGeometry | null): Promise<void> {
  if (!geometry || geometry.points.length < MIN_ROUTE_POINTS)
    return showError("This track is too short to make a route.");
  try {
    const { route, deviationM } = await convertToRoute(name, geometry);
    openSheet(<RouteDetailSheet routeId={route.id} />);
    const deviationText = toText(getFormatters().formatLength(Math.max(1, deviationM), 0));
    const gapText = geometry.segmentStarts.length > 1 ? " Pauses became straight legs: check them on the chart." : "";
    showToast(`The route stays within ${deviationText} of your track.${gapText}`);
  } catch (error) {
    showSaveError(error);
  }
}

function TrackDetail({ track }: { track: TrackSummary }) {
  const { geometry, hasFailed } = useTrackGeometry(track);
  const isShown = useShownTrackIds().includes(track.id);
  const shapes = useMemo(
    () => (geometry ? [...createTrackLines(geometry, 4), ...createEndDots(geometry.points)] : []),
    [geometry],
  );
  useChartOverlay("track-detail", shapes, { zIndex: Z_INDEX.selection });
  useSheetFraming(geometry, () => fitPositions(geometry?.points ?? []));

  function deleteTrack() {
    closeSheet();
    void deleteTracks([track]);
  }

  return (
    <Sheet title={track.name} subtitle={describeTrackTime(track)}>
      <ActionTiles
        actions={[
          { label: "Make route", icon: RouteIcon, onPress: () => void makeRoute(track.name, geometry) },
          { label: "Rename", icon: Pencil, onPress: () => pushSheet(<RenameTrackSheet track={track} />) },
          { label: "Share", icon: Share, onPress: () => void shareRecords({ trackIds: [track.id] }) },
          { label: "Delete", icon: Trash, onPress: deleteTrack },
        ]}
      />
      {geometry && <TrackStatisticsCard distanceM={track.distanceM} geometry={geometry} />}
      {!geometry && !hasFailed && <LoadingState label="Opening the track…" />}
      {hasFailed && (
        <Notice tone="danger" title="Couldn’t read this track" detail="Close Leadline and open it again." />
      )}
      {!!track.notes && (
        <Card>
          <Text>{track.notes}</Text>
        </Card>
      )}
      <RowGroup>
        <SwitchRow icon={Eye} title="Show on chart" isOn={isShown} onChange={(isOn) => setTrackShown(track.id, isOn)} />
      </RowGroup>
    </Sheet>
  );
}
