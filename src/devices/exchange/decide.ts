import type { Baseline } from "@/devices/exchange/baselines";
import type { PlotterItem } from "@/devices/exchange/parseResource";
import type { SyncedRecord } from "@/records/types";

/** `isLoserKept` saves the version that is replaced or deleted as a conflict copy. */
export type Decision = {
  action: "none" | "send" | "receive" | "deleteOnPlotter" | "deleteOnPhone";
  isLoserKept?: boolean;
};

export type Comparison = {
  deviceId: string;
  /** Absent when the phone never had the item, or has purged it. */
  phone?: { record: SyncedRecord; version: string };
  plotter?: Pick<PlotterItem, "hash" | "stamp" | "updatedAt">;
  baseline?: Baseline;
  /** Whether an item that another client wrote has the phone's name, notes and geometry. */
  hasSameSharedContent: boolean;
  /** Whether an item missing from the plotter's listing was deleted there. */
  isListingTrusted: boolean;
};

export function isInCloud({ syncState, revision }: SyncedRecord): boolean {
  return syncState !== "local" && revision > 0;
}

/** The three-way merge of one item. */
export function decideAction(comparison: Comparison): Decision {
  const { deviceId, phone, plotter, baseline, hasSameSharedContent, isListingTrusted } = comparison;
  const stamp = plotter?.stamp;
  const wasReplyLost = stamp !== undefined && stamp.version === baseline?.sentVersion;
  const hasPhoneChanged = phone?.version !== (wasReplyLost ? stamp.version : baseline?.phoneVersion);

  if (!plotter) {
    if (!phone || phone.record.deleted) return { action: "none" };
    const wasDeleted = isListingTrusted && !hasPhoneChanged && baseline?.sentVersion === undefined;
    return { action: wasDeleted ? "deleteOnPhone" : "send" };
  }
  const hasPlotterChanged =
    !wasReplyLost && (plotter.hash !== baseline?.plotterHash || (!!stamp && stamp.version !== baseline.plotterVersion));
  // The time of a purged delete is known only to the cloud, which applies the conflict rule to a received edit.
  if (!phone) return { action: hasPlotterChanged ? "receive" : "deleteOnPlotter" };

  const { record } = phone;
  const isSameVersion = stamp ? stamp.version === phone.version : hasSameSharedContent;
  // Another phone of this account wrote the plotter's copy; the cloud revisions can tell which version came first.
  const siblingStamp = stamp?.deviceId === deviceId ? stamp : undefined;
  const isPlotterBehind = !!siblingStamp?.isSynced && siblingStamp.revision <= record.revision;
  const isPhoneBehind = !!siblingStamp && isInCloud(record) && siblingStamp.revision >= record.revision;
  const isPlotterLater = Date.parse(plotter.updatedAt ?? "") > Date.parse(record.updatedAt);

  if (record.deleted) {
    if (!hasPlotterChanged || isSameVersion || isPlotterBehind) return { action: "deleteOnPlotter" };
    return isPlotterLater ? { action: "receive" } : { action: "deleteOnPlotter", isLoserKept: true };
  }
  if (isSameVersion || (!hasPlotterChanged && !hasPhoneChanged)) return { action: "none" };
  if (!hasPlotterChanged || isPlotterBehind) return { action: "send" };
  // After a plotter is wiped, a phone that is out of date refills it with old versions.
  const mayBeOldVersion = !!stamp && !isPlotterLater;
  if (!mayBeOldVersion && (!hasPhoneChanged || isPhoneBehind)) return { action: "receive" };
  return { action: isPlotterLater ? "receive" : "send", isLoserKept: true };
}
