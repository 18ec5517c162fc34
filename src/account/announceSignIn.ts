import { router } from "expo-router";

import type { SignInResult } from "@/account/signIn";
import { getServices } from "@/platform/services";
import { showToast } from "@/ui/toast";

/** Names the address, because a mistyped one creates a new, empty account. */
export function announceSignIn({ account, isNewAccount, wasPasswordRevoked }: SignInResult): void {
  getServices().system.playHaptic("success");
  if (wasPasswordRevoked) {
    showToast("E-mail confirmed. For your safety, the old password no longer works.", {
      label: "Set password",
      onPress: () => router.push("/account/password"),
    });
  } else {
    showToast(isNewAccount ? `Account created for ${account.email}` : `Signed in as ${account.email}`);
  }
}
