import { proxy, useSnapshot } from "valtio";

import { persistState } from "@/records/persistState";

/** The saved tracks that stay on the chart. The choice belongs to this phone and is not synced. */
const shownTracksState = proxy<{ ids: string[] }>({ ids: [] });

export function loadShownTracks(): Promise<void> {
  shownTracksState.ids = [];
  return persistState("shown-tracks", shownTracksState);
}

export function useShownTrackIds(): readonly string[] {
  return useSnapshot(shownTracksState).ids;
}

export function setTrackShown(trackId: string, isShown: boolean): void {
  const otherIds = shownTracksState.ids.filter((id) => id !== trackId);
  shownTracksState.ids = isShown ? [...otherIds, trackId] : otherIds;
}
