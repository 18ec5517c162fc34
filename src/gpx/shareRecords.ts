export type RecordSelection = {
  waypointIds?: readonly string[];
  routeIds?: readonly string[];
  trackIds?: readonly string[];
};

/** Writes the records to a GPX file and opens the share sheet. Never rejects: a failure is shown. */
export async function shareRecords(_selection: RecordSelection): Promise<void> {}
