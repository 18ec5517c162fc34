import { router, useLocalSearchParams } from "expo-router";
import Link2Off from "lucide-react-native/icons/link-2-off";
import LogIn from "lucide-react-native/icons/log-in";
import UserRound from "lucide-react-native/icons/user-round";
import { useEffect, useEffectEvent, useState } from "react";

import { announceSignIn } from "@/account/announceSignIn";
import { getEmailError } from "@/account/messages";
import { useSession } from "@/account/session";
import { canSignInAs, normalizeEmail, signInState, signInWithCode } from "@/account/signIn";
import { useSubmission } from "@/account/useSubmission";
import { Button } from "@/ui/Button";
import { RowGroup } from "@/ui/Card";
import { EmptyState, LoadingState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";

/** The target of leadline://sign-in/link?email=…&token=…. */
export function SignInLinkScreen() {
  const { email, token } = useLocalSearchParams();
  const isComplete = typeof email === "string" && !getEmailError(email) && typeof token === "string" && token !== "";
  return (
    <Screen title="Sign in" backLabel="Chart" onBack={() => router.dismissTo("/")}>
      {isComplete ? <LinkSignIn key={token} email={normalizeEmail(email)} token={token} /> : <UnusableLink />}
    </Screen>
  );
}

function UnusableLink() {
  return (
    <EmptyState
      icon={Link2Off}
      title="This link no longer works"
      detail="A sign-in link works once, for 15 minutes, and only the newest one counts."
      action={{ label: "Get a new link", onPress: () => router.dismissTo("/welcome") }}
    />
  );
}

function LinkSignIn({ email, token }: { email: string; token: string }) {
  const { account } = useSession();
  const { isBusy, error, submit } = useSubmission();
  // Someone else's link would add this phone's spots to their account, so only a link requested here acts unasked.
  const [isAutomatic] = useState(signInState.pendingEmail === email && canSignInAs(email));

  function signIn(): void {
    void submit(async () => {
      announceSignIn(await signInWithCode(email, token));
      router.dismissTo("/");
    });
  }

  const signInAutomatically = useEffectEvent(signIn);
  useEffect(() => {
    if (isAutomatic) signInAutomatically();
  }, [isAutomatic]);

  if (account && account.email !== email) {
    return (
      <EmptyState
        icon={UserRound}
        title={`This phone belongs to ${account.email}`}
        detail={`Sign out first to use the link for ${email}.`}
        action={{ label: "Sign out", onPress: () => router.push("/account/sign-out") }}
      />
    );
  }
  if (error?.code === "wrong_code" || error?.code === "code_expired" || error?.field) return <UnusableLink />;
  if (error)
    return <EmptyState icon={Link2Off} title={error.message} action={{ label: "Try again", onPress: signIn }} />;
  if (isBusy || isAutomatic) return <LoadingState label="Signing in…" />;
  return (
    <>
      <RowGroup>
        <Row
          icon={LogIn}
          title={`Sign in as ${email}?`}
          subtitle="Continue only if this is your address. The spots on this phone will be added to that account."
        />
      </RowGroup>
      <Button label="Sign in" onPress={signIn} />
    </>
  );
}
