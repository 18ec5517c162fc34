import type { Outcome } from "@/devices/exchange/results";
import type { AccessFailure } from "@/devices/signalK/access";
import type { Device, Pairing } from "@/devices/state";
import type { DeviceSyncReport } from "@/devices/syncDevice";
import { formatDate, formatTime } from "@/ui/time";
import { formatCount } from "@/utils/text";

export const UPDATE_MESSAGE = "Update device software to 20.0 or later";

type Message = { title: string; detail: string };

export const ACCESS_MESSAGES: Record<AccessFailure, Message> = {
  unreachable: {
    title: "No answer from that address",
    detail: "Join the boat’s Wi-Fi and check that the plotter is on.",
  },
  notSignalK: {
    title: "That isn’t a Signal K server",
    detail: "Check the address and the port, which is usually 3000.",
  },
  noResources: {
    title: "It can’t store waypoints yet",
    detail: "In Signal K’s admin page, turn on the Resources Provider plugin.",
  },
  requestsDisabled: {
    title: "It isn’t taking new devices",
    detail: "In Signal K’s admin page, open Security, Settings and allow new device registration.",
  },
  denied: { title: "Access was denied", detail: "Try again, and approve Leadline with Read/Write permission." },
  expired: { title: "The request ran out", detail: "Try again, and approve it while this screen is open." },
};

const CLOUD_REASONS = {
  unpaired: "This phone isn’t paired with the plotter yet.",
  unreachable: "The plotter isn’t on this Wi-Fi.",
  otherVessel: "A different boat’s plotter has that address on this Wi-Fi.",
};

export function describeLastSync(device: Device, pairing: Pairing | undefined): string {
  const times = [device.lastSyncAt, pairing?.lastSyncAt].flatMap((time) => (time ? Date.parse(time) : []));
  if (times.length === 0) return "Not synced yet";
  const timeMs = Math.max(...times);
  return `Last sync ${formatDate(timeMs)}, ${formatTime(timeMs)}`;
}

export function describeOutcome(outcome: Outcome, path: DeviceSyncReport["path"]): string {
  const peer = path === "wifi" ? "the plotter" : "the cloud";
  return {
    failed: "Not synced",
    conflict: "Changed on both sides. Both versions kept.",
    deletedOnPhone: path === "wifi" ? "Deleted on the plotter, so removed here" : "Deleted elsewhere, so removed here",
    received: `Received from ${peer}`,
    sent: `Sent to ${peer}`,
    deletedOnPlotter: `Removed from ${peer}`,
    unchanged: "Up to date",
  }[outcome];
}

export function describeReport(
  report: DeviceSyncReport,
): Message & { tone: "success" | "info" | "warning" | "danger" } {
  const { interruption, items } = report;
  if (report.path === "cloud") {
    const reason = CLOUD_REASONS[report.reason];
    return interruption
      ? {
          tone: "warning",
          title: "Can’t reach the plotter or the cloud",
          detail: `${reason} Your changes are safe on this phone. Try again with a signal or on board.`,
        }
      : {
          tone: "info",
          title: "Synced through the cloud",
          detail: `${reason} It gets these changes when it next connects, or when you sync on board.`,
        };
  }
  if (interruption === "unauthorized") {
    return {
      tone: "danger",
      title: "The plotter refused this phone",
      detail: "Pair again, and approve Leadline with Read/Write permission.",
    };
  }
  if (interruption) {
    return {
      tone: "warning",
      title: "Lost the plotter part-way",
      detail: "Nothing is lost. Check the boat’s Wi-Fi and sync again.",
    };
  }
  const failedCount = items.filter(({ outcome }) => outcome === "failed").length;
  const changedCount = items.filter(({ outcome }) => outcome !== "unchanged").length - failedCount;
  const changes = changedCount > 0 ? `${formatCount(changedCount, "item")} updated.` : "Nothing had changed.";
  const title = "Synced over the boat’s Wi-Fi";
  return failedCount > 0
    ? {
        tone: "warning",
        title,
        detail: `${formatCount(failedCount, "item")} couldn’t sync. ${changedCount > 0 ? changes : ""}`.trim(),
      }
    : { tone: "success", title, detail: changes };
}

export function describeSkippedKind({ kind, reason }: DeviceSyncReport["skippedKinds"][number]): Message {
  return reason === "unsupported"
    ? {
        title: `This plotter doesn’t store ${kind}s`,
        detail: `Add a “${kind}s” collection in Signal K’s Resources Provider, or export them as GPX.`,
      }
    : {
        title: `The plotter couldn’t list its ${kind}s`,
        detail: "None were changed or deleted. Restart the plotter and sync again.",
      };
}
