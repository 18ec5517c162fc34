import { Button, ButtonRow } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { closeSheet } from "@/ui/sheets";

/** The footer of a form sheet that is being closed with unsaved changes. */
export function DiscardPrompt({ onKeep }: { onKeep(): void }) {
  return (
    <>
      <Notice tone="warning" title="Discard your changes?" />
      <ButtonRow>
        <Button variant="danger" label="Discard" onPress={closeSheet} />
        <Button label="Keep editing" onPress={onKeep} />
      </ButtonRow>
    </>
  );
}
