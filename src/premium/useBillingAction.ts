import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";

import type { BillingOutcome } from "@/platform/billing";
import { getServices } from "@/platform/services";
import { subscribeToTier } from "@/premium/entitlement";

type ActionName = "startTrial" | "subscribe" | "restore";

const SUCCESS_OUTCOMES: BillingOutcome[] = ["trialStarted", "subscribed", "restored"];

export type BillingAction = ReturnType<typeof useBillingAction>;

/** Runs one billing call at a time, and holds its progress and its outcome. */
export function useBillingAction() {
  const [runningName, setRunningName] = useState<ActionName>();
  const [outcome, setOutcome] = useState<BillingOutcome>();
  // A second tap can arrive before the render that disables the buttons.
  const isRunning = useRef(false);
  // An approved pending payment changes the tier, which makes the outcome stale.
  useEffect(() => subscribeToTier(() => setOutcome(undefined)), []);

  async function runAction(name: ActionName, call: () => Promise<BillingOutcome>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningName(name);
    setOutcome(undefined);
    const result = await call().finally(() => {
      isRunning.current = false;
      setRunningName(undefined);
    });
    setOutcome(result);
    if (result === "signInRequired") router.navigate("/welcome");
    if (SUCCESS_OUTCOMES.includes(result)) getServices().system.playHaptic("success");
  }

  /** The props of the button that starts `call`. */
  function getButtonProps(name: ActionName, call: () => Promise<BillingOutcome>) {
    return {
      isBusy: runningName === name,
      isDisabled: runningName !== undefined,
      onPress: () => void runAction(name, call),
    };
  }

  return { outcome, getButtonProps };
}
