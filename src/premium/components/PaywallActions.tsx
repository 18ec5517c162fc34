import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useSessionToken } from "@/account/session";
import { getServices } from "@/platform/services";
import { OfferSection } from "@/premium/components/OfferSection";
import { useEntitlement } from "@/premium/entitlement";
import { describeOutcome } from "@/premium/messages";
import { useBillingAction } from "@/premium/useBillingAction";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { goBack } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showError } from "@/ui/toast";

function openSubscriptionSettings(): void {
  const { billing } = getServices();
  billing
    .openSubscriptionSettings()
    .catch((error: unknown) => showError(`Open ${billing.storeName} to manage your subscription.`, error));
}

/** What the account can do next: start its trial, subscribe, or manage its subscription. */
export function PaywallActions() {
  const { billing } = getServices();
  const { entitlement, tier } = useEntitlement();
  const isSignedIn = useSessionToken() !== null;
  const action = useBillingAction();
  const [hasRequestedOffers, setHasRequestedOffers] = useState(false);
  const message = action.outcome && describeOutcome(action.outcome, billing.storeName);
  const notice = message && <Notice {...message} />;

  if (tier === "premium") {
    return (
      <>
        {notice}
        <Button label="Done" onPress={goBack} />
        <Button variant="secondary" label="Manage subscription" onPress={openSubscriptionSettings} />
        <Text variant="secondary" style={styles.note}>
          Change or cancel it in the store where you subscribed.
        </Text>
      </>
    );
  }
  const canStartTrial = !entitlement?.trialStartedAt;
  const hasJustStartedTrial = action.outcome === "trialStarted";
  const showsOffers = hasRequestedOffers || (!canStartTrial && !hasJustStartedTrial);
  const toggleOffers = () => setHasRequestedOffers(!hasRequestedOffers);
  return (
    <>
      {notice}
      {showsOffers && <OfferSection action={action} />}
      {!showsOffers && hasJustStartedTrial && <Button label="Start exploring" onPress={goBack} />}
      {!showsOffers && canStartTrial && (
        <>
          <Text variant="secondary" style={styles.note}>
            No card needed. The trial ends by itself.
          </Text>
          <Button
            label={isSignedIn ? "Start 14-day free trial" : "Sign in to start your free trial"}
            {...action.getButtonProps("startTrial", billing.startTrial)}
          />
        </>
      )}
      <View style={styles.links}>
        {!showsOffers && <Button variant="plain" label="Subscribe" onPress={toggleOffers} />}
        {showsOffers && canStartTrial && <Button variant="plain" label="Try it free first" onPress={toggleOffers} />}
        <Button variant="plain" label="Restore purchase" {...action.getButtonProps("restore", billing.restore)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
});
