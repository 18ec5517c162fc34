import { watchFixes } from "@/anchor/actions";
import { selectNewFixes } from "@/location/fix";
import { locationState, setLatestFix } from "@/location/state";
import type { Fix } from "@/platform/location";
import { recordFixes } from "@/tracks/recorder";

/** Set at launch. Each promise resolves when its consumer of fixes has been restored from storage. */
export const restoration = { anchorWatch: Promise.resolve(), recording: Promise.resolve() };

/** Handles one callback of the location task. It resolves once the fixes are stored and any alarm is raised. */
export async function handleFixes(fixes: readonly Fix[]): Promise<void> {
  const newFixes = selectNewFixes(fixes, locationState.latestFix?.timeMs ?? -Infinity);
  const latestFix = newFixes.at(-1);
  if (latestFix) setLatestFix(latestFix);
  // Concurrently, so that a slow read or write of the track cannot delay an alarm.
  await Promise.all([
    restoration.anchorWatch.then(() => watchFixes(newFixes)),
    restoration.recording.then(() => recordFixes(newFixes)),
  ]);
}
