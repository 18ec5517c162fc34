import { proxy, ref, useSnapshot } from "valtio";

import { requestRelaunchAccess } from "@/location/access";
import { setLocationNeed } from "@/location/updates";
import type { Fix } from "@/platform/location";
import { getServices } from "@/platform/services";
import { createNumberedName } from "@/records/names";
import { trackStore } from "@/records/stores";
import type { TrackGeometry } from "@/records/types";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { RecordingJournal } from "@/tracks/journal";
import {
  applyFix,
  applyPause,
  applyRestart,
  applyResume,
  createRecording,
  getSegmentStarts,
  type RecordedPoint,
  type Recording,
} from "@/tracks/recording";

type RecorderState = {
  recording: Recording | null;
  isSaving: boolean;
  /** True while some points are in memory only. Each later fix retries the write. */
  hasStorageError: boolean;
};

export const recorderState = proxy<RecorderState>({ recording: null, isSaving: false, hasStorageError: false });

const journal = new RecordingJournal(() => getServices().storage);

export function useRecorder() {
  return useSnapshot(recorderState);
}

/** The array grows in place; `recording.pointCount` signals a change. */
export function getRecordedPoints(): readonly RecordedPoint[] {
  return journal.points;
}

/** Never rejects: a failed write sets `hasStorageError`. */
async function commitRecording(recording: Recording): Promise<void> {
  recorderState.recording = ref(recording);
  try {
    await journal.write(recording);
    recorderState.hasStorageError = false;
  } catch (error) {
    console.warn(`recording ${recording.trackId} could not be stored`, error);
    recorderState.hasStorageError = true;
  }
}

async function changeRecordingState(recording: Recording): Promise<void> {
  await Promise.all([commitRecording(recording), setLocationNeed("recording", recording.state === "recording")]);
}

export async function restoreRecording(): Promise<void> {
  Object.assign(recorderState, { recording: null, isSaving: false, hasStorageError: false });
  const recording = await journal.load();
  if (!recording) return;
  // The process ended after the track was saved and before its journal was removed.
  if (trackStore.get(recording.trackId)) await journal.clear();
  else await commitRecording(applyRestart(recording, getServices().clock.now()));
}

/** The caller has obtained location access. */
export async function startRecording(): Promise<void> {
  if (recorderState.recording) return;
  const { clock, system } = getServices();
  journal.reset();
  await changeRecordingState(createRecording(system.createUuid(), clock.now()));
  system.playHaptic("success");
  requestRelaunchAccess();
}

export async function pauseRecording(): Promise<void> {
  const { recording } = recorderState;
  if (recording) await changeRecordingState(applyPause(recording, getServices().clock.now()));
}

export async function resumeRecording(): Promise<void> {
  const { recording, isSaving } = recorderState;
  if (recording && !isSaving) await changeRecordingState(applyResume(recording, getServices().clock.now()));
}

export async function dismissInterruption(): Promise<void> {
  const { recording, isSaving } = recorderState;
  if (recording && !isSaving) await commitRecording({ ...recording, interruptedAtMs: null });
}

export async function recordFixes(fixes: readonly Fix[]): Promise<void> {
  let { recording } = recorderState;
  if (!recording) return;
  const nowMs = getServices().clock.now();
  for (const fix of fixes) {
    const next = applyFix(recording, fix, nowMs);
    if (next !== recording && next.segmentEnd) journal.points.push(next.segmentEnd);
    recording = next;
  }
  if (recording !== recorderState.recording) await commitRecording(recording);
}

function toGeometry(points: readonly RecordedPoint[]): TrackGeometry {
  return {
    points: points.map(({ lat, lon, timeMs, speedKn }) => ({
      lat,
      lon,
      t: new Date(timeMs).toISOString(),
      ...(speedKn !== null && { speedKn }),
    })),
    segmentStarts: getSegmentStarts(points),
  };
}

async function saveTrack({ trackId, distanceM }: Recording): Promise<void> {
  const geometry = toGeometry(journal.points);
  await trackGeometryStore.write(trackId, geometry);
  const summary = trackStore.build({
    name: createNumberedName("Track", trackStore.getVisible()),
    startedAt: geometry.points[0]?.t,
    endedAt: geometry.points.at(-1)?.t,
    distanceM,
    state: "saved",
  });
  await trackStore.commit(() => ({ upserts: [{ ...summary, id: trackId }] }));
}

/**
 * Saves the recording and returns the id of the track, or null when it has no point.
 * When the write fails it rejects, and the recording stays, paused.
 */
export async function stopRecording(): Promise<string | null> {
  const { recording } = recorderState;
  if (!recording) return null;
  recorderState.isSaving = true;
  try {
    await pauseRecording();
    if (recording.pointCount > 0 && !trackStore.get(recording.trackId)) await saveTrack(recording);
    await journal.clear();
    Object.assign(recorderState, { recording: null, hasStorageError: false });
    return recording.pointCount > 0 ? recording.trackId : null;
  } finally {
    recorderState.isSaving = false;
  }
}
