import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";

import { WelcomeArtwork } from "@/account/components/WelcomeArtwork";
import { getEmailError } from "@/account/messages";
import { requestSignInLink } from "@/account/signIn";
import { useSubmission } from "@/account/useSubmission";
import { Button } from "@/ui/Button";
import { useWindowClass } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

type Props = {
  email: string;
  isSessionExpired: boolean;
  onChangeEmail(email: string): void;
  onLinkSent(): void;
  onUsePassword(): void;
};

export function EmailStep({ email, isSessionExpired, onChangeEmail, onLinkSent, onUsePassword }: Props) {
  const { isBusy, error, setError, submit } = useSubmission();
  const { isShort, hasLargeText } = useWindowClass();

  function validateEmail(): boolean {
    const message = getEmailError(email);
    if (message) setError({ message, field: "email" });
    return !message;
  }

  function sendLink(): void {
    if (validateEmail()) void submit(() => requestSignInLink(email).then(onLinkSent));
  }

  return (
    <Screen
      backLabel={null}
      footer={
        <Button variant="plain" label={isSessionExpired ? "Not now" : "Continue without an account"} onPress={goBack} />
      }
    >
      {!isShort && !hasLargeText && <WelcomeArtwork />}
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {isSessionExpired ? "Sign in again" : "Welcome to Leadline"}
      </Text>
      <Text color="secondaryText">
        {isSessionExpired
          ? `Sync is paused until you sign in as ${email}. Your spots and offline charts are safe on this phone.`
          : "Sign in to back up your spots and have them on your other phones and your chartplotter."}
      </Text>
      {!isSessionExpired && (
        <TextField
          label="E-mail"
          placeholder="name@example.com"
          value={email}
          error={error?.field === "email" ? error.message : undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={sendLink}
          onChangeText={(text) => {
            setError(undefined);
            onChangeEmail(text);
          }}
        />
      )}
      {error && error.field !== "email" && <Notice tone="danger" title={error.message} />}
      <Button icon={Mail} label="E-mail me a sign-in link" isBusy={isBusy} onPress={sendLink} />
      <Button
        variant="secondary"
        icon={KeyRound}
        label="Use a password"
        onPress={() => validateEmail() && onUsePassword()}
      />
      {isSessionExpired && (
        <Button variant="plain" label="Use another account" onPress={() => router.push("/account/sign-out")} />
      )}
    </Screen>
  );
}
