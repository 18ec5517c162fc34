import { useState } from "react";

import { useChartGestures } from "@/chart/gestures";
import { getNameError } from "@/records/names";
import { trackStore } from "@/records/stores";
import type { TrackSummary } from "@/records/types";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheets";
import { TextField } from "@/ui/TextField";
import { SAVE_ERROR_MESSAGE } from "@/ui/toast";

export function RenameTrackSheet({ track }: { track: TrackSummary }) {
  const [name, setName] = useState(track.name);
  const [error, setError] = useState<string>();
  // A stray tap on the chart must not discard the typed name.
  useChartGestures(() => undefined);

  function saveName() {
    const nameError = getNameError(name);
    setError(nameError);
    if (!nameError)
      trackStore.update(track.id, { name: name.trim() }).then(closeSheet, () => setError(SAVE_ERROR_MESSAGE));
  }

  return (
    <Sheet title="Rename track" onClose={closeSheet} footer={<Button label="Save" onPress={saveName} />}>
      <TextField
        label="Name"
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}
