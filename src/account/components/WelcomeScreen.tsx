import { Button } from "@/ui/Button";
import { goBack, Screen } from "@/ui/Screen";

export function WelcomeScreen() {
  return (
    <Screen title="Welcome" backLabel={null}>
      <Button variant="plain" label="Continue without an account" onPress={goBack} />
    </Screen>
  );
}
