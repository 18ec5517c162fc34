import { useState } from "react";

import { PasswordField } from "@/account/components/PasswordField";
import { getPasswordError, MIN_PASSWORD_LENGTH } from "@/account/messages";
import { normalizeEmail, requestSignInLink, type SignInResult, signInWithPassword } from "@/account/signIn";
import { useSubmission } from "@/account/useSubmission";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

type Props = { email: string; onBack(): void; onLinkSent(): void; onSignedIn(result: SignInResult): void };

export function PasswordStep({ email, onBack, onLinkSent, onSignedIn }: Props) {
  const [password, setPassword] = useState("");
  const { isBusy, error, setError, submit } = useSubmission();
  const isFieldError = error?.field === "password" || error?.code === "wrong_password";

  function signIn(): void {
    const message = getPasswordError(password);
    if (message) setError({ message, field: "password" });
    else void submit(() => signInWithPassword(email, password).then(onSignedIn));
  }

  return (
    <Screen title="Your password" onBack={onBack}>
      <Text color="secondaryText">
        Signing in as <Text variant="headline">{normalizeEmail(email)}</Text>. New here? Choose a password of{" "}
        {MIN_PASSWORD_LENGTH} or more characters and we’ll create your account.
      </Text>
      <PasswordField
        label="Password"
        value={password}
        error={isFieldError ? error.message : undefined}
        autoFocus
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signIn}
        onChangeText={(text) => {
          setError(undefined);
          setPassword(text);
        }}
      />
      {error && !isFieldError && <Notice tone="danger" title={error.message} />}
      <Button label="Sign in" isBusy={isBusy} onPress={signIn} />
      <Button
        variant="plain"
        label="Forgot it? Sign in by e-mail"
        isDisabled={isBusy}
        onPress={() => void submit(() => requestSignInLink(email).then(onLinkSent))}
      />
    </Screen>
  );
}
