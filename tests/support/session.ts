import { saveSession } from "@/account/session";
import { getServices } from "@/platform/services";
import { applyEntitlement, type Tier } from "@/premium/entitlement";
import { DAY_MS } from "@/ui/time";

const TEST_ACCOUNT = { id: "00000000-0000-4000-8000-000000000001", email: "angler@example.com" };

/** Signs a Jest test in without a server. A trial lasts 14 days from now, and Premium 365. Call setUpServices first. */
export async function setUpSession(tier: Tier = "free"): Promise<void> {
  const formatAfterDays = (dayCount: number) => new Date(getServices().clock.now() + dayCount * DAY_MS).toISOString();
  await saveSession(TEST_ACCOUNT, "test-token");
  await applyEntitlement({
    userId: TEST_ACCOUNT.id,
    tier,
    status: "active",
    willRenew: false,
    ...(tier === "trial" && { trialStartedAt: formatAfterDays(0), trialEndsAt: formatAfterDays(14) }),
    ...(tier === "premium" && { periodEndsAt: formatAfterDays(365) }),
  });
}
