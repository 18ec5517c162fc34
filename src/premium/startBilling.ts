import { subscribeKey } from "valtio/utils";
import { sessionState } from "@/account/session";
import { subscribeToResume } from "@/api/resume";
import { getServices } from "@/platform/services";

let stopPreviousRun: (() => void) | undefined;

/** Submits unfinished transactions now, and after each store event, sign-in and resume. It does not wait for the network. */
export async function startBilling(): Promise<void> {
  const { billing } = getServices();
  const submitUnfinishedTransactions = () => void billing.status().catch(console.warn);
  stopPreviousRun?.();
  const stopFunctions = [
    billing.addTransactionListener(submitUnfinishedTransactions),
    subscribeToResume(submitUnfinishedTransactions),
    subscribeKey(sessionState, "token", submitUnfinishedTransactions),
  ];
  stopPreviousRun = () => stopFunctions.forEach((stop) => stop());
  submitUnfinishedTransactions();
}
