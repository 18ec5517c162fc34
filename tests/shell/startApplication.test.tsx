import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import type { StandIns } from "@dev/standIns";
import { flushPromises, launchApp, offsetNorth } from "@tests/location/launch";
import { createTestServices } from "@tests/support/services";
import { startWatch } from "@/anchor/actions";
import { anchorState, createAnchorState } from "@/anchor/state";
import { apiClient } from "@/api/client";
import { startGpx } from "@/gpx/start";
import { handleFixes } from "@/location/handleFixes";
import { createLocationState, locationState } from "@/location/state";
import { startApplication } from "@/shell/startApplication";
import { StartupGate } from "@/shell/StartupGate";
import { startSync } from "@/sync/start";
import { trackGeometryStore } from "@/tracks/geometryStore";
import { recorderState, startRecording } from "@/tracks/recorder";

jest.mock("@/gpx/start");
jest.mock("@/sync/start");

const ANCHOR = { ...offsetNorth(0), radiusM: 30 };
const ORPHANED_GEOMETRY = { points: [offsetNorth(0), offsetNorth(10)], segmentStarts: [0] };
const STORAGE_ERROR = new Error("database is locked");

let phone: StandIns;

/** Empties memory as the end of the process does, and calls startApplication on the same storage. */
function relaunch(): Promise<void> {
  Object.assign(anchorState, createAnchorState());
  Object.assign(locationState, createLocationState());
  recorderState.recording = null;
  phone = createTestServices({ storage: phone.storage });
  phone.location.permission.access = "granted";
  phone.location.boat.hasSignal = false;
  return startApplication(phone);
}

/** Delivers two fixes outside the circle, as the system does straight after a background launch. */
function deliverDragFixes(): Promise<void> {
  const fix = { accuracyM: 5, speedKn: 1, courseDeg: 0 };
  return handleFixes([
    { ...fix, ...offsetNorth(40), timeMs: phone.clock.now() },
    { ...fix, ...offsetNorth(80), timeMs: phone.clock.now() + 1000 },
  ]);
}

/** Of the steps of a launch, loading the records is the first that lists the keys. */
function spyOnRecordLoading() {
  return jest.spyOn(phone.storage, "getAllKeys");
}

async function relaunchWithGate(): Promise<void> {
  const started = relaunch();
  await started.catch(() => undefined);
  await renderAsync(
    <StartupGate started={started}>
      <Text>Chart</Text>
    </StartupGate>,
  );
}

async function pressRetry(): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name: "Try again" }));
  await act(flushPromises);
}

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.mocked(startGpx).mockReset().mockResolvedValue();
  jest.mocked(startSync).mockReset().mockResolvedValue();
  apiClient.defaults.adapter = () => new Promise(() => {});
  phone = await launchApp();
});

describe("the anchor watch", () => {
  beforeEach(() => startWatch(ANCHOR));

  it("alarms while the records are still loading", async () => {
    spyOnRecordLoading().mockReturnValue(new Promise(() => {}));
    void relaunch();
    void deliverDragFixes();
    await flushPromises();

    expect(anchorState.watch?.alarmCause).toBe("drag");
  });

  it("starts the location task while the records are still loading", async () => {
    spyOnRecordLoading().mockReturnValue(new Promise(() => {}));
    void relaunch();
    await flushPromises();

    expect(phone.location.task.isRunning).toBe(true);
  });

  it("alarms after the records failed to load", async () => {
    spyOnRecordLoading().mockRejectedValue(STORAGE_ERROR);
    await expect(relaunch()).rejects.toBe(STORAGE_ERROR);
    await deliverDragFixes();

    expect(anchorState.watch?.alarmCause).toBe("drag");
  });

  it("alarms while another feature never finishes starting", async () => {
    jest.mocked(startGpx).mockReturnValue(new Promise(() => {}));
    void relaunch();
    await deliverDragFixes();

    expect(anchorState.watch?.alarmCause).toBe("drag");
  });
});

it("records the fixes that arrive before the recording is restored", async () => {
  await startRecording();
  await Promise.all([relaunch(), deliverDragFixes()]);

  expect(recorderState.recording?.distanceM).toBeCloseTo(40, 0);
});

describe("orphaned track points", () => {
  let removeWhere: jest.SpyInstance;

  beforeEach(async () => {
    await trackGeometryStore.write("orphan", ORPHANED_GEOMETRY);
    removeWhere = jest.spyOn(trackGeometryStore, "removeWhere");
  });

  afterEach(() => removeWhere.mockRestore());

  it("are removed at launch", async () => {
    await relaunch();

    expect((await phone.storage.getAllKeys()).filter((key) => key.includes("orphan"))).toEqual([]);
  });

  it("are kept when the recovery of an import fails", async () => {
    jest.mocked(startGpx).mockRejectedValue(STORAGE_ERROR);
    await relaunch();

    expect(removeWhere).not.toHaveBeenCalled();
  });

  it("are kept when the records fail to load", async () => {
    spyOnRecordLoading().mockRejectedValueOnce(STORAGE_ERROR);
    await expect(relaunch()).rejects.toBe(STORAGE_ERROR);

    expect(removeWhere).not.toHaveBeenCalled();
  });
});

describe("a failed start-up", () => {
  it("does not start sync", async () => {
    spyOnRecordLoading().mockRejectedValueOnce(STORAGE_ERROR);
    await relaunchWithGate();

    expect(startSync).not.toHaveBeenCalled();
  });

  it("reports a running watch and recording", async () => {
    await Promise.all([startWatch(ANCHOR), startRecording()]);
    spyOnRecordLoading().mockRejectedValue(STORAGE_ERROR);
    await relaunchWithGate();

    expect(screen.getByText(/Your anchor watch is still on\. Your track is still being recorded\./)).toBeOnTheScreen();
  });

  it("reports that an unreadable watch is not running", async () => {
    await startWatch(ANCHOR);
    jest.spyOn(phone.storage, "getMany").mockRejectedValue(STORAGE_ERROR);
    await relaunchWithGate();

    expect(screen.getByText(/No anchor watch is running/)).toBeOnTheScreen();
  });

  it("opens the screens, restores the watch and starts sync on retry", async () => {
    await startWatch(ANCHOR);
    const { getMany } = phone.storage;
    const getManySpy = jest.spyOn(phone.storage, "getMany").mockRejectedValue(STORAGE_ERROR);
    await relaunchWithGate();
    getManySpy.mockImplementation(getMany);
    await pressRetry();

    expect(screen.getByText("Chart")).toBeOnTheScreen();
    expect(anchorState.watch).toMatchObject(ANCHOR);
    expect(startSync).toHaveBeenCalledTimes(1);
  });

  it("keeps a running watch when the retry fails too", async () => {
    await startWatch(ANCHOR);
    spyOnRecordLoading().mockRejectedValue(STORAGE_ERROR);
    await relaunchWithGate();
    jest.spyOn(phone.storage, "getMany").mockRejectedValue(STORAGE_ERROR);
    await pressRetry();

    expect(screen.getByText(/Your anchor watch is still on/)).toBeOnTheScreen();
  });
});
