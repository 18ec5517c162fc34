import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";

import { createNativeAlarm } from "@/platform/alarm";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function createPlayer() {
  const methods = {
    play: jest.fn(),
    pause: jest.fn(),
    clearLockScreenControls: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  const player = { ...methods, loop: false, playing: false };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player as unknown as AudioPlayer);
  return player;
}

beforeEach(() => {
  jest.mocked(createAudioPlayer).mockReset();
  jest.mocked(setAudioModeAsync).mockReset();
  jest.spyOn(Vibration, "vibrate").mockReset();
});

test("loops in silent mode and in the background", async () => {
  const player = createPlayer();

  await createNativeAlarm().play();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  });
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test("vibrates when the audio session fails", async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error("session is busy"));

  await expect(createNativeAlarm().play()).rejects.toThrow("busy");

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test("does not start the sound when it is stopped during set-up", async () => {
  const alarm = createNativeAlarm();

  const playback = alarm.play();
  alarm.stop();
  await playback;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test("replaces a player that is still silent after 3 s", async () => {
  const [failedPlayer, newPlayer] = [createPlayer(), createPlayer()];
  const alarm = createNativeAlarm();
  await alarm.play();
  jest.spyOn(performance, "now").mockReturnValueOnce(performance.now() + 3001);

  await alarm.play();

  expect(failedPlayer.release).toHaveBeenCalled();
  expect(newPlayer.play).toHaveBeenCalled();
});
