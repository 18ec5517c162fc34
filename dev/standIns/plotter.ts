import {
  AxiosError,
  create,
  type AxiosAdapter,
  type CreateAxiosDefaults,
  type InternalAxiosRequestConfig,
} from "axios";
import { proxy } from "valtio";
import type { JsonObject } from "@/devices/signalK/json";

const TOKEN = "stand-in-plotter-token";
const REQUEST_PATH = "/signalk/v1/requests/1";
const RESOURCE_PATH = /^\/signalk\/v2\/api\/resources\/(\w+)(?:\/([^/]+))?$/;

type Reply = [status: number, data?: unknown];
type Collection = "waypoints" | "routes" | "tracks";

/**
 * A Signal K server in memory, reached through an axios adapter. It copies the behaviour of signalk-server
 * that the exchange depends on; tests/devices runs one suite against both.
 */
export function createPlotterStandIn(getNowMs: () => number) {
  const state = proxy({
    isReachable: true,
    /** Writes need the token that an approved access request returns. */
    isSecured: true,
    accessAnswer: "APPROVED" as "APPROVED" | "DENIED" | "PENDING",
    hasTracks: true,
    /** Reads give empty objects and writes fail, as with a broken disk. */
    isStorageUnreadable: false,
    vesselId: "vessels.urn:mrn:signalk:uuid:5a3f7c1e-0b52-4c0e-9d57-3f1f4a6b8c90",
  });
  const resources: Record<Collection, Map<string, JsonObject>> = {
    waypoints: new Map(),
    routes: new Map(),
    tracks: new Map(),
  };
  /** `shouldLoseReply` runs after a request has taken effect. */
  const hooks = { shouldLoseReply: (_request: InternalAxiosRequestConfig) => false };

  /** Stores a resource as any client's PUT does. */
  function putResource(collection: Collection, id: string, resource: JsonObject): void {
    resources[collection].set(id, { ...resource, timestamp: new Date(getNowMs()).toISOString(), $source: "stand-in" });
  }

  function answerResourceRequest(request: InternalAxiosRequestConfig, collection: Collection, id?: string): Reply {
    const stored = state.isStorageUnreadable ? new Map<string, JsonObject>() : resources[collection];
    if (request.method === "get") return [200, id ? (stored.get(id) ?? {}) : Object.fromEntries(stored)];
    if (state.isSecured && request.headers.Authorization !== `Bearer ${TOKEN}`) return [403];
    if (!id || state.isStorageUnreadable) return [400];
    if (request.method === "delete") return [stored.delete(id) ? 200 : 404];
    putResource(collection, id, JSON.parse(request.data));
    return [200];
  }

  function answerRequest(request: InternalAxiosRequestConfig): Reply {
    const collections = Object.keys(resources).filter((name) => name !== "tracks" || state.hasTracks);
    const [, collection = "", id] = RESOURCE_PATH.exec(request.url ?? "") ?? [];
    if (collections.includes(collection)) return answerResourceRequest(request, collection as Collection, id);
    switch (request.url) {
      case "/signalk":
        return [200, { endpoints: { v1: {} } }];
      case "/signalk/v1/api/self":
        return [200, state.vesselId];
      case "/signalk/v2/api/resources":
        return [200, Object.fromEntries(collections.map((name) => [name, {}]))];
      case "/signalk/v1/access/requests":
        return state.isSecured ? [202, { state: "PENDING", href: REQUEST_PATH }] : [500];
      case REQUEST_PATH: {
        const permission = state.accessAnswer;
        const accessRequest = { permission, token: permission === "APPROVED" ? TOKEN : undefined };
        return [200, permission === "PENDING" ? { state: "PENDING" } : { state: "COMPLETED", accessRequest }];
      }
      default:
        return [404];
    }
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!state.isReachable) throw new AxiosError("the plotter is unreachable", AxiosError.ERR_NETWORK, config);
    const [status, data = {}] = answerRequest(config);
    if (hooks.shouldLoseReply(config)) throw new AxiosError("the reply was lost", AxiosError.ECONNABORTED, config);
    const response = { status, statusText: "", data: JSON.stringify(data), headers: {}, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`the plotter answered ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };

  return {
    state,
    hooks,
    resources,
    putResource,
    adapter,
    /** Without `config`, the client has write access already. */
    createClient: (config: CreateAxiosDefaults = { headers: { Authorization: `Bearer ${TOKEN}` } }) =>
      create({ ...config, adapter }),
  };
}

export type PlotterStandIn = ReturnType<typeof createPlotterStandIn>;
