import { ActivityIndicator, StyleSheet } from "react-native";

import { useRequest } from "@/api/useRequest";
import { getServices } from "@/platform/services";
import { OfferPicker } from "@/premium/components/OfferPicker";
import { describeOutcome } from "@/premium/messages";
import type { BillingAction } from "@/premium/useBillingAction";
import { Notice } from "@/ui/Notice";
import { useTheme } from "@/ui/theme";

const OFFLINE_MESSAGE = { title: "No connection", detail: "Prices appear when your signal is back." };
const REFUSED_MESSAGE = { title: "Subscriptions aren’t available right now", detail: "Try again later." };

/** Loads the prices, and says why when there are none. */
export function OfferSection({ action }: { action: BillingAction }) {
  const { billing } = getServices();
  const { colors } = useTheme();
  const request = useRequest("catalog", () => billing.getCatalog());
  const retry = { label: "Try again", onPress: request.retry };

  if (request.status === "failure") {
    const message = request.failure.kind === "unreachable" ? OFFLINE_MESSAGE : REFUSED_MESSAGE;
    return <Notice tone="warning" {...message} action={retry} />;
  }
  if (request.status !== "success") {
    return <ActivityIndicator aria-label="Loading prices" color={colors.accent} style={styles.loading} />;
  }
  const [defaultOffer] = request.data.offers;
  if (defaultOffer) return <OfferPicker catalog={request.data} defaultOffer={defaultOffer} action={action} />;
  const message = describeOutcome("storeUnavailable", billing.storeName) ?? REFUSED_MESSAGE;
  return <Notice {...message} tone="warning" action={retry} />;
}

const styles = StyleSheet.create({ loading: { height: 220 } });
