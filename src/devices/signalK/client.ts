import type { AxiosInstance, CreateAxiosDefaults } from "axios";
import { formatBearer, getApiFailure, REQUEST_TIMEOUT_MS } from "@/api/client";
import { isJsonObject, type JsonObject } from "@/devices/signalK/json";
import type { RecordKind } from "@/records/types";

const RESOURCES_PATH = "/signalk/v2/api/resources";
const DEFAULT_PORT = 3000;
/** A listing holds every point of every track, and a boat's computer is slow. */
const TRANSFER_TIMEOUT_MS = 60_000;
const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:]+\]|[a-z\d](?:[\w.-]*[a-z\d])?)\.?(?::(\d{1,5}))?(?:[/#?]\S*)?$/i;

/** The settings of a client for one Signal K server. `token` is the one that this server issued, never the account's. */
export function getClientConfig(baseUrl: string, token: string | null): CreateAxiosDefaults {
  return {
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: formatBearer(token) } : {},
  };
}

/** Returns the base URL for an address as a user types or pastes it, or null. A bare host gets Signal K's usual port. */
export function parseAddress(text: string): string | null {
  const [, scheme, host, port] = ADDRESS.exec(text.trim()) ?? [];
  if (!host || Number(port) > 65535) return null;
  const isMalformedIpv4 = /^[\d.]+$/.test(host) && !/^((25[0-5]|2[0-4]\d|1?\d?\d)(\.|$)){4}$/.test(host);
  if (isMalformedIpv4) return null;
  const portSuffix = port || !scheme ? `:${port ?? DEFAULT_PORT}` : "";
  return `${scheme ?? "http"}://${host}${portSuffix}`.toLowerCase();
}

/** Returns the status of a refused request, or null when there was no reply. Rethrows any other error. */
export function getFailureStatus(error: unknown): number | null {
  const failure = getApiFailure(error);
  return failure.kind === "refused" ? failure.status : null;
}

/** Returns the resources of `kind` by id, or null when the reply is not a listing. */
export async function listResources(
  http: AxiosInstance,
  kind: RecordKind,
  signal?: AbortSignal,
): Promise<JsonObject | null> {
  const { data } = await http.get<unknown>(`${RESOURCES_PATH}/${kind}s`, { timeout: TRANSFER_TIMEOUT_MS, signal });
  return isJsonObject(data) ? data : null;
}

/** Returns undefined for a missing resource, which the server reports as 404 or as an empty object. */
export async function getResource(http: AxiosInstance, kind: RecordKind, id: string): Promise<unknown> {
  const { status, data } = await http.get<unknown>(getResourcePath(kind, id), { validateStatus: isSuccessOrNotFound });
  return status === 404 || (isJsonObject(data) && Object.keys(data).length === 0) ? undefined : data;
}

export async function putResource(
  http: AxiosInstance,
  kind: RecordKind,
  id: string,
  resource: JsonObject,
): Promise<void> {
  await http.put(getResourcePath(kind, id), resource, kind === "track" ? { timeout: TRANSFER_TIMEOUT_MS } : {});
}

export async function deleteResource(http: AxiosInstance, kind: RecordKind, id: string): Promise<void> {
  await http.delete(getResourcePath(kind, id), { validateStatus: isSuccessOrNotFound });
}

export async function hasWaypointCollection(http: AxiosInstance): Promise<boolean> {
  const { data } = await http.get<unknown>(RESOURCES_PATH, { validateStatus: isSuccessOrNotFound });
  return isJsonObject(data) && "waypoints" in data;
}

/** Returns the identifier of the server's own vessel, which tells one boat's server from another's at the same address. */
export async function getVesselId(http: AxiosInstance, signal?: AbortSignal): Promise<string> {
  const { data } = await http.get<unknown>("/signalk/v1/api/self", { signal });
  return typeof data === "string" ? data : "";
}

function getResourcePath(kind: RecordKind, id: string): string {
  return `${RESOURCES_PATH}/${kind}s/${encodeURIComponent(id)}`;
}

function isSuccessOrNotFound(status: number): boolean {
  return status === 404 || (status >= 200 && status < 300);
}
