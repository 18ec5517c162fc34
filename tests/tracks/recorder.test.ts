import type { StandIns } from "@dev/standIns";
import { advanceClock, deliverFixes, launchApp, offsetNorth, relaunchApp } from "@tests/location/launch";

import { formatDistance } from "@/geo/units";
import { trackStore } from "@/records/stores";
import { removeOrphanedPoints } from "@/tracks/actions";
import { trackGeometryStore } from "@/tracks/geometryStore";
import {
  getRecordedPoints,
  pauseRecording,
  recorderState,
  resumeRecording,
  startRecording,
  stopRecording,
} from "@/tracks/recorder";
import { getElapsedMs } from "@/tracks/recording";

let phone: StandIns;

/** Positions 20 m apart, so that each one is recorded. */
const createPath = (count: number, firstIndex = 0) =>
  Array.from({ length: count }, (_, index) => offsetNorth(20 * (firstIndex + index)));
const getElapsedS = () => recorderState.recording && getElapsedMs(recorderState.recording, phone.clock.now()) / 1000;

async function stopAndReadTrack() {
  const id = (await stopRecording()) ?? "";
  return { ...trackStore.get(id), ...(await trackGeometryStore.read(id)) };
}

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  phone = await launchApp();
  await startRecording();
});

describe("fix rules", () => {
  test("a stationary boat adds a point every 5 s", async () => {
    await deliverFixes(phone, Array(11).fill(offsetNorth(0)));

    expect((await stopAndReadTrack()).points.map(({ t }) => t?.slice(17, 19))).toEqual(["01", "06", "11"]);
  });

  test("a move of 10 m adds a point sooner", async () => {
    await deliverFixes(phone, [offsetNorth(0), offsetNorth(9.9), offsetNorth(10.1)]);

    expect(recorderState.recording).toMatchObject({ pointCount: 2, distanceM: expect.closeTo(10.1, 1) });
  });

  test("a fix with an accuracy worse than 50 m is dropped", async () => {
    await deliverFixes(phone, [
      { ...offsetNorth(0), accuracyM: 50 },
      { ...offsetNorth(100), accuracyM: 50.1 },
    ]);

    expect(getRecordedPoints()).toHaveLength(1);
  });

  test("a cached fix from before the start is dropped", async () => {
    await deliverFixes(phone, [{ ...offsetNorth(5000), timeMs: phone.clock.now() - 600_000 }, offsetNorth(0)]);

    expect(recorderState.recording).toMatchObject({ pointCount: 1, distanceM: 0 });
  });

  test("a missing speed is not invented", async () => {
    await deliverFixes(phone, [{ lat: 41.5, lon: -71.3, speedKn: null }]);

    expect((await stopAndReadTrack()).points).toEqual([{ lat: 41.5, lon: -71.3, t: "2027-06-05T12:00:01.000Z" }]);
  });

  test("field case 8: the distance across longitude 180 is the short way", async () => {
    await deliverFixes(phone, [
      { lat: -17, lon: 179.99 },
      { lat: -17, lon: -179.99 },
    ]);

    const { distanceM = NaN } = await stopAndReadTrack();
    expect(Math.round(distanceM)).toBe(2127);
    expect(formatDistance(distanceM, "nautical", "m").value).toBe("1.15");
  });
});

describe("pause", () => {
  test("starts a new segment, and the gap adds no distance or time", async () => {
    await deliverFixes(phone, createPath(3));
    await pauseRecording();
    await advanceClock(phone, 600_000);
    await resumeRecording();
    await deliverFixes(phone, createPath(2, 50));

    expect(getElapsedS()).toBe(5);
    expect(await stopAndReadTrack()).toMatchObject({ segmentStarts: [0, 3], distanceM: expect.closeTo(60, 1) });
  });

  test("stops the location task", async () => {
    await pauseRecording();

    expect(phone.location.task.isRunning).toBe(false);
  });
});

describe("stop", () => {
  test("saves a named track that is queued for sync, and removes the journal", async () => {
    await deliverFixes(phone, createPath(30));

    expect(await stopAndReadTrack()).toMatchObject({
      name: "Track 1",
      state: "saved",
      syncState: "local",
      startedAt: "2027-06-05T12:00:01.000Z",
      endedAt: "2027-06-05T12:00:30.000Z",
    });
    expect((await phone.storage.getAllKeys()).filter((key) => key.startsWith("recording"))).toEqual([]);
  });

  test("saves nothing without a point", async () => {
    expect(await stopRecording()).toBeNull();
    expect(trackStore.getAll()).toEqual([]);
  });

  test("keeps the recording when storage is full", async () => {
    await deliverFixes(phone, createPath(3));
    phone.storage.state.isFull = true;
    await expect(stopRecording()).rejects.toThrow("full");

    phone.storage.state.isFull = false;
    expect((await stopAndReadTrack()).points).toHaveLength(3);
  });

  test("leaves one track when the process ends before the journal is removed", async () => {
    await deliverFixes(phone, createPath(3));
    jest.spyOn(phone.storage, "removeMany").mockResolvedValue();
    await stopRecording();
    jest.mocked(phone.storage.removeMany).mockRestore();

    phone = await relaunchApp(phone);

    expect(recorderState.recording).toBeNull();
    expect(trackStore.getAll()).toHaveLength(1);
  });
});

describe("recovery", () => {
  test("field case 6: all 100 points are there after a relaunch, and recording continues", async () => {
    await deliverFixes(phone, createPath(100));

    phone = await relaunchApp(phone);
    expect(getRecordedPoints()).toHaveLength(100);
    await deliverFixes(phone, createPath(1, 100));

    const track = await stopAndReadTrack();
    expect(track.points).toHaveLength(101);
    expect(track).toMatchObject({ segmentStarts: [0], distanceM: expect.closeTo(2000, 0) });
  });

  test("after minutes it continues in a new segment, and reports the interruption", async () => {
    await deliverFixes(phone, createPath(3));
    const interruptedAtMs = phone.clock.now();

    phone = await relaunchApp(phone, 600_000);
    await deliverFixes(phone, createPath(2, 50));

    expect(recorderState.recording).toMatchObject({ state: "recording", interruptedAtMs });
    expect(getElapsedS()).toBe(5);
    expect((await stopAndReadTrack()).segmentStarts).toEqual([0, 3]);
  });

  test("after hours it is paused, and can be resumed", async () => {
    await deliverFixes(phone, createPath(3));

    phone = await relaunchApp(phone, 8 * 3_600_000);
    expect(recorderState.recording?.state).toBe("paused");
    expect(phone.location.task.isRunning).toBe(false);
    await resumeRecording();
    await deliverFixes(phone, createPath(1, 50));

    expect(getRecordedPoints()).toHaveLength(4);
  });

  test("points that could not be written are stored once there is space", async () => {
    await deliverFixes(phone, createPath(10));
    phone.storage.state.isFull = true;
    await deliverFixes(phone, createPath(60, 10));
    expect(recorderState.hasStorageError).toBe(true);
    phone.storage.state.isFull = false;
    await deliverFixes(phone, createPath(1, 70));

    phone = await relaunchApp(phone);

    expect(getRecordedPoints()).toHaveLength(71);
  });

  test("a corrupt chunk costs only its own points", async () => {
    await deliverFixes(phone, createPath(60));
    await phone.storage.setMany([[`recording-points:${recorderState.recording?.trackId}:1`, "{"]]);

    phone = await relaunchApp(phone);
    phone = await relaunchApp(phone);

    expect(getRecordedPoints()).toHaveLength(35);
  });
});

describe("long tracks", () => {
  function recordInOneCallback(count: number): Promise<void> {
    const startMs = phone.clock.now();
    phone.clock.advance(count * 1000);
    return phone.location.emitFixes(
      createPath(count).map((position, index) => ({ ...position, timeMs: startMs + index * 1000 + 1 })),
    );
  }

  test("field case 7: three tracks of 43,200 points load after a relaunch", async () => {
    for (let trackIndex = 0; trackIndex < 3; trackIndex++) {
      await startRecording();
      await recordInOneCallback(43_200);
      await stopRecording();
    }

    phone = await relaunchApp(phone);

    const geometries = await Promise.all(trackStore.getVisible().map(({ id }) => trackGeometryStore.read(id)));
    expect(geometries.map(({ points }) => points.length)).toEqual([43_200, 43_200, 43_200]);
  });

  test("a fix at point 5,000 writes less than 2 kB", async () => {
    await recordInOneCallback(4999);
    const setMany = jest.spyOn(phone.storage, "setMany");

    await deliverFixes(phone, createPath(1, 5000));

    const entries = setMany.mock.calls.flatMap(([written]) => written);
    expect(entries).toHaveLength(2);
    expect(entries.flat().join("").length).toBeLessThan(2000);
  });
});

describe("points of purged tracks", () => {
  test("are removed", async () => {
    await deliverFixes(phone, createPath(3));
    const id = (await stopRecording()) ?? "";
    await trackStore.commit(() => ({ purgedIds: [id] }));

    phone = await relaunchApp(phone);
    await removeOrphanedPoints();

    await expect(trackGeometryStore.read(id)).rejects.toThrow("missing");
  });

  test("do not include those of a summary that is unreadable", async () => {
    await deliverFixes(phone, createPath(3));
    const id = (await stopRecording()) ?? "";
    await phone.storage.setMany([[`track:${id}`, JSON.stringify({ version: 99 })]]);

    phone = await relaunchApp(phone);
    await removeOrphanedPoints();

    expect((await trackGeometryStore.read(id)).points).toHaveLength(3);
  });
});
