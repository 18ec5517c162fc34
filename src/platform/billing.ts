import type { Tier } from "@/premium/entitlement";
import { createStoreBilling } from "@/premium/storeBilling";

import { nativeStore, type StoreBillingModule, type StoreOffer } from "../../modules/store-billing";

export type { StoreOffer, StorePurchaseResult, StoreTransaction } from "../../modules/store-billing";

export type Store = StoreBillingModule;

/** `offers` is empty when the phone's store sells nothing or cannot be reached. */
export type Catalog = { offers: StoreOffer[]; termsUrl: string; privacyUrl: string };

export type BillingOutcome =
  | "trialStarted"
  | "trialUsed"
  | "subscribed"
  | "restored"
  | "nothingToRestore"
  | "pending"
  | "cancelled"
  | "failed"
  /** The store has a paid transaction that the server has not accepted yet. */
  | "unconfirmed"
  | "rejected"
  | "ownedByAnotherAccount"
  | "signInRequired"
  | "storeUnavailable"
  | "serverUnavailable";

/** Trials and subscriptions of the signed-in account. Each result of the server is applied to the entitlement. */
export type Billing = {
  storeName: string;
  startTrial(): Promise<BillingOutcome>;
  subscribe(productId: string): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Submits the unfinished transactions, then returns the tier. */
  status(): Promise<Tier>;
  /** Rejects with the request's error when the server is unreachable or does not accept this store. */
  getCatalog(): Promise<Catalog>;
  openSubscriptionSettings(): Promise<void>;
  /** Returns a function that removes the listener. */
  addTransactionListener(listener: () => void): () => void;
};

export function createNativeBilling(): Billing {
  return createStoreBilling(nativeStore);
}
