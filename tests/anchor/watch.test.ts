import type { StandIns } from "@dev/standIns";
import { advanceClock, deliverFixes, flushPromises, launchApp, offsetNorth, relaunchApp } from "@tests/location/launch";

import { acknowledgeAlarm, cancelWatch, moveAnchor, setRadius, startWatch, testAlarm } from "@/anchor/actions";
import { anchorState } from "@/anchor/state";
import { startRecording, stopRecording } from "@/tracks/recorder";
import { toastState } from "@/ui/toast";

const CIRCLE = { lat: 41.5, lon: -71.3, radiusM: 30 };
const INSIDE = offsetNorth(20);
const OUTSIDE = { lat: 41.50036, lon: -71.3 };

let phone: StandIns;

const getAlarmCause = () => anchorState.watch?.alarmCause;
const getShownTitles = () => [...new Set(phone.notifications.getShown().map(({ title }) => title))];

beforeEach(async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  phone = await launchApp();
  await startWatch(CIRCLE);
});

describe("drag alarm", () => {
  test("sounds, vibrates and notifies after two fixes outside the radius", async () => {
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(phone.alarm.state).toMatchObject({ isPlaying: true, isVibrating: true });
    expect(getShownTitles()).toEqual(["Anchor alarm"]);
  });

  test("needs the two fixes to be consecutive", async () => {
    await deliverFixes(phone, [OUTSIDE, INSIDE, OUTSIDE, INSIDE]);

    expect(phone.alarm.state.isPlaying).toBe(false);
    expect(getShownTitles()).toEqual([]);
  });

  test.each([
    [29.9, null],
    [30.1, "drag"],
  ])("at %d m the alarm cause is %s", async (distanceM, expectedCause) => {
    await deliverFixes(phone, [offsetNorth(distanceM), offsetNorth(distanceM)]);

    expect(getAlarmCause()).toBe(expectedCause);
  });

  test("an inaccurate fix inside the radius does not reset the count", async () => {
    await deliverFixes(phone, [OUTSIDE, { ...INSIDE, accuracyM: 51 }, { ...OUTSIDE, accuracyM: 50 }]);

    expect(getAlarmCause()).toBe("drag");
  });

  test("a fix that is delivered twice counts once", async () => {
    const fix = { ...OUTSIDE, timeMs: phone.clock.now() };
    await deliverFixes(phone, [fix, fix]);

    expect(getAlarmCause()).toBeNull();
  });

  test("still fires after the clock is set back", async () => {
    const timeMs = phone.clock.now() - 3_600_000;
    await deliverFixes(phone, [INSIDE, { ...OUTSIDE, timeMs }, { ...OUTSIDE, timeMs: timeMs + 1000 }]);

    expect(getAlarmCause()).toBe("drag");
  });

  test("field case 4: the fixes of one callback are processed in time order", async () => {
    const timeMs = phone.clock.now();
    await phone.location.emitFixes([
      { ...offsetNorth(40), timeMs: timeMs + 2000 },
      { ...offsetNorth(10), timeMs: timeMs + 1000 },
      { ...offsetNorth(41), timeMs: timeMs + 3000 },
    ]);

    expect(getAlarmCause()).toBe("drag");
  });

  test("field case 3: the notification fires when playback fails, and playback is retried", async () => {
    phone.alarm.state.isBroken = true;
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    expect(getShownTitles()).toEqual(["Anchor alarm"]);
    expect(phone.alarm.state.isPlaying).toBe(false);

    phone.alarm.state.isBroken = false;
    await advanceClock(phone, 2000);

    expect(phone.alarm.state.isPlaying).toBe(true);
  });

  test("sounds in the app when notifications are refused", async () => {
    phone.notifications.permission.access = "denied";
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(phone.alarm.state.isPlaying).toBe(true);
    expect(getShownTitles()).toEqual([]);
  });

  test("sounds when storage is full", async () => {
    phone.storage.state.isFull = true;
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(phone.alarm.state.isPlaying).toBe(true);
    expect(anchorState.hasStorageError).toBe(true);
  });

  test("continues after the boat has swung back, until it is acknowledged", async () => {
    await deliverFixes(phone, [OUTSIDE, OUTSIDE, INSIDE, INSIDE]);
    expect(phone.alarm.state.isPlaying).toBe(true);

    await acknowledgeAlarm();

    expect(phone.alarm.state).toMatchObject({ isPlaying: false, isVibrating: false });
    expect(getShownTitles()).toEqual([]);
    expect(getAlarmCause()).toBeNull();
  });

  test("sounds again two minutes after it is silenced if the boat is still outside", async () => {
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    await acknowledgeAlarm();

    await deliverFixes(phone, [OUTSIDE, OUTSIDE, OUTSIDE], 39_000);
    expect(getAlarmCause()).toBeNull();
    await deliverFixes(phone, [OUTSIDE], 3000);
    expect(getAlarmCause()).toBe("drag");
  });

  test("is armed again as soon as the boat is back inside", async () => {
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    await acknowledgeAlarm();

    await deliverFixes(phone, [INSIDE, OUTSIDE, OUTSIDE]);

    expect(getAlarmCause()).toBe("drag");
  });

  test("uses a radius that is changed while armed", async () => {
    await setRadius(50);
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(getAlarmCause()).toBeNull();
  });
});

describe("GPS lost", () => {
  test("field case 1: fixes with an accuracy of 200 m raise no drag alarm, and GPS lost after 60 s", async () => {
    const inaccurateFix = { ...OUTSIDE, accuracyM: 200 };
    await deliverFixes(phone, Array(59).fill(inaccurateFix));
    expect(getAlarmCause()).toBeNull();

    await deliverFixes(phone, [inaccurateFix]);

    expect(getAlarmCause()).toBe("gpsLost");
    expect(phone.alarm.state.isPlaying).toBe(true);
    expect(getShownTitles()).toEqual(["GPS lost"]);
  });

  test("field case 5: with timers suspended, it arrives from a notification scheduled in advance", async () => {
    jest.spyOn(phone.clock, "setTimer").mockReturnValue(() => {});
    await deliverFixes(phone, [INSIDE], 30_000);

    await advanceClock(phone, 59_000);
    expect(getShownTitles()).toEqual([]);
    await advanceClock(phone, 1000);

    expect(getAlarmCause()).toBeNull();
    expect(getShownTitles()).toEqual(["GPS lost"]);
  });

  test("is postponed by each accurate fix", async () => {
    await deliverFixes(phone, [INSIDE, INSIDE, INSIDE], 59_000);

    expect(getAlarmCause()).toBeNull();
    expect(getShownTitles()).toEqual([]);
  });

  test("sounds again five minutes after it is silenced", async () => {
    await advanceClock(phone, 60_000);
    await acknowledgeAlarm();

    await advanceClock(phone, 299_000);
    expect(getShownTitles()).toEqual([]);
    await advanceClock(phone, 1000);
    expect(getAlarmCause()).toBe("gpsLost");
  });

  test("gives way to the drag alarm", async () => {
    await advanceClock(phone, 60_000);
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(getAlarmCause()).toBe("drag");
  });
});

describe("restart", () => {
  test("field case 2: the watch outlives a recording, a move and a restart", async () => {
    await startRecording();
    await deliverFixes(phone, [INSIDE]);
    await stopRecording();
    expect(phone.location.task.isRunning).toBe(true);
    await moveAnchor(offsetNorth(-10));

    phone = await relaunchApp(phone);
    expect(anchorState.watch).toMatchObject({ ...offsetNorth(-10), radiusM: 30, alarmCause: null });
    await deliverFixes(phone, [offsetNorth(30), offsetNorth(30)]);

    expect(phone.alarm.state.isPlaying).toBe(true);
  });

  test("keeps the count of fixes outside the radius", async () => {
    await deliverFixes(phone, [OUTSIDE]);
    phone = await relaunchApp(phone);
    await deliverFixes(phone, [OUTSIDE]);

    expect(getAlarmCause()).toBe("drag");
  });

  test("resumes an alarm that was not acknowledged", async () => {
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);
    phone = await relaunchApp(phone);

    expect(phone.alarm.state.isPlaying).toBe(true);
  });

  test("records the gap, without an alarm", async () => {
    await deliverFixes(phone, [INSIDE]);
    const fromMs = phone.clock.now();
    phone = await relaunchApp(phone, 600_000);
    await deliverFixes(phone, [INSIDE]);

    expect(anchorState.watch).toMatchObject({ alarmCause: null, gaps: [{ fromMs, toMs: fromMs + 601_000 }] });
  });

  test("cannot postpone GPS lost twice", async () => {
    phone = await relaunchApp(phone, 50_000);
    phone = await relaunchApp(phone, 50_000);
    phone = await relaunchApp(phone, 50_000);

    expect(getAlarmCause()).toBe("gpsLost");
  });

  test("keeps the swing trail", async () => {
    await deliverFixes(phone, [offsetNorth(5), offsetNorth(10), offsetNorth(10.5), offsetNorth(15)], 10_000);
    phone = await relaunchApp(phone);

    expect(anchorState.trail).toMatchObject([offsetNorth(5), offsetNorth(10), offsetNorth(15)]);
  });
});

describe("cancel", () => {
  test("stops the location task and the scheduled notification, also after a restart", async () => {
    await cancelWatch();
    expect(phone.location.task.isRunning).toBe(false);
    expect(phone.notifications.schedules.size).toBe(0);

    phone = await relaunchApp(phone);
    expect(anchorState.watch).toBeNull();
  });

  test("can be undone", async () => {
    await cancelWatch();
    toastState.toast?.action?.onPress();
    await flushPromises();
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(getAlarmCause()).toBe("drag");
  });
});

describe("test alarm", () => {
  test("uses the real sound and notification, and leaves the watch armed", async () => {
    await testAlarm();
    expect(phone.alarm.state.isPlaying).toBe(true);
    expect(getShownTitles()).toEqual(["Test alarm"]);

    await acknowledgeAlarm();
    expect(phone.alarm.state.isPlaying).toBe(false);
    expect(anchorState.watch).toMatchObject(CIRCLE);
  });

  test("gives way to a real alarm", async () => {
    await testAlarm();
    await deliverFixes(phone, [OUTSIDE, OUTSIDE]);

    expect(getShownTitles()).toEqual(["Anchor alarm"]);
  });
});

test.each([
  [5, 10],
  [900, 500],
])("a radius of %d m becomes %d m", async (radiusM, expectedRadiusM) => {
  await setRadius(radiusM);

  expect(anchorState.watch?.radiusM).toBe(expectedRadiusM);
});
