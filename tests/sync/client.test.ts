import { type AxiosProgressEvent, create, type InternalAxiosRequestConfig } from "axios";

import { createTestServices } from "@tests/support/services";
import { getApiFailure } from "@/api/client";
import { createSyncClient } from "@/sync/client";

test("times out after 10 s without progress, however long the upload has run", async () => {
  const { clock } = createTestServices();
  const request = await new Promise<InternalAxiosRequestConfig>((resolve) => {
    const http = create({ adapter: (config) => new Promise(() => resolve(config)) });
    void createSyncClient(http, clock).push({ items: [] });
  });

  for (let step = 0; step < 3; step++) {
    clock.advance(9999);
    request.onUploadProgress?.({} as AxiosProgressEvent);
  }
  expect(request.signal?.aborted).toBe(false);
  clock.advance(10_000);
  expect(request.signal?.aborted).toBe(true);
});

test("takes a Wi-Fi login page for an unreachable server", async () => {
  const http = create({
    adapter: async (config) => ({ config, status: 200, statusText: "OK", headers: {}, data: "<html>" }),
  });

  const failure = await createSyncClient(http, createTestServices().clock).pull("").catch(getApiFailure);

  expect(failure).toEqual({ kind: "unreachable" });
});
