import { useEffect, useEffectEvent, useState } from "react";

import { type ApiFailure, getApiFailure } from "@/api/client";
import { useNetwork } from "@/api/networkState";
import { getServices } from "@/platform/services";

export type RequestResult<T> =
  { status: "idle" | "loading" } | { status: "success"; data: T } | { status: "failure"; failure: ApiFailure };

/**
 * Calls `send` when `key` changes, after `debounceMs`, and cancels the previous call. A null `key` sends nothing.
 * The result always belongs to the current `key`. An unreachable server is tried again when the connection returns.
 */
export function useRequest<T>(
  key: string | null,
  send: (signal: AbortSignal) => Promise<T>,
  debounceMs = 0,
): RequestResult<T> & { retry(): void } {
  const [attemptCount, setAttemptCount] = useState(0);
  const [settled, setSettled] = useState<{ requestKey: string; result: RequestResult<T> }>();
  const requestKey = key === null ? null : `${attemptCount}:${key}`;
  const retry = () => setAttemptCount((count) => count + 1);
  const sendLatest = useEffectEvent(send);

  useEffect(() => {
    if (requestKey === null) return;
    const controller = new AbortController();
    const settle = (result: RequestResult<T>) => {
      if (!controller.signal.aborted) setSettled({ requestKey, result });
    };
    const cancelTimer = getServices().clock.setTimer(() => {
      sendLatest(controller.signal).then(
        (data) => settle({ status: "success", data }),
        (error: unknown) => settle({ status: "failure", failure: getApiFailure(error) }),
      );
    }, debounceMs);
    return () => {
      cancelTimer();
      controller.abort();
    };
  }, [requestKey, debounceMs]);

  const pending: RequestResult<T> = { status: requestKey === null ? "idle" : "loading" };
  const result = settled?.requestKey === requestKey ? settled.result : pending;

  const { isOnline } = useNetwork();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && result.status === "failure") retry();
  }
  return { ...result, retry };
}
