import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { revealPosition, useSheetFraming } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { shareRecords } from "@/gpx/shareRecords";
import { getServices } from "@/platform/services";
import { deleteWithUndo } from "@/records/deleteWithUndo";
import { createNumberedName } from "@/records/names";
import { waypointStore } from "@/records/stores";
import { useSettings } from "@/settings/state";
import { Button, ButtonRow } from "@/ui/Button";
import { DiscardPrompt } from "@/ui/DiscardPrompt";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { closeAllSheets, closeSheet } from "@/ui/sheets";
import { TextField } from "@/ui/TextField";
import { showSaveError, showToast } from "@/ui/toast";
import type { NewWaypointFields } from "@/waypoints/actions";
import { AppearancePicker } from "@/waypoints/components/AppearancePicker";
import {
  createWaypointForm,
  readCoordinate,
  readWaypointForm,
  setCoordinateText,
  setFormPosition,
  type WaypointForm,
} from "@/waypoints/form";
import { toWaypointPin } from "@/waypoints/overlay";

const COORDINATE_FIELD_WIDTH = 165;

/** Without `waypointId`, the sheet creates a waypoint. */
type Props = { initialFields: NewWaypointFields; waypointId?: string };

export function WaypointEditSheet({ initialFields, waypointId }: Props) {
  const settings = useSettings();
  const { fontScale } = useWindowDimensions();
  const [initialForm] = useState(() =>
    createWaypointForm({ name: createNumberedName("Mark", waypointStore.getVisible()), ...initialFields }, settings),
  );
  const [form, setForm] = useState(initialForm);
  const [stage, setStage] = useState<"editing" | "submitted" | "saving" | "closing">("editing");
  const change = (changes: Partial<WaypointForm>) => setForm({ ...form, ...changes });
  const { fields, errors: allErrors } = readWaypointForm(form, settings);
  const errors = stage === "submitted" ? allErrors : {};

  const position = {
    lat: readCoordinate(form, "lat", settings).value ?? form.exact.lat,
    lon: readCoordinate(form, "lon", settings).value ?? form.exact.lon,
  };
  useChartOverlay(
    "edited-waypoint",
    [
      {
        ...toWaypointPin({ id: "pin", ...position, icon: form.icon, colour: form.colour }),
        size: "large",
        isDraggable: true,
      },
    ],
    {
      zIndex: Z_INDEX.selection,
      onDrag: (_, dragged, phase) => phase === "end" && setForm(setFormPosition(form, dragged, settings)),
    },
  );
  useChartGestures(() => undefined);
  useSheetFraming(null, () => revealPosition(position));

  /** Returns the waypoint's id, or null when the form is invalid or the write failed. */
  async function saveForm(): Promise<string | null> {
    setStage(fields ? "saving" : "submitted");
    if (!fields) return null;
    try {
      const id = await waypointStore.save(waypointId, fields);
      getServices().system.playHaptic("success");
      closeAllSheets();
      revealPosition(fields);
      showToast(`Saved “${fields.name}”`);
      return id;
    } catch (error) {
      showSaveError(error);
      setStage("submitted");
      return null;
    }
  }

  async function saveAndShare() {
    const id = await saveForm();
    if (id) await shareRecords({ waypointIds: [id] });
  }

  function deleteWaypoint() {
    const waypoint = waypointStore.get(waypointId ?? "");
    closeAllSheets();
    if (waypoint) void deleteWithUndo(waypointStore, [waypoint]);
  }

  const hasHiddenError = !!(errors.depth ?? errors.notes);
  const buttons = (
    <>
      {hasHiddenError && <Notice tone="danger" title={`Check the ${errors.depth ? "depth" : "notes"} above`} />}
      <ButtonRow>
        {waypointId !== undefined && <Button variant="danger" label="Delete" onPress={deleteWaypoint} />}
        <Button label="Save" isBusy={stage === "saving"} onPress={saveForm} />
      </ButtonRow>
    </>
  );
  const coordinateProps = {
    autoCapitalize: "characters",
    autoCorrect: false,
    keyboardType: "numbers-and-punctuation",
  } as const;
  return (
    <Sheet
      title={waypointId ? "Edit waypoint" : "New waypoint"}
      subtitle="Drag the pin to move it"
      onClose={() => (form === initialForm ? closeSheet() : setStage("closing"))}
      headerAction={<IconButton icon={Share} label="Save and share" background="accentTint" onPress={saveAndShare} />}
      footer={stage === "closing" ? <DiscardPrompt onKeep={() => setStage("editing")} /> : buttons}
    >
      <TextField
        label="Name"
        value={form.name}
        error={errors.name}
        selectTextOnFocus
        onChangeText={(name) => change({ name })}
      />
      <View style={styles.pair}>
        {(["lat", "lon"] as const).map((axis) => (
          <View key={axis} style={{ flexGrow: 1, flexBasis: COORDINATE_FIELD_WIDTH * fontScale, maxWidth: "100%" }}>
            <TextField
              {...coordinateProps}
              label={axis === "lat" ? "Latitude" : "Longitude"}
              value={form[axis]}
              error={errors[axis]}
              onChangeText={(text) => setForm(setCoordinateText(form, axis, text, settings))}
            />
          </View>
        ))}
      </View>
      <AppearancePicker icon={form.icon} colour={form.colour} onChange={change} />
      <TextField
        label={`Depth (${settings.depthUnit})`}
        inputMode="decimal"
        value={form.depth}
        error={errors.depth}
        onChangeText={(depth) => change({ depth })}
      />
      <TextField
        label="Notes"
        multiline
        value={form.notes}
        error={errors.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
