import { useState } from "react";

import { useSession } from "@/account/session";
import { normalizeEmail } from "@/account/signIn";
import { deleteAccount } from "@/account/signOut";
import { useSubmission } from "@/account/useSubmission";
import { useEntitlement } from "@/premium/entitlement";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/toast";

export function DeleteAccountScreen() {
  const { account } = useSession();
  const { entitlement } = useEntitlement();
  const [typedEmail, setTypedEmail] = useState("");
  const { isBusy, error, setError, submit } = useSubmission();

  function confirmDeletion(): void {
    if (normalizeEmail(typedEmail) !== account?.email) {
      return setError({ message: `Type ${account?.email ?? "your e-mail address"} to confirm`, field: "email" });
    }
    void submit(async () => {
      await deleteAccount();
      goBack();
      showToast("Your account was deleted");
    });
  }

  return (
    <Screen title="Delete account?">
      <Text color="secondaryText">
        This deletes your waypoints, routes, tracks and chartplotter registrations from Leadline and from this phone. It
        can’t be undone. To keep a copy, first export them as GPX from Saved.
      </Text>
      {entitlement?.willRenew && (
        <Notice
          tone="warning"
          title="Your subscription keeps renewing"
          detail="Cancel it in the App Store or Google Play. Deleting your account doesn’t stop the payments."
        />
      )}
      <TextField
        label="Type your e-mail to confirm"
        value={typedEmail}
        error={error?.field === "email" ? error.message : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTypedEmail}
      />
      {error && !error.field && <Notice tone="danger" title={error.message} />}
      <Button variant="danger" label="Delete my account" isBusy={isBusy} onPress={confirmDeletion} />
      <Button variant="plain" label="Cancel" onPress={goBack} />
    </Screen>
  );
}
