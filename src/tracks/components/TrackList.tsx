/** The Tracks tab of Lists: a lists/components/RecordList, as in WaypointList. */
export function TrackList() {
  return null;
}
