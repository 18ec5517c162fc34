import { countDaysLeft, type Entitlement, evaluateEntitlement } from "@/premium/entitlement";
import { formatDate } from "@/ui/time";

const TRIAL_DAY_COUNT = 14;

/** The plan at `nowMs`, in the user's words. */
export function describePlan(entitlement: Entitlement | null, nowMs: number): { title: string; subtitle: string } {
  const { tier, endsAtMs } = evaluateEntitlement(entitlement, nowMs);
  if (tier === "premium") {
    return {
      title: "Premium",
      subtitle: `${entitlement?.willRenew ? "Renews" : "Ends"} ${formatDate(endsAtMs, nowMs)}`,
    };
  }
  if (tier === "trial") {
    const dayCount = Math.min(TRIAL_DAY_COUNT, countDaysLeft(endsAtMs, nowMs));
    return { title: "Premium trial", subtitle: dayCount === 1 ? "Last day" : `${dayCount} days left` };
  }
  if (entitlement?.periodEndsAt) return { title: "Free plan", subtitle: "Your Premium has ended" };
  if (entitlement?.trialStartedAt) return { title: "Free plan", subtitle: "Your trial has ended" };
  return { title: "Free plan", subtitle: `Try Premium free for ${TRIAL_DAY_COUNT} days` };
}
