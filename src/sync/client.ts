import { AxiosError, type AxiosInstance, type AxiosRequestConfig } from "axios";

import { REQUEST_TIMEOUT_MS, type Schemas } from "@/api/client";
import type { Clock } from "@/platform/clock";
import type { SyncClient } from "@/sync/types";

/** The timeout counts time without progress, because a long track needs more than 10 s on a mobile connection. */
export function createSyncClient(http: AxiosInstance, clock: Clock, signal?: AbortSignal): SyncClient {
  async function sendRequest<T>(config: AxiosRequestConfig, isValid: (body: T | undefined) => boolean): Promise<T> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let cancelTimer = () => {};
    const restartTimer = () => {
      cancelTimer();
      cancelTimer = clock.setTimer(abort, REQUEST_TIMEOUT_MS);
    };
    restartTimer();
    signal?.addEventListener("abort", abort);
    if (signal?.aborted) abort();
    try {
      const progress = { onUploadProgress: restartTimer, onDownloadProgress: restartTimer };
      const { data } = await http.request<T>({
        url: "/sync",
        timeout: 0,
        signal: controller.signal,
        ...progress,
        ...config,
      });
      // A marina's Wi-Fi login page can answer with status 200.
      if (!isValid(data)) throw new AxiosError("reply does not match the sync contract", AxiosError.ERR_BAD_RESPONSE);
      return data;
    } finally {
      cancelTimer();
      signal?.removeEventListener("abort", abort);
    }
  }

  return {
    pull: (since) => sendRequest<Schemas["SyncPage"]>({ params: { since } }, (page) => Array.isArray(page?.items)),
    push: (data) =>
      sendRequest<Schemas["SyncPushReply"]>(
        { method: "POST", data },
        (reply) => reply?.results?.length === data.items.length,
      ),
  };
}
