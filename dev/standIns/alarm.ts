import { Asset } from "expo-asset";
import { proxy } from "valtio";

import type { StandInContext } from "@dev/standIns/context";

import type { Alarm } from "@/platform/alarm";

/** Plays the real sound where there is a browser to play it. `isBroken` makes playback fail. */
export function createAlarmStandIn(_context: StandInContext) {
  const state = proxy({ isPlaying: false, isVibrating: false, isBroken: false });
  let audio: HTMLAudioElement | undefined;

  function playInBrowser(): void {
    if (typeof Audio === "undefined") return;
    audio ??= new Audio(Asset.fromModule(require("../../assets/anchor_alarm.wav")).uri);
    audio.loop = true;
    // A browser refuses to play before the first touch on the page.
    audio.play().catch(() => undefined);
  }

  const alarm: Alarm = {
    async play() {
      state.isVibrating = true;
      if (state.isBroken) throw new Error("audio session could not be activated");
      state.isPlaying = true;
      playInBrowser();
    },
    stop() {
      Object.assign(state, { isPlaying: false, isVibrating: false });
      audio?.pause();
    },
  };
  return { ...alarm, state };
}
