import type { ApiFailure, Schemas } from "@/api/client";
import { toText } from "@/geo/units";
import type { Formatters } from "@/settings/formatters";

export type RouteMessage = { tone: "info" | "warning" | "danger"; title: string; detail?: string };

const REFUSAL_DETAILS: Record<Schemas["RouteRefusal"]["code"], string> = {
  outside_coverage: "There is no detailed chart for this area yet.",
  start_unsafe: "There’s no water that deep near the start.",
  destination_unsafe: "There’s no water that deep near the destination.",
  via_unsafe: "There’s no water that deep near one of the via points.",
  disconnected: "Land or shallow water lies in the way.",
  air_draft: "A bridge or cable on the way is too low for your air draft, or its clearance isn’t charted.",
  too_long: "This trip is too long to plan in one go. Plan it in parts.",
};

export function describeAutorouteFailure(failure: ApiFailure): RouteMessage & { canRetry: boolean } {
  if (failure.kind === "unreachable") {
    return {
      tone: "warning",
      title: "Autoroute needs a connection",
      detail: "You can still draw a route by hand.",
      canRetry: true,
    };
  }
  if (failure.status === 422) {
    const detail = REFUSAL_DETAILS[failure.code as keyof typeof REFUSAL_DETAILS];
    return {
      tone: "danger",
      title: "No safe route – try a different destination or safety depth",
      detail,
      canRetry: false,
    };
  }
  const detail =
    failure.status === 429 ? "That was a lot of routes at once. Wait a minute." : "The server had a problem.";
  return { tone: "danger", title: "Autoroute didn’t work", detail, canRetry: true };
}

const UNSAFE_REASONS: Record<Schemas["UnsafeStretch"]["reason"], string> = {
  land: "Crosses land or a structure",
  shallow: "Shallower than your safety depth",
  hazard: "Passes a rock, wreck or obstruction",
  uncharted: "Crosses uncharted water",
  low_span: "Passes a bridge or cable that may be too low",
};

function describeUnsafeStretches(
  stretches: readonly Schemas["UnsafeStretch"][],
  { formatDistance }: Formatters,
): RouteMessage[] {
  return Object.entries(UNSAFE_REASONS).flatMap(([reason, title]): RouteMessage[] => {
    const matches = stretches.filter((stretch) => stretch.reason === reason);
    if (matches.length === 0) return [];
    const lengthM = matches.reduce((sum, stretch) => sum + stretch.endDistanceM - stretch.startDistanceM, 0);
    const legNumbers = [...new Set(matches.map(({ legIndex }) => legIndex + 1))];
    const legs =
      legNumbers.length > 5
        ? `${legNumbers.length} legs`
        : `leg${legNumbers.length > 1 ? "s" : ""} ${legNumbers.join(", ")}`;
    return [
      {
        tone: "danger",
        title,
        detail: `${toText(formatDistance(Math.max(lengthM, 1)))} on ${legs}, marked on the chart.`,
      },
    ];
  });
}

function describeSpan(
  { kind, name, distanceM, clearanceM, openClearanceM, isOpening }: Schemas["OverheadSpan"],
  { formatDepth, formatDistance }: Formatters,
): RouteMessage {
  const subject = kind === "cable" ? "Overhead cable" : isOpening ? "Opening bridge" : "Fixed bridge";
  const clearance =
    clearanceM === undefined
      ? "clearance not charted"
      : `${toText(formatDepth(clearanceM))} clearance${isOpening ? " when closed" : ""}`;
  const details = [
    name,
    `${toText(formatDistance(distanceM))} from the start`,
    openClearanceM && `${toText(formatDepth(openClearanceM))} when open`,
  ];
  return { tone: "warning", title: `${subject}, ${clearance}`, detail: details.filter(Boolean).join(" · ") };
}

const UNCHECKED_SUBJECTS = { start: "from the start", via: "to a via point", destination: "to the destination" };

/** Everything to know about a computed or checked route, the most serious first. */
export function describeWarnings(
  report: Schemas["Autoroute"] | Schemas["RouteCheck"],
  formatters: Formatters,
): RouteMessage[] {
  const describeLength = (lengthM: number) => toText(formatters.formatDistance(lengthM));
  const stretches =
    "unsafeStretches" in report
      ? describeUnsafeStretches(report.unsafeStretches, formatters)
      : report.uncheckedStretches.map(({ stop, distanceM }): RouteMessage => ({
          tone: "warning",
          title: `${describeLength(distanceM)} ${UNCHECKED_SUBJECTS[stop]} is not checked`,
          detail: "That stretch is outside safe water. Go slowly and keep a lookout.",
        }));
  const coarseChart: RouteMessage[] =
    report.coarseChartLengthM > 0
      ? [
          {
            tone: "warning",
            title: `${describeLength(report.coarseChartLengthM)} has no detailed chart`,
            detail: "Small hazards there may be missing.",
          },
        ]
      : [];
  return [...stretches, ...report.spans.map((span) => describeSpan(span, formatters)), ...coarseChart];
}
