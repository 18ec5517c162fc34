import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState } from "react";
import { useSnapshot } from "valtio";
import { replaceCloudToken, showRequestError } from "@/devices/actions";
import { deviceSecrets } from "@/devices/state";
import { getServices } from "@/platform/services";
import { Button, ButtonRow } from "@/ui/Button";
import { Card, RowGroup } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/toast";

export function CloudKeySection({ deviceId }: { deviceId: string }) {
  const token = useSnapshot(deviceSecrets).cloudTokens[deviceId];
  const [step, setStep] = useState<"idle" | "confirming" | "replacing">("idle");

  function replaceKey() {
    setStep("replacing");
    replaceCloudToken(deviceId)
      .then(() => showToast("New key ready. The old one no longer works."), showRequestError)
      .finally(() => setStep("idle"));
  }

  async function copyKey(text: string) {
    await getServices().system.copyText(text);
    showToast("Key copied");
  }

  if (step !== "idle") {
    return (
      <Card>
        <Text variant="headline">Replace the cloud key?</Text>
        <Text variant="secondary">The old key stops working at once.</Text>
        <ButtonRow>
          <Button variant="secondary" label="Keep it" onPress={() => setStep("idle")} />
          <Button label="Replace" isBusy={step === "replacing"} onPress={replaceKey} />
        </ButtonRow>
      </Card>
    );
  }
  return (
    <RowGroup
      title="Off the water"
      footnote="A plotter or gateway that supports Leadline uses this key to sync with your cloud copy. It can do nothing else."
    >
      {token && (
        <Row
          icon={Copy}
          title="Copy cloud key"
          subtitle="Here until you close the app"
          onPress={() => copyKey(token)}
        />
      )}
      <Row
        icon={KeyRound}
        title="Replace cloud key"
        subtitle="If it was lost or shared"
        onPress={() => setStep("confirming")}
      />
    </RowGroup>
  );
}
