import type { useRouteCheck } from "@/routes/api";
import { RouteWarnings } from "@/routes/components/RouteSummary";
import { Notice } from "@/ui/Notice";

/** The outcome of checking a drawn or saved route. An unchecked route never looks safe. */
export function CheckStatus({ check }: { check: ReturnType<typeof useRouteCheck> }) {
  switch (check.status) {
    case "idle":
      return null;
    case "loading":
      return <Notice title="Checking against the chart…" />;
    case "failure": {
      const detail =
        check.failure.kind === "unreachable"
          ? "Checking needs a connection. Look over each leg yourself."
          : "Look over each leg yourself.";
      return (
        <Notice
          tone="warning"
          title="Not checked for depth or hazards"
          detail={detail}
          action={{ label: "Try again", onPress: check.retry }}
        />
      );
    }
    case "success":
      return (
        <>
          {check.data.unsafeStretches.length === 0 && <Notice tone="success" title="Stays in charted safe water" />}
          <RouteWarnings report={check.data} />
        </>
      );
  }
}
