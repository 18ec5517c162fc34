import { proxy } from "valtio";

import type { StandInContext } from "@dev/standIns/context";
import { keepAcrossRestarts } from "@dev/standIns/storedState";
import { sessionState } from "@/account/session";
import { apiClient } from "@/api/client";
import type { Store, StoreOffer, StoreTransaction } from "@/platform/billing";
import { refreshEntitlement, type Tier } from "@/premium/entitlement";
import { createStoreBilling } from "@/premium/storeBilling";

export const STORE_REPLIES = ["purchased", "pending", "cancelled", "failed", "unavailable"] as const;

const OFFERS: StoreOffer[] = [
  { productId: "app.leadline.premium.monthly", price: "$6.99", period: "P1M" },
  { productId: "app.leadline.premium.yearly", price: "$39.99", period: "P1Y" },
];

type Order = { productId: string; accountId: string };
type StoreState = {
  reply: (typeof STORE_REPLIES)[number];
  pendingOrder: Order | null;
  transactions: (StoreTransaction & { isFinished: boolean })[];
};

/** The app's real billing logic over a fake App Store, whose transactions the dev server signs with a test certificate. */
export function createBillingStandIn({ storage }: StandInContext) {
  const state = proxy<StoreState>({ reply: "purchased", pendingOrder: null, transactions: [] });
  const loaded = keepAcrossRestarts(storage, "dev:billing", state);
  const listeners = new Set<() => void>();

  async function createTransaction(order: Order): Promise<StoreTransaction> {
    const { data } = await apiClient.post<StoreTransaction>("/dev/store/transactions", order);
    state.transactions.push({ ...data, isFinished: false });
    return data;
  }

  const store: Store = {
    storeId: "apple",
    listOffers: async () => (state.reply === "unavailable" ? [] : OFFERS),
    async purchaseProduct(productId, accountId) {
      const { reply } = state;
      if (reply === "failed") throw new Error("the fake store declined the payment");
      if (reply === "purchased")
        return { status: reply, transaction: await createTransaction({ productId, accountId }) };
      if (reply === "pending") state.pendingOrder = { productId, accountId };
      return { status: reply };
    },
    async listUnfinishedTransactions() {
      await loaded;
      return state.transactions.filter(({ isFinished }) => !isFinished);
    },
    async restoreTransactions() {
      if (state.reply === "unavailable") throw new Error("the fake store is unavailable");
      return state.reply === "cancelled" ? null : [...state.transactions];
    },
    async finishTransaction(transactionId) {
      const transaction = state.transactions.find(({ id }) => id === transactionId);
      if (transaction) transaction.isFinished = true;
    },
    openSubscriptionSettings: () => Promise.reject(new Error("the fake store has no settings screen")),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    ...createStoreBilling(store),
    state,
    /** Gives the signed-in account `tier`, on the server too. "free" also makes the trial available again. */
    async setTier(tier: Tier): Promise<void> {
      await apiClient.put("/dev/tier", { email: sessionState.account?.email, tier });
      await refreshEntitlement();
    },
    async approvePendingOrder(): Promise<void> {
      if (!state.pendingOrder) return;
      await createTransaction(state.pendingOrder);
      state.pendingOrder = null;
      listeners.forEach((listener) => listener());
    },
  };
}
