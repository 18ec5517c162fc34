import { create } from "axios";
import { proxy, subscribe } from "valtio";

import type { StandInContext } from "@dev/standIns/context";
import { createPlotterStandIn } from "@dev/standIns/plotter";
import type { Discovery } from "@/platform/discovery";

const SAMPLE_SERVER = { name: "Sample plotter", baseUrl: "http://plotter.invalid:3000" };

/** Finds the in-memory plotter. Any other address that the user types is reached over HTTP. */
export function createDiscoveryStandIn({ clock }: StandInContext) {
  const plotter = createPlotterStandIn(() => clock.now());
  const state = proxy({ isPermitted: true });
  const discovery: Discovery = {
    requestPermission: async () => state.isPermitted,
    scan(onChange) {
      const reportServers = () => onChange(plotter.state.isReachable && state.isPermitted ? [SAMPLE_SERVER] : []);
      reportServers();
      return subscribe(plotter.state, reportServers);
    },
    createClient: (config) =>
      config.baseURL === SAMPLE_SERVER.baseUrl ? plotter.createClient(config) : create(config),
  };
  return { ...discovery, state, plotter };
}
