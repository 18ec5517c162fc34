import { router } from "expo-router";

import { ChartTerms } from "@/about/components/ChartTerms";
import { Logo } from "@/about/components/Logo";
import { noticeState } from "@/about/noticeState";
import { getServices } from "@/platform/services";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

function acceptNotice(): void {
  noticeState.acceptedAt = new Date(getServices().clock.now()).toISOString();
  router.push("/welcome");
}

export function NoticeScreen() {
  return (
    <Screen backLabel={null} footer={<Button label="Accept and continue" onPress={acceptNotice} />}>
      <Logo />
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        Before you cast off
      </Text>
      <ChartTerms />
      <Text variant="secondary">By continuing you accept these terms and NOAA’s user agreement.</Text>
    </Screen>
  );
}
