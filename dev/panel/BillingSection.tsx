import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";

import type { StandIns } from "@dev/standIns";
import { STORE_REPLIES } from "@dev/standIns/billing";
import { useSessionToken } from "@/account/session";
import { type Tier, useEntitlement } from "@/premium/entitlement";
import { RowGroup } from "@/ui/Card";
import { Chips, SegmentedControl } from "@/ui/Choice";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { showError } from "@/ui/toast";

const TIERS: Tier[] = ["free", "trial", "premium"];

const createOptions = <T extends string>(values: readonly T[]) => values.map((value) => ({ value, label: value }));
const reportError = (error: unknown) => showError("The dev server didn’t answer.", error);

export function BillingSection({ standIns: { billing } }: { standIns: StandIns }) {
  const { reply, pendingOrder } = useSnapshot(billing.state);
  const { tier } = useEntitlement();
  const isSignedIn = useSessionToken() !== null;
  return (
    <RowGroup title="Billing">
      <View style={styles.controls}>
        <Text variant="secondary">{isSignedIn ? "Tier" : "Sign in to set the tier."}</Text>
        {isSignedIn && (
          <SegmentedControl
            label="Tier"
            options={createOptions(TIERS)}
            value={tier}
            onChange={(value) => billing.setTier(value).catch(reportError)}
          />
        )}
        <Text variant="secondary">The store’s reply</Text>
        <Chips
          label="Store reply"
          options={createOptions(STORE_REPLIES)}
          value={reply}
          onChange={(value) => Object.assign(billing.state, { reply: value })}
        />
      </View>
      {pendingOrder && (
        <Row
          color="accent"
          title="Approve the pending payment"
          onPress={() => billing.approvePendingOrder().catch(reportError)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ controls: { padding: GUTTER.small, gap: 8 } });
