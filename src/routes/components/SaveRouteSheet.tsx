import { useState } from "react";

import { getServices } from "@/platform/services";
import { getNameError } from "@/records/names";
import { routeStore } from "@/records/stores";
import type { RecordFields, Route } from "@/records/types";
import { openRouteDetail } from "@/routes/components/RouteDetailSheet";
import { useRoutePreview } from "@/routes/components/useRoutePreview";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";
import { showSaveError } from "@/ui/toast";

/** Names a computed route and stores it. */
export function SaveRouteSheet({ fields }: { fields: RecordFields<Route> }) {
  const [name, setName] = useState(fields.name);
  const [isSaving, setIsSaving] = useState(false);
  const nameError = getNameError(name);
  useRoutePreview(fields.points);

  async function saveRoute() {
    setIsSaving(true);
    try {
      const { id } = await routeStore.create({ ...fields, name: name.trim() });
      getServices().system.playHaptic("success");
      openRouteDetail(id);
    } catch (error) {
      showSaveError(error);
      setIsSaving(false);
    }
  }

  return (
    <Sheet
      title="Save route"
      footer={<Button label="Save" isDisabled={nameError !== undefined} isBusy={isSaving} onPress={saveRoute} />}
    >
      <TextField label="Name" value={name} error={nameError} selectTextOnFocus onChangeText={setName} />
    </Sheet>
  );
}
