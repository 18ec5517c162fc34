import { router } from "expo-router";
import { useSnapshot } from "valtio";

import { useSession } from "@/account/session";
import { signOut } from "@/account/signOut";
import { useSubmission } from "@/account/useSubmission";
import { syncNow } from "@/sync/scheduler";
import { syncStatus } from "@/sync/state";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { goBack, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showError, showToast } from "@/ui/toast";
import { formatCount } from "@/utils/text";

async function syncBeforeSignOut(): Promise<void> {
  if (!(await syncNow())) showError("Couldn’t sync. Check your signal, or export your spots as GPX from Saved.");
}

export function SignOutScreen() {
  const { token } = useSession();
  const { queuedCount, isSyncing } = useSnapshot(syncStatus);
  const { isBusy, error, submit } = useSubmission();
  const hasUnsyncedChanges = queuedCount > 0;

  async function confirmSignOut(): Promise<void> {
    await signOut();
    goBack();
    showToast("Signed out");
  }

  return (
    <Screen title="Sign out?">
      <Text color="secondaryText">
        Your waypoints, routes and tracks will be removed from this phone. Everything that has synced stays in your
        account, and comes back when you sign in.
      </Text>
      {hasUnsyncedChanges && (
        <>
          <Notice
            tone="warning"
            title={`${formatCount(queuedCount, "change")} not synced yet`}
            detail="If you sign out now, anything that hasn’t synced is lost."
          />
          {token ? (
            <Button label="Sync now" isBusy={isSyncing} onPress={() => void syncBeforeSignOut()} />
          ) : (
            <Button label="Sign in to sync" onPress={() => router.dismissTo("/welcome")} />
          )}
        </>
      )}
      {error && <Notice tone="danger" title={error.message} />}
      <Button
        variant={hasUnsyncedChanges ? "danger" : "primary"}
        label={hasUnsyncedChanges ? "Sign out and lose changes" : "Sign out"}
        isBusy={isBusy}
        onPress={() => void submit(confirmSignOut)}
      />
      <Button variant="plain" label="Cancel" onPress={goBack} />
    </Screen>
  );
}
