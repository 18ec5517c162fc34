import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash";
import UserRound from "lucide-react-native/icons/user-round";
import { useEffect } from "react";

import { describePlan } from "@/account/plan";
import { useSession } from "@/account/session";
import { refreshEntitlement, useEntitlement } from "@/premium/entitlement";
import { SyncSection } from "@/sync/components/SyncSection";
import { Button } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { useNow } from "@/ui/time";

const openSignIn = () => router.push("/welcome");

function PlanRow() {
  const { entitlement } = useEntitlement();
  const plan = describePlan(entitlement, useNow());
  return <Row icon={Sparkles} {...plan} hasChevron onPress={() => router.push("/paywall")} />;
}

export function AccountScreen() {
  const { account, token } = useSession();
  useEffect(() => void refreshEntitlement(), []);

  if (!account) {
    return (
      <Screen title="Account">
        <Card>
          <EmptyState
            icon={CloudUpload}
            title="Your spots are only on this phone"
            detail="Sign in to back them up and have them on your other phones and your chartplotter."
          />
          <Button label="Sign in or create an account" onPress={openSignIn} />
        </Card>
        <RowGroup>
          <PlanRow />
        </RowGroup>
      </Screen>
    );
  }
  return (
    <Screen title="Account">
      <RowGroup>
        <Row icon={UserRound} title={account.email} subtitle={token ? "Signed in" : "Session ended"} />
        <PlanRow />
      </RowGroup>
      {token ? (
        <SyncSection />
      ) : (
        <Notice
          tone="warning"
          title="Sync is paused"
          detail="Your changes are safe on this phone, and will sync once you sign in again."
          action={{ label: "Sign in", onPress: openSignIn }}
        />
      )}
      <RowGroup title="Sign-in">
        {token !== null && (
          <Row icon={KeyRound} title="Change password" hasChevron onPress={() => router.push("/account/password")} />
        )}
        <Row icon={LogOut} title="Sign out" hasChevron onPress={() => router.push("/account/sign-out")} />
        {token !== null && (
          <Row
            icon={Trash}
            color="danger"
            title="Delete account"
            hasChevron
            onPress={() => router.push("/account/delete")}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
