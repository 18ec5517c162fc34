import { sessionState } from "@/account/session";
import { apiClient, getApiFailure, type Schemas } from "@/api/client";
import type { Billing, BillingOutcome, Catalog, Store, StoreTransaction } from "@/platform/billing";
import {
  applyEntitlement,
  type Entitlement,
  entitlementState,
  refreshEntitlement,
  startTrial,
} from "@/premium/entitlement";

const STORE_NAMES = { apple: "the App Store", google: "Google Play" };

const OUTCOMES_BY_ERROR_CODE: Partial<Record<string, BillingOutcome>> = {
  trial_used: "trialUsed",
  already_premium: "subscribed",
  purchase_owned: "ownedByAnotherAccount",
  purchase_invalid: "rejected",
  purchase_pending: "pending",
};

function getErrorOutcome(error: unknown): BillingOutcome | undefined {
  const failure = getApiFailure(error);
  return failure.kind === "refused" ? OUTCOMES_BY_ERROR_CODE[failure.code ?? ""] : undefined;
}

/** Logs the rejection of a store call, and resolves to `fallback` instead. */
async function catchStoreError<T, Fallback>(call: Promise<T>, fallback: Fallback): Promise<T | Fallback> {
  try {
    return await call;
  } catch (error) {
    console.warn(error);
    return fallback;
  }
}

/** Resolves to undefined when the server accepts `transaction`. Finishes it only once the server has recorded it. */
async function submitTransaction(store: Store, transaction: StoreTransaction): Promise<BillingOutcome | undefined> {
  let refusal: BillingOutcome | undefined;
  try {
    const body = { store: store.storeId, receipt: transaction.receipt };
    await applyEntitlement((await apiClient.post<Entitlement>("/billing/purchases", body)).data);
  } catch (error) {
    refusal = getErrorOutcome(error) ?? "unconfirmed";
  }
  // The server records another account's transaction for that account. Left unfinished, it would block new purchases.
  if (refusal === undefined || refusal === "ownedByAnotherAccount") {
    await catchStoreError(store.finishTransaction(transaction.id), undefined);
  }
  return refusal;
}

/** Resolves to the first refusal. A refused transaction does not stop the later ones. */
async function submitTransactions(store: Store, transactions: StoreTransaction[]): Promise<BillingOutcome | undefined> {
  const refusals: (BillingOutcome | undefined)[] = [];
  for (const transaction of transactions) refusals.push(await submitTransaction(store, transaction));
  return refusals.find((refusal) => refusal !== undefined);
}

async function requestTrial(): Promise<BillingOutcome> {
  if (!sessionState.token) return "signInRequired";
  try {
    await startTrial();
    return "trialStarted";
  } catch (error) {
    const outcome = getErrorOutcome(error);
    if (outcome) await refreshEntitlement();
    return outcome ?? "serverUnavailable";
  }
}

async function restorePurchases(store: Store): Promise<BillingOutcome> {
  if (!sessionState.token) return "signInRequired";
  const transactions = await catchStoreError(store.restoreTransactions(), undefined);
  if (transactions === undefined) return "storeUnavailable";
  if (transactions === null) return "cancelled";
  const refusal = await submitTransactions(store, transactions);
  // A subscription from the other platform's store is known to the server only.
  if (transactions.length === 0 && !(await refreshEntitlement())) return "serverUnavailable";
  if (entitlementState.tier === "premium") return "restored";
  return refusal === "unconfirmed" ? "serverUnavailable" : (refusal ?? "nothingToRestore");
}

async function purchaseSubscription(store: Store, productId: string): Promise<BillingOutcome> {
  // The store must not charge while the server is unreachable, or an account that subscribed on another phone.
  const isRefreshed = await refreshEntitlement();
  const { account, token } = sessionState;
  if (!account || !token) return "signInRequired";
  if (!isRefreshed) return "serverUnavailable";
  const isSubscribed = () => entitlementState.tier === "premium";
  if (isSubscribed()) return "subscribed";

  const result = await catchStoreError(store.purchaseProduct(productId, account.id), undefined);
  switch (result?.status) {
    case "purchased":
      return (await submitTransaction(store, result.transaction)) ?? (isSubscribed() ? "subscribed" : "failed");
    case "alreadyOwned":
      return restorePurchases(store);
    case "unavailable":
      return "storeUnavailable";
    default:
      return result?.status ?? "failed";
  }
}

async function getCatalog(store: Store): Promise<Catalog> {
  const params = { store: store.storeId };
  const { productIds, ...urls } = (await apiClient.get<Schemas["ProductList"]>("/billing/products", { params })).data;
  const offers = await catchStoreError(store.listOffers(productIds), []);
  return { ...urls, offers: productIds.flatMap((id) => offers.filter(({ productId }) => productId === id)) };
}

/** Joins the phone's store to the server, which alone decides the entitlement. */
export function createStoreBilling(store: Store): Billing {
  return {
    storeName: STORE_NAMES[store.storeId],
    startTrial: requestTrial,
    subscribe: (productId) => purchaseSubscription(store, productId),
    restore: () => restorePurchases(store),
    async status() {
      if (sessionState.token) {
        await submitTransactions(store, await catchStoreError(store.listUnfinishedTransactions(), []));
      }
      return entitlementState.tier;
    },
    getCatalog: () => getCatalog(store),
    openSubscriptionSettings: () => store.openSubscriptionSettings(),
    addTransactionListener(listener) {
      const subscription = store.addListener("onTransactionsChanged", listener);
      return () => subscription.remove();
    },
  };
}
