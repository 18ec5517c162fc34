import CloudOff from "lucide-react-native/icons/cloud-off";
import { useState } from "react";

import { PasswordField } from "@/account/components/PasswordField";
import { getPasswordError, MIN_PASSWORD_LENGTH } from "@/account/messages";
import { useSubmission } from "@/account/useSubmission";
import { apiClient, type Schemas } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import { Button } from "@/ui/Button";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/toast";

const WRONG_PASSWORD_MESSAGE = "That isn’t your current password. Forgot it? Sign out, then sign in by e-mail.";

export function ChangePasswordScreen() {
  const request = useRequest("account", (signal) => apiClient.get<Schemas["Account"]>("/account", { signal }));
  const account = request.status === "success" ? request.data.data : undefined;
  return (
    <Screen title={account?.hasPassword === false ? "Set a password" : "Change password"}>
      {account && <PasswordForm needsCurrentPassword={account.needsCurrentPassword} />}
      {request.status === "loading" && <LoadingState label="Loading your account…" />}
      {request.status === "failure" && (
        <EmptyState
          icon={CloudOff}
          title="Can’t reach your account"
          detail="Changing your password needs a connection."
          action={{ label: "Try again", onPress: request.retry }}
        />
      )}
    </Screen>
  );
}

function PasswordForm({ needsCurrentPassword }: { needsCurrentPassword: boolean }) {
  const [currentPassword, setCurrentPassword] = useState("");
  const [newPassword, setNewPassword] = useState("");
  const { isBusy, error, setError, submit } = useSubmission();
  const isCurrentPasswordWrong = error?.code === "wrong_password";

  function savePassword(): void {
    const message = getPasswordError(newPassword);
    if (message) return setError({ message, field: "newPassword" });
    void submit(async () => {
      await apiClient.put("/account/password", { currentPassword, newPassword });
      goBack();
      showToast("Password saved");
    });
  }

  return (
    <>
      <Text color="secondaryText">
        Use {MIN_PASSWORD_LENGTH} or more characters. Your other phones will ask you to sign in again.
      </Text>
      {(needsCurrentPassword || isCurrentPasswordWrong || currentPassword !== "") && (
        <PasswordField
          label="Current password"
          value={currentPassword}
          error={isCurrentPasswordWrong ? WRONG_PASSWORD_MESSAGE : undefined}
          autoComplete="current-password"
          onChangeText={setCurrentPassword}
        />
      )}
      <PasswordField
        label="New password"
        value={newPassword}
        error={error?.field === "newPassword" ? error.message : undefined}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={savePassword}
        onChangeText={setNewPassword}
      />
      {error && !error.field && !isCurrentPasswordWrong && <Notice tone="danger" title={error.message} />}
      <Button label="Save password" isBusy={isBusy} onPress={savePassword} />
    </>
  );
}
