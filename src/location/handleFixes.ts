import { watchFixes } from "@/anchor/actions";
import { selectNewFixes } from "@/location/fix";
import { locationState, setLatestFix } from "@/location/state";
import type { Fix } from "@/platform/location";
import { recordFixes } from "@/tracks/recorder";

/** Handles one callback of the location task. It resolves once the fixes are stored and any alarm is raised. */
export async function handleFixes(fixes: readonly Fix[]): Promise<void> {
  const newFixes = selectNewFixes(fixes, locationState.latestFix?.timeMs ?? -Infinity);
  const latestFix = newFixes.at(-1);
  if (latestFix) setLatestFix(latestFix);
  // Concurrently, so that a slow write of the track cannot delay an alarm.
  await Promise.all([watchFixes(newFixes), recordFixes(newFixes)]);
}
