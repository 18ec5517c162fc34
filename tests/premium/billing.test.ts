import { waitFor } from "@testing-library/react-native";
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

import { setUpServices } from "@tests/support/services";
import { setUpSession } from "@tests/support/session";
import { clearSession, sessionState } from "@/account/session";
import { apiClient } from "@/api/client";
import { createNativeBilling, type Store } from "@/platform/billing";
import { provideServices } from "@/platform/services";
import { entitlementState } from "@/premium/entitlement";
import { formatPrice } from "@/premium/messages";
import { startBilling } from "@/premium/startBilling";
import { createStoreBilling } from "@/premium/storeBilling";

const PRODUCT_ID = "premium.yearly";
const TRANSACTION = { id: "1001", receipt: "signed-1001" };

type Reply = { status: number; data: object } | "unreachable";

/** The server's replies by path, and the requests that it received. */
let replies: Record<string, Reply>;
let requests: InternalAxiosRequestConfig[];

async function answerRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  requests.push(config);
  const reply = replies[config.url ?? ""] ?? "unreachable";
  if (reply === "unreachable") throw new AxiosError("no reply", AxiosError.ERR_NETWORK, config);
  const response = { ...reply, statusText: "", headers: {}, config };
  if (reply.status >= 400) throw new AxiosError("refused", AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  return response;
}

function createEntitlementReply(tier: "free" | "premium"): Reply {
  const period = tier === "premium" && { periodEndsAt: "2028-06-05T12:00:00Z" };
  return {
    status: 200,
    data: { userId: sessionState.account?.id, tier, status: "active", willRenew: true, ...period },
  };
}

function createStore(overrides: Partial<Store> = {}): Store {
  return {
    storeId: "google",
    listOffers: async () => [],
    purchaseProduct: jest.fn(async () => ({ status: "purchased" as const, transaction: TRANSACTION })),
    listUnfinishedTransactions: async () => [],
    restoreTransactions: async () => [],
    finishTransaction: jest.fn(async () => {}),
    openSubscriptionSettings: async () => {},
    addListener: () => ({ remove() {} }),
    ...overrides,
  };
}

beforeEach(async () => {
  await setUpServices();
  await setUpSession();
  requests = [];
  replies = { "/entitlement": createEntitlementReply("free"), "/billing/purchases": createEntitlementReply("premium") };
  apiClient.defaults.adapter = answerRequest;
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

describe("subscribe", () => {
  it("buys for the account, submits the receipt and finishes the transaction", async () => {
    const store = createStore();

    expect(await createStoreBilling(store).subscribe(PRODUCT_ID)).toBe("subscribed");

    expect(store.purchaseProduct).toHaveBeenCalledWith(PRODUCT_ID, sessionState.account?.id);
    expect(JSON.parse(requests.at(-1)?.data)).toEqual({ store: "google", receipt: "signed-1001" });
    expect(store.finishTransaction).toHaveBeenCalledWith("1001");
    expect(entitlementState.tier).toBe("premium");
  });

  it.each<[Reply, string, number]>([
    ["unreachable", "unconfirmed", 0],
    [{ status: 503, data: { code: "store_unavailable" } }, "unconfirmed", 0],
    [{ status: 422, data: { code: "purchase_invalid" } }, "rejected", 0],
    [{ status: 422, data: { code: "purchase_pending" } }, "pending", 0],
    [{ status: 409, data: { code: "purchase_owned" } }, "ownedByAnotherAccount", 1],
  ])("grants nothing after the reply %j, which is %s with %d finished", async (reply, expected, finishCount) => {
    const store = createStore();
    replies["/billing/purchases"] = reply;

    expect(await createStoreBilling(store).subscribe(PRODUCT_ID)).toBe(expected);

    expect(store.finishTransaction).toHaveBeenCalledTimes(finishCount);
    expect(entitlementState.tier).toBe("free");
  });

  it.each<[string, Store["purchaseProduct"]]>([
    ["pending", async () => ({ status: "pending" })],
    ["cancelled", async () => ({ status: "cancelled" })],
    ["storeUnavailable", async () => ({ status: "unavailable" })],
    ["failed", () => Promise.reject(new Error("declined"))],
    ["restored", async () => ({ status: "alreadyOwned" })],
  ])("reports the store's result as %s", async (expected, purchaseProduct) => {
    const store = createStore({ purchaseProduct, restoreTransactions: async () => [TRANSACTION] });

    expect(await createStoreBilling(store).subscribe(PRODUCT_ID)).toBe(expected);
  });

  it.each<[string, () => unknown]>([
    ["signInRequired", clearSession],
    ["serverUnavailable", () => (replies = {})],
    ["subscribed", () => (replies["/entitlement"] = createEntitlementReply("premium"))],
  ])("takes no payment when the outcome is already %s", async (expected, arrange) => {
    const store = createStore();
    await arrange();

    expect(await createStoreBilling(store).subscribe(PRODUCT_ID)).toBe(expected);

    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });
});

it.each<[string, Store["restoreTransactions"]]>([
  ["restored", async () => [TRANSACTION]],
  ["nothingToRestore", async () => []],
  ["cancelled", async () => null],
  ["storeUnavailable", () => Promise.reject(new Error("offline"))],
])("restore reports %s", async (expected, restoreTransactions) => {
  expect(await createStoreBilling(createStore({ restoreTransactions })).restore()).toBe(expected);
});

it("startTrial reports a used trial", async () => {
  replies["/entitlement/trial"] = { status: 409, data: { code: "trial_used" } };

  expect(await createStoreBilling(createStore()).startTrial()).toBe("trialUsed");
});

it("submits a transaction that was left unfinished once the user signs in", async () => {
  const store = createStore({ listUnfinishedTransactions: async () => [TRANSACTION] });
  provideServices({ ...(await setUpServices()), billing: createStoreBilling(store) });
  await clearSession();
  await startBilling();
  expect(requests).toEqual([]);

  await setUpSession();

  await waitFor(() => expect(store.finishTransaction).toHaveBeenCalledWith("1001"));
});

it("orders the offers as the server lists them", async () => {
  const offers = ["monthly", "yearly"].map((productId) => ({ productId, price: "$1", period: "P1M" }));
  replies["/billing/products"] = { status: 200, data: { productIds: ["yearly", "retired", "monthly"] } };

  const catalog = await createStoreBilling(createStore({ listOffers: async () => offers })).getCatalog();

  expect(catalog.offers.map(({ productId }) => productId)).toEqual(["yearly", "monthly"]);
});

it("loads the native adapter with the module's mock", async () => {
  const billing = createNativeBilling();
  billing.addTransactionListener(() => {})();

  expect(await billing.subscribe(PRODUCT_ID)).toBe("storeUnavailable");
});

it.each([
  ["P1Y", "44,99 € a year"],
  ["P3M", "44,99 € every 3 months"],
  ["P1M15D", "44,99 € each billing period"],
])("keeps the store's price text for the period %s", (period, expected) => {
  expect(formatPrice({ productId: PRODUCT_ID, price: "44,99 €", period })).toBe(expected);
});
