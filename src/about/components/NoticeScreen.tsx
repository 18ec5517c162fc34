import { router } from "expo-router";

import { noticeState } from "@/about/noticeState";
import { getServices } from "@/platform/services";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";

function acceptNotice(): void {
  noticeState.acceptedAt = new Date(getServices().clock.now()).toISOString();
}

export function NoticeScreen() {
  return (
    <Screen title="Before you cast off" backLabel={null}>
      <Button
        label="Accept and continue"
        onPress={() => {
          acceptNotice();
          router.push("/welcome");
        }}
      />
    </Screen>
  );
}
