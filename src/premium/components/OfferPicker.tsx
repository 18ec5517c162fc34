import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { openLink } from "@/about/openLink";
import type { Catalog, StoreOffer } from "@/platform/billing";
import { getServices } from "@/platform/services";
import { describeRenewalTerms, formatPrice, getPlanName } from "@/premium/messages";
import type { BillingAction } from "@/premium/useBillingAction";
import { Button, ButtonRow } from "@/ui/Button";
import { Text } from "@/ui/Text";
import { RADIUS, TOUCH_TARGET, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

type Props = { catalog: Catalog; defaultOffer: StoreOffer; action: BillingAction };

function DocumentLink({ label, url }: { label: string; url: string }) {
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.link}>
      <Text variant="caption" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

/** The store's plans and prices, with the terms that both stores require beside the purchase button. */
export function OfferPicker({ catalog, defaultOffer, action }: Props) {
  const { billing } = getServices();
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = catalog.offers.find(({ productId }) => productId === selectedId) ?? defaultOffer;
  return (
    <>
      <View role="radiogroup" aria-label="Plan">
        <ButtonRow>
          {catalog.offers.map((offer) => (
            <Touchable
              key={offer.productId}
              role="radio"
              aria-checked={offer === selected}
              aria-label={`${getPlanName(offer)}, ${formatPrice(offer)}`}
              onPress={() => setSelectedId(offer.productId)}
              style={[
                styles.offer,
                offer === selected
                  ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                  : { backgroundColor: colors.card, borderColor: colors.separator },
              ]}
            >
              <Text variant="caption" color="text">
                {getPlanName(offer)}
              </Text>
              <Text variant="headline">{formatPrice(offer)}</Text>
            </Touchable>
          ))}
        </ButtonRow>
      </View>
      <Button
        label={`Subscribe for ${formatPrice(selected)}`}
        {...action.getButtonProps("subscribe", () => billing.subscribe(selected.productId))}
      />
      <View>
        <Text variant="secondary" style={styles.terms}>
          {describeRenewalTerms(selected, billing.storeName)}
        </Text>
        <View style={styles.links}>
          <DocumentLink label="Terms of use" url={catalog.termsUrl} />
          <DocumentLink label="Privacy policy" url={catalog.privacyUrl} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1, borderWidth: 2, borderRadius: RADIUS.card, paddingHorizontal: 12, paddingVertical: 10, gap: 2 },
  terms: { fontSize: 13, textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 24, marginBottom: -12 },
  link: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
