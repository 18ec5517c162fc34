import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

import { announceSignIn } from "@/account/announceSignIn";
import { CodeStep } from "@/account/components/CodeStep";
import { EmailStep } from "@/account/components/EmailStep";
import { PasswordStep } from "@/account/components/PasswordStep";
import { useSession } from "@/account/session";
import { type SignInResult, signInState } from "@/account/signIn";
import { goBack } from "@/ui/Screen";

function finishSignIn(result: SignInResult): void {
  goBack();
  announceSignIn(result);
}

/** The steps share one route, so that signing in returns to the screen that asked for it. */
export function WelcomeScreen() {
  const { account } = useSession();
  const [step, setStep] = useState<"email" | "password" | "code">("email");
  const [typedEmail, setTypedEmail] = useState(signInState.pendingEmail ?? "");
  const email = account?.email ?? typedEmail;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setStep("email");
        return step !== "email";
      });
      return () => subscription.remove();
    }, [step]),
  );

  const stepProps = { email, onBack: () => setStep("email"), onSignedIn: finishSignIn };
  const showCodeStep = () => setStep("code");
  if (step === "password") return <PasswordStep {...stepProps} onLinkSent={showCodeStep} />;
  if (step === "code") return <CodeStep {...stepProps} />;
  return (
    <EmailStep
      email={email}
      isSessionExpired={account !== null}
      onChangeEmail={setTypedEmail}
      onLinkSent={showCodeStep}
      onUsePassword={() => setStep("password")}
    />
  );
}
