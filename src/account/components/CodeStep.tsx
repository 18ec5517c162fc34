import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CodeField } from "react-native-confirmation-code-field";

import { normalizeEmail, requestSignInLink, type SignInResult, signInWithCode } from "@/account/signIn";
import { useSubmission } from "@/account/useSubmission";
import { Button } from "@/ui/Button";
import { LoadingState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { showToast } from "@/ui/toast";

const CODE_LENGTH = 6;

type Props = { email: string; onBack(): void; onSignedIn(result: SignInResult): void };

export function CodeStep({ email, onBack, onSignedIn }: Props) {
  const { name, colors } = useTheme();
  const [code, setCode] = useState("");
  const verification = useSubmission();
  const resending = useSubmission();
  const error = resending.error ?? verification.error;
  const isCodeRefused = error?.code === "wrong_code" || error?.code === "code_expired";

  const verifyCode = (digits: string) => void verification.submit(() => signInWithCode(email, digits).then(onSignedIn));

  function changeCode(text: string): void {
    // After a refusal the field is full, so typing on starts a new code.
    const input = isCodeRefused && text.startsWith(code) ? text.slice(code.length) : text;
    const digits = input.replace(/\D/g, "").slice(0, CODE_LENGTH);
    setCode(digits);
    verification.setError(undefined);
    resending.setError(undefined);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  async function resendCode(): Promise<void> {
    await requestSignInLink(email);
    changeCode("");
    showToast("A new code is on its way");
  }

  return (
    <Screen title="Check your e-mail" onBack={onBack}>
      <Text color="secondaryText">
        We sent a link and a code to <Text variant="headline">{normalizeEmail(email)}</Text>. Open the link on this
        phone, or enter the code. Both work for 15 minutes.
      </Text>
      <CodeField
        aria-label="Sign-in code"
        value={code}
        onChangeText={changeCode}
        cellCount={CODE_LENGTH}
        // A pasted code may hold spaces, which the default limit would count.
        maxLength={undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={name === "night" ? "dark" : "light"}
        rootStyle={styles.cells}
        textInputStyle={styles.hiddenInput}
        renderCell={({ index, symbol, isFocused }) => {
          const borderColor = isCodeRefused ? colors.danger : isFocused ? colors.accent : colors.separator;
          return (
            <View key={index} aria-hidden style={[styles.cell, { backgroundColor: colors.card, borderColor }]}>
              <Text variant="value" maxFontSizeMultiplier={1.4}>
                {symbol}
              </Text>
            </View>
          );
        }}
      />
      {verification.isBusy && <LoadingState label="Signing in…" />}
      {error && (
        <Notice
          tone="danger"
          title={error.message}
          action={
            isCodeRefused || resending.error ? undefined : { label: "Try again", onPress: () => verifyCode(code) }
          }
        />
      )}
      <Button
        variant="plain"
        label="Send a new code"
        isBusy={resending.isBusy}
        onPress={() => void resending.submit(resendCode)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8, marginVertical: 8 },
  // The cells show the digits. The library only fades its input, which leaves a trace of them.
  hiddenInput: { color: "transparent" },
  cell: { flex: 1, minHeight: 62, borderRadius: 14, borderWidth: 1.5, alignItems: "center", justifyContent: "center" },
});
