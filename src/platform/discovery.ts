import { create, type AxiosInstance, type CreateAxiosDefaults } from "axios";
import Zeroconf, { type Service } from "react-native-zeroconf";

export type DiscoveredServer = { name: string; baseUrl: string };

/** Finds and reaches Signal K servers on the local network. */
export type Discovery = {
  /** Asks the user when they have not been asked yet. Resolves to false when they have refused. */
  requestPermission(): Promise<boolean>;
  /** Calls `onChange` with every server found so far, until the returned function is called. */
  scan(onChange: (servers: DiscoveredServer[]) => void): () => void;
  createClient(config: CreateAxiosDefaults): AxiosInstance;
};

const SCHEMES = ["http", "https"];

function toServer(scheme: string, { name, host, port, ipv4 }: Service): DiscoveredServer {
  // Older Android versions cannot resolve a .local name.
  return { name, baseUrl: `${scheme}://${ipv4[0] ?? host.replace(/\.$/, "")}:${port}` };
}

export function createNativeDiscovery(): Discovery {
  return {
    async requestPermission() {
      const zeroconf = new Zeroconf();
      try {
        return (await zeroconf.checkLocalNetworkAccess({ type: "signalk-http" })) !== "denied";
      } finally {
        zeroconf.removeDeviceListeners();
      }
    },
    scan(onChange) {
      const scans = SCHEMES.map((scheme) => ({ scheme, zeroconf: new Zeroconf() }));
      const reportServers = () =>
        onChange(
          scans.flatMap(({ scheme, zeroconf }) =>
            Object.values(zeroconf.getServices())
              // A service that is found but not yet resolved has only a name.
              .filter(({ port }) => port)
              .map((service) => toServer(scheme, service)),
          ),
        );
      for (const { scheme, zeroconf } of scans) {
        zeroconf.on("update", reportServers);
        // The user can still type the address.
        zeroconf.on("error", (error) => console.warn("mDNS scan failed", error));
        zeroconf.scan({ type: `signalk-${scheme}` });
      }
      return () => {
        for (const { zeroconf } of scans) {
          zeroconf.stop();
          zeroconf.removeDeviceListeners();
        }
      };
    },
    createClient: create,
  };
}
