import type { AxiosInstance } from "axios";
import { getFailureStatus, hasWaypointCollection } from "@/devices/signalK/client";
import { isJsonObject } from "@/devices/signalK/json";

export type AccessFailure = "unreachable" | "notSignalK" | "noResources" | "requestsDisabled" | "denied" | "expired";

/** A null token means that the server has its security turned off. */
export type AccessState =
  | { status: "pending"; href: string }
  | { status: "granted"; token: string | null }
  | { status: "failed"; failure: AccessFailure };

type AccessReply = { state?: string; href?: string; accessRequest?: { permission?: string; token?: string } };

/** Checks that `http` reaches a Signal K server that stores waypoints, and asks it for write access. */
export async function requestAccess(http: AxiosInstance, clientId: string): Promise<AccessState> {
  try {
    const { data } = await http.get<unknown>("/signalk");
    if (!isJsonObject(data) || !isJsonObject(data.endpoints)) return createFailedState("notSignalK");
  } catch (error) {
    return createFailedState(getFailureStatus(error) === null ? "unreachable" : "notSignalK");
  }
  try {
    if (!(await hasWaypointCollection(http))) return createFailedState("noResources");
  } catch (error) {
    // A server may hide its collections until access is granted.
    if (getFailureStatus(error) === null) return createFailedState("unreachable");
  }
  try {
    const request = { clientId, description: "Leadline", permissions: "readwrite" };
    return parseReply((await http.post<AccessReply | null>("/signalk/v1/access/requests", request)).data);
  } catch (error) {
    const status = getFailureStatus(error);
    if (status === null) return createFailedState("unreachable");
    // signalk-server answers 404 or 500, and the specification 501, when there is no security to grant access.
    return [404, 500, 501].includes(status)
      ? { status: "granted", token: null }
      : createFailedState("requestsDisabled");
  }
}

/** Asks once whether the owner has answered the request at `href`. A lost connection leaves it pending. */
export async function pollAccess(http: AxiosInstance, href: string): Promise<AccessState> {
  try {
    return parseReply((await http.get<AccessReply | null>(href)).data, href);
  } catch (error) {
    return getFailureStatus(error) === null ? { status: "pending", href } : createFailedState("expired");
  }
}

function parseReply(reply: AccessReply | null, href = reply?.href): AccessState {
  if (reply?.state === "PENDING") {
    // Only a path on the same server is followed.
    return href?.startsWith("/signalk/") ? { status: "pending", href } : createFailedState("notSignalK");
  }
  const { permission, token } = reply?.accessRequest ?? {};
  return permission === "APPROVED" && token ? { status: "granted", token } : createFailedState("denied");
}

function createFailedState(failure: AccessFailure): AccessState {
  return { status: "failed", failure };
}
