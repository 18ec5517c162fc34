import { type JsonObject, toStringOrEmpty } from "@/devices/signalK/json";
import { parseDatetime } from "@/gpx/values";

export const STAMP_FORMAT_VERSION = 1;

/** What Leadline notes in a resource that it writes. */
export type Stamp = {
  /** The registered device, which the phones of one account share. */
  deviceId: string;
  version: string;
  updatedAt: string;
  /** The writer's cloud revision, and whether the cloud held exactly this version. */
  revision: number;
  isSynced: boolean;
  /** Set when a phone fills an empty plotter. A new value tells the other phones that what is missing was not deleted. */
  refillId?: string;
};

export function parseStamp(leadline: JsonObject): Stamp | undefined {
  const { formatVersion, deviceId, version, updatedAt, revision, isSynced } = leadline;
  const time = parseDatetime(toStringOrEmpty(updatedAt));
  if (formatVersion !== STAMP_FORMAT_VERSION || !time || typeof revision !== "number") return undefined;
  return {
    deviceId: toStringOrEmpty(deviceId),
    version: toStringOrEmpty(version),
    updatedAt: time,
    revision,
    isSynced: isSynced === true,
  };
}
