import type { BillingOutcome, StoreOffer } from "@/platform/billing";

export type OutcomeMessage = { tone: "info" | "success" | "warning" | "danger"; title: string; detail: string };

const PERIOD_UNITS: Partial<Record<string, string>> = { D: "day", W: "week", M: "month", Y: "year" };
const PLAN_NAMES: Partial<Record<string, string>> = { P1W: "Weekly", P1M: "Monthly", P1Y: "Yearly" };

/** "a year", or "every 3 months". */
function formatPeriod(period: string): string {
  const [, count, unitCode] = /^P(\d+)([DWMY])$/.exec(period) ?? [];
  const unit = PERIOD_UNITS[unitCode ?? ""];
  if (!unit) return "each billing period";
  return count === "1" ? `a ${unit}` : `every ${count} ${unit}s`;
}

export function formatPrice({ price, period }: StoreOffer): string {
  return `${price} ${formatPeriod(period)}`;
}

export function getPlanName({ period }: StoreOffer): string {
  return PLAN_NAMES[period] ?? "Premium";
}

export function describeRenewalTerms(offer: StoreOffer, storeName: string): string {
  return `Charged through ${storeName} when you confirm. Renews automatically at ${formatPrice(offer)} unless you cancel in ${storeName} at least 24 hours before the period ends.`;
}

/** Returns undefined for an outcome that the plan's status already shows. */
export function describeOutcome(outcome: BillingOutcome, storeName: string): OutcomeMessage | undefined {
  const messages: Partial<Record<BillingOutcome, OutcomeMessage>> = {
    trialUsed: { tone: "info", title: "You’ve already had your free trial", detail: "Subscribe to get Premium back." },
    restored: { tone: "success", title: "Purchase restored", detail: "Premium is on for this account." },
    nothingToRestore: {
      tone: "info",
      title: "No subscription found",
      detail: `Check that you’re signed in to ${storeName} with the account that paid.`,
    },
    pending: {
      tone: "warning",
      title: "Waiting for payment approval",
      detail: "Premium turns on by itself once the payment goes through. You don’t need to buy it again.",
    },
    cancelled: { tone: "info", title: "Cancelled", detail: "You haven’t been charged." },
    failed: {
      tone: "danger",
      title: "The purchase didn’t go through",
      detail: `Check your payment method in ${storeName} and try again.`,
    },
    unconfirmed: {
      tone: "warning",
      title: "Paid, but not switched on yet",
      detail: "We can’t reach Leadline. Your purchase is safe, and we’ll try again when your signal is back.",
    },
    rejected: {
      tone: "danger",
      title: "We couldn’t confirm this purchase",
      detail: `Tap Restore purchase. If you were charged and Premium stays off, ask ${storeName} for a refund.`,
    },
    ownedByAnotherAccount: {
      tone: "warning",
      title: "This subscription is on another Leadline account",
      detail: "Sign out, then sign in with the e-mail you used when you subscribed.",
    },
    storeUnavailable: {
      tone: "danger",
      title: `Can’t reach ${storeName}`,
      detail: "Check that you’re signed in to it and that purchases are allowed on this phone.",
    },
    serverUnavailable: { tone: "danger", title: "Can’t reach Leadline", detail: "Check your signal and try again." },
  };
  return messages[outcome];
}
