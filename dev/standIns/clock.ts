import type { Clock } from "@/platform/clock";

type Timer = { dueMs: number; callback(): void };

export type ClockStandIn = Clock & {
  getOffsetMs(): number;
  /** Moves the clock forward and runs the timers that fall due, in order. */
  advance(durationMs: number): void;
};

/** `baseClock` plus an offset. Tests pass a base clock that stands still. */
export function createClockStandIn(baseClock: Clock, initialOffsetMs = 0): ClockStandIn {
  let offsetMs = initialOffsetMs;
  let cancelWakeUp = () => {};
  const timers = new Set<Timer>();
  const now = () => baseClock.now() + offsetMs;
  const getNextTimer = () => [...timers].sort((a, b) => a.dueMs - b.dueMs)[0];

  function scheduleWakeUp(): void {
    cancelWakeUp();
    const timer = getNextTimer();
    if (timer) cancelWakeUp = baseClock.setTimer(() => advance(0), Math.min(timer.dueMs - now(), 2 ** 31 - 1));
  }

  function advance(durationMs: number): void {
    const targetOffsetMs = offsetMs + durationMs;
    const targetMs = now() + durationMs;
    for (let timer = getNextTimer(); timer && timer.dueMs <= targetMs; timer = getNextTimer()) {
      timers.delete(timer);
      offsetMs = Math.min(targetOffsetMs, offsetMs + Math.max(0, timer.dueMs - now()));
      timer.callback();
    }
    offsetMs = targetOffsetMs;
    scheduleWakeUp();
  }

  return {
    now,
    advance,
    getOffsetMs: () => offsetMs,
    setTimer(callback, delayMs) {
      const timer = { dueMs: now() + delayMs, callback };
      timers.add(timer);
      scheduleWakeUp();
      return () => void timers.delete(timer);
    },
  };
}
