import { router } from "expo-router";

import type { StandIns } from "@dev/standIns";
import { useSession } from "@/account/session";
import { canSignInAs, signInWithPassword } from "@/account/signIn";
import { apiClient } from "@/api/client";
import { useRequest } from "@/api/useRequest";
import { RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { showError } from "@/ui/toast";

/** Created by server/dev. */
const TEST_LOGIN = { email: "angler@example.com", password: "tight-lines" };
const MAX_LISTED_MAILS = 3;

type Mail = { to: string; code: string; link: string };

function signInAsTestUser(): void {
  signInWithPassword(TEST_LOGIN.email, TEST_LOGIN.password).catch((error) =>
    showError("The test login failed.", error),
  );
}

export function AccountSection(_props: { standIns: StandIns }) {
  const { token } = useSession();
  const inbox = useRequest("mail", (signal) => apiClient.get<Mail[]>("/dev/mail", { signal }));
  const mails = inbox.status === "success" ? inbox.data.data.slice(0, MAX_LISTED_MAILS) : [];
  return (
    <RowGroup title="Account and mail inbox">
      {!token && canSignInAs(TEST_LOGIN.email) && (
        <Row
          color="accent"
          title="Use the test login"
          subtitle={`${TEST_LOGIN.email} · ${TEST_LOGIN.password}`}
          onPress={signInAsTestUser}
        />
      )}
      {mails.map(({ to, code, link }) => (
        <Row
          key={link}
          title={`Code ${code}`}
          subtitle={`To ${to}. Tap to open its link.`}
          onPress={() => router.push(`/sign-in/link${new URL(link).search}`)}
        />
      ))}
      <Row color="accent" title="Check for mail" onPress={inbox.retry} />
    </RowGroup>
  );
}
