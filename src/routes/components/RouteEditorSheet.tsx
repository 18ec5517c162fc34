import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";

import { useRotationFraming } from "@/chart/components/useRotationFraming";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { getPathLengthM } from "@/geo/distance";
import { toText } from "@/geo/units";
import { getServices } from "@/platform/services";
import { getNameError } from "@/records/names";
import { routeStore } from "@/records/stores";
import { MIN_ROUTE_POINTS, type RecordFields, type Route } from "@/records/types";
import { getEditedRouteFields } from "@/routes/actions";
import { useRouteCheck } from "@/routes/api";
import { CheckStatus } from "@/routes/components/CheckStatus";
import { createUnsafeMarks } from "@/routes/shapes";
import { useRouteEditor } from "@/routes/useRouteEditor";
import { useFormatters } from "@/settings/formatters";
import { Button, ButtonRow } from "@/ui/Button";
import { DiscardPrompt } from "@/ui/DiscardPrompt";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { closeSheet } from "@/ui/sheets";
import { TextField } from "@/ui/TextField";
import { showSaveError } from "@/ui/toast";

/** Without `routeId`, the sheet creates a route. */
type Props = { initialFields: RecordFields<Route>; routeId?: string; onSaved(routeId: string): void };

export function RouteEditorSheet({ initialFields, routeId, onSaved }: Props) {
  const { points, selectedIndex, isEdited, removeSelected, reverse, undo } = useRouteEditor(initialFields.points);
  const [name, setName] = useState(initialFields.name);
  const [stage, setStage] = useState<"editing" | "saving" | "closing">("editing");
  const { formatDistance } = useFormatters();
  const check = useRouteCheck(points);
  useChartOverlay("unsafe-stretches", check.status === "success" ? createUnsafeMarks(check.data.unsafeStretches) : [], {
    zIndex: Z_INDEX.tool,
  });
  useRotationFraming(points);
  const nameError = getNameError(name);
  const isComplete = points.length >= MIN_ROUTE_POINTS;

  async function saveRoute() {
    setStage("saving");
    try {
      const id = await routeStore.save(routeId, {
        ...initialFields,
        name: name.trim(),
        ...(isEdited && getEditedRouteFields(points)),
      });
      getServices().system.playHaptic("success");
      onSaved(id);
    } catch (error) {
      showSaveError(error);
      setStage("editing");
    }
  }

  const buttons = (
    <ButtonRow>
      {selectedIndex !== null && (
        <Button variant="danger" label={`Remove point ${selectedIndex + 1}`} onPress={removeSelected} />
      )}
      <Button
        label="Save"
        isDisabled={!isComplete || nameError !== undefined}
        isBusy={stage === "saving"}
        onPress={saveRoute}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      title={initialFields.points.length > 0 ? "Edit route" : "Draw a route"}
      subtitle={
        isComplete
          ? `${points.length} points · ${toText(formatDistance(getPathLengthM(points)))}`
          : "Tap the chart to add points"
      }
      size="short"
      onClose={() => (isEdited || name !== initialFields.name ? setStage("closing") : closeSheet())}
      headerAction={
        <>
          <IconButton icon={Undo} label="Undo" background="accentTint" isDisabled={!isEdited} onPress={undo} />
          <IconButton
            icon={ArrowLeftRight}
            label="Reverse"
            background="accentTint"
            isDisabled={!isComplete}
            onPress={reverse}
          />
        </>
      }
      footer={stage === "closing" ? <DiscardPrompt onKeep={() => setStage("editing")} /> : buttons}
    >
      {isComplete ? (
        <CheckStatus check={check} />
      ) : (
        <Notice
          title="Drag a point to move it"
          detail="Tap the middle of a leg to insert a point, or a point to remove it."
        />
      )}
      <TextField label="Name" value={name} error={nameError} selectTextOnFocus onChangeText={setName} />
    </Sheet>
  );
}
