import { AxiosError } from "axios";
import { registerRootComponent } from "expo";

import { DevPanel } from "@dev/panel/DevPanel";
import { createPreviewHandle } from "@dev/previewHandle";
import { createStandIns } from "@dev/standIns";
import { createClockStandIn } from "@dev/standIns/clock";
import { createBrowserStorage } from "@dev/standIns/storage";
import { apiClient } from "@/api/client";
import { systemClock } from "@/platform/clock";
import { Root } from "@/shell/Root";
import { startApplication } from "@/shell/startApplication";

const CLOCK_OFFSET_KEY = "clock-offset-ms";

const options = window.leadlinePreviewOptions ?? {};
const standIns = createStandIns({
  apiUrl: options.apiUrl ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`,
  clock: createClockStandIn(systemClock, Number(sessionStorage.getItem(CLOCK_OFFSET_KEY))),
  storage: createBrowserStorage(),
});
addEventListener("pagehide", () => sessionStorage.setItem(CLOCK_OFFSET_KEY, String(standIns.clock.getOffsetMs())));

// The browser's own offline mode and the dev panel's airplane mode have the same effect.
const followBrowserConnection = () => (standIns.network.state.isOnline = navigator.onLine);
followBrowserConnection();
addEventListener("online", followBrowserConnection);
addEventListener("offline", followBrowserConnection);
apiClient.interceptors.request.use((request) => {
  if (!standIns.network.state.isOnline) throw new AxiosError("airplane mode is on", AxiosError.ERR_NETWORK, request);
  return request;
});

const started = startApplication(standIns);
window.leadline = createPreviewHandle(standIns, started);

registerRootComponent(() => (
  <>
    <Root started={started} />
    {!options.isPanelHidden && <DevPanel standIns={standIns} />}
  </>
));
