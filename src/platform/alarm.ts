import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform, Vibration } from "react-native";

/** The looping alarm sound and its vibration. */
export type Alarm = {
  /** Starts both, or resumes the sound after an interruption. Rejects when the sound cannot play. */
  play(): Promise<void>;
  stop(): void;
};

export const VIBRATION_PATTERN_MS = [0, 800, 400, 800, 400, 800, 400];

/** A player reports no lasting error state, so one that is silent after this long is replaced. */
const PLAYER_START_TIMEOUT_MS = 3000;

export function createNativeAlarm(): Alarm {
  let isActive = false;
  let player: AudioPlayer | undefined;
  let playerCreatedAtMs = 0;

  function releasePlayer() {
    const releasedPlayer = player;
    player = undefined;
    releasedPlayer?.pause();
    releasedPlayer?.clearLockScreenControls();
    releasedPlayer?.remove();
    releasedPlayer?.release();
  }

  function startPlayer() {
    player = createAudioPlayer(require("../../assets/anchor_alarm.wav"));
    playerCreatedAtMs = performance.now();
    player.loop = true;
    // Without a media session, Android ends background playback after about three minutes.
    if (Platform.OS === "android") player.setActiveForLockScreen(true, { title: "Anchor alarm", artist: "Leadline" });
    player.play();
  }

  return {
    async play() {
      if (!isActive) Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      isActive = true;
      if (player?.playing) return;
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        // iOS cannot start exclusive audio in the background; Android's media session requires it.
        interruptionMode: Platform.OS === "ios" ? "duckOthers" : "doNotMix",
      });
      if (!isActive) return;
      if (performance.now() - playerCreatedAtMs > PLAYER_START_TIMEOUT_MS) releasePlayer();
      if (player) player.play();
      else startPlayer();
    },
    stop() {
      if (!isActive) return;
      isActive = false;
      Vibration.cancel();
      releasePlayer();
    },
  };
}
