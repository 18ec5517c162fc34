import { CollectionExchange, isFatal, type ExchangeOptions } from "@/devices/exchange/collectionExchange";
import type { ExchangeReport, Interruption } from "@/devices/exchange/results";
import { getFailureStatus, listResources } from "@/devices/signalK/client";
import type { RecordKind } from "@/records/types";
import { CancelledError } from "@/utils/task";

export const ITEM_KINDS: readonly RecordKind[] = ["waypoint", "route", "track"];

/**
 * Brings the phone's records and a Signal K server's resources in step, in both directions.
 * A failure of the network or the server is in the report; it rejects only when the phone's storage fails.
 */
export async function exchangeWithPlotter(options: ExchangeOptions): Promise<ExchangeReport> {
  const report: ExchangeReport = { items: [], skippedKinds: [] };
  try {
    for (const [index, kind] of ITEM_KINDS.entries()) {
      const onProgress = (fraction: number) => options.onProgress?.((index + fraction) / ITEM_KINDS.length);
      await exchangeKind(kind, { ...options, onProgress }, report);
      onProgress(1);
    }
  } catch (error) {
    report.interruption = classifyInterruption(error, options.signal);
  }
  return report;
}

/** Rethrows an error that is neither a cancellation nor a failed request. */
export function classifyInterruption(error: unknown, signal?: AbortSignal): Interruption {
  if (error instanceof CancelledError || signal?.aborted) return "cancelled";
  const status = getFailureStatus(error);
  return status === 401 || status === 403 ? "unauthorized" : "unreachable";
}

async function exchangeKind(kind: RecordKind, options: ExchangeOptions, report: ExchangeReport): Promise<void> {
  let isUnsupported = false;
  const listing = await listResources(options.http, kind, options.signal).catch((error: unknown) => {
    if (isFatal(error)) throw error;
    isUnsupported = getFailureStatus(error) === 404;
    return null;
  });
  if (listing) await new CollectionExchange(kind, options, report.items).run(listing);
  else report.skippedKinds.push({ kind, reason: isUnsupported ? "unsupported" : "unreadable" });
}
