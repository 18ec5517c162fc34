import Spline from "lucide-react-native/icons/spline";

import { formatDuration, toText } from "@/geo/units";
import { RecordList } from "@/lists/components/RecordList";
import { trackStore } from "@/records/stores";
import type { TrackSummary } from "@/records/types";
import { useFormatters } from "@/settings/formatters";
import { copyPoints } from "@/tracks/actions";
import { TrackDetailSheet } from "@/tracks/components/TrackDetailSheet";
import { useShownTrackIds } from "@/tracks/shownTracks";
import { EmptyState } from "@/ui/EmptyState";
import { IconDisc } from "@/ui/IconDisc";
import { PALETTES } from "@/ui/palette";
import { goBack } from "@/ui/Screen";
import { openSheetOnChart } from "@/ui/sheets";

function describeTrack({ startedAt, endedAt }: TrackSummary, isShown: boolean): string {
  const duration = startedAt && endedAt && formatDuration((Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
  return [duration && toText(duration), isShown && "on chart"].filter(Boolean).join(" · ");
}

export function TrackList() {
  const { formatDistance } = useFormatters();
  const shownIds = useShownTrackIds();
  return (
    <RecordList
      kind="track"
      store={trackStore}
      describeRecord={(track) => ({
        leading: <IconDisc glyph={Spline} hexColor={PALETTES.day.track} />,
        detail: describeTrack(track, shownIds.includes(track.id)),
        value: toText(formatDistance(track.distanceM)),
      })}
      onOpen={({ id }) => openSheetOnChart(<TrackDetailSheet trackId={id} />)}
      copyAttachments={copyPoints}
      emptyState={
        <EmptyState
          icon={Spline}
          title="No tracks yet – tap Record on the chart to start one"
          action={{ label: "Go to the chart", onPress: goBack }}
        />
      }
    />
  );
}
