import type { StandIns } from "@dev/standIns";
import { setUpServices, TEST_START_MS } from "@tests/support/services";
import { setUpSession } from "@tests/support/session";
import { describePlan } from "@/account/plan";
import { saveSession, sessionState } from "@/account/session";
import {
  applyEntitlement,
  type Entitlement,
  entitlementState,
  hasPremium,
  loadEntitlement,
} from "@/premium/entitlement";
import { DAY_MS, MINUTE_MS } from "@/ui/time";

let services: StandIns;

beforeEach(async () => void (services = await setUpServices()));

const formatAfterDays = (dayCount: number) => new Date(TEST_START_MS + dayCount * DAY_MS).toISOString();

async function applyPremium(changes: Partial<Entitlement>): Promise<void> {
  await setUpSession();
  const userId = `${sessionState.account?.id}`;
  await applyEntitlement({
    userId,
    tier: "premium",
    status: "active",
    willRenew: false,
    periodEndsAt: formatAfterDays(30),
    ...changes,
  });
}

test("a trial ends after exactly 14 days, without a connection", async () => {
  await setUpSession("trial");

  services.clock.advance(14 * DAY_MS - 1);
  expect([entitlementState.tier, hasPremium()]).toEqual(["trial", true]);
  services.clock.advance(1);
  expect([entitlementState.tier, hasPremium()]).toEqual(["free", false]);
});

test.each([
  [13 * DAY_MS, "trial"],
  [14 * DAY_MS + MINUTE_MS, "free"],
])("a restart after %d ms evaluates the cache to %s", async (elapsedMs, expectedTier) => {
  await setUpSession("trial");
  entitlementState.entitlement = null;

  await setUpServices({ storage: services.storage, startMs: TEST_START_MS + elapsedMs });
  await loadEntitlement();

  expect(entitlementState.tier).toBe(expectedTier);
});

test("a paid period that ends before the trial falls back to the trial", async () => {
  await applyPremium({ periodEndsAt: formatAfterDays(1), trialEndsAt: formatAfterDays(5) });

  services.clock.advance(2 * DAY_MS);

  expect(entitlementState.tier).toBe("trial");
});

test.each(["cancelled", "expired"] as const)("status %s grants nothing before the period's end", async (status) => {
  await applyPremium({ status });

  expect(hasPremium()).toBe(false);
});

test("ignores an answer for another account", async () => {
  await applyPremium({ userId: "another-user" });

  expect(hasPremium()).toBe(false);
});

test("ignores the cache of another account", async () => {
  await setUpSession("premium");

  await saveSession({ id: "another-user", email: "other@example.com" }, "token");
  await loadEntitlement();

  expect(hasPremium()).toBe(false);
});

test.each([
  [0, "14 days left"],
  [13.5, "Last day"],
  [14, "Your trial has ended"],
])("describes the trial after %d days as %s", async (dayCount, expectedSubtitle) => {
  await setUpSession("trial");

  expect(describePlan(entitlementState.entitlement, TEST_START_MS + dayCount * DAY_MS).subtitle).toBe(expectedSubtitle);
});
