import Download from "lucide-react-native/icons/download";
import { useState } from "react";

import { useRequest } from "@/api/useRequest";
import { fitPositions, useSheetFraming, viewportState } from "@/chart/camera";
import { useChartGestures } from "@/chart/gestures";
import { useChartOverlay, Z_INDEX } from "@/chart/overlays";
import { createRegion } from "@/offline/actions";
import { fetchManifest } from "@/offline/api";
import { RegionEstimate } from "@/offline/components/RegionEstimate";
import { returnToRegionList } from "@/offline/components/RegionOutlineSheet";
import { findExceededLimit } from "@/offline/region";
import {
  centerSelection,
  createSelection,
  createSelectionShapes,
  getSelectionBounds,
  moveHandle,
} from "@/offline/selection";
import { useOfflineState } from "@/offline/state";
import { createNumberedName, getNameError } from "@/records/names";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { TextField } from "@/ui/TextField";

const ESTIMATE_DEBOUNCE_MS = 300;
/** Used only if the chart has not reported a view. */
const FALLBACK_VIEW = { center: { lat: 38, lon: -75 }, metersPerPoint: 2000 };

export function RegionPickerSheet() {
  const { regions } = useOfflineState();
  const [initialSelection] = useState(() => createSelection(viewportState.viewport ?? FALLBACK_VIEW));
  const [selection, setSelection] = useState(initialSelection);
  const [name, setName] = useState(() => createNumberedName("Region", regions));
  const [isSaving, setIsSaving] = useState(false);
  const bbox = getSelectionBounds(selection);
  const request = useRequest(bbox.join(","), (signal) => fetchManifest(bbox, signal), ESTIMATE_DEBOUNCE_MS);

  useChartOverlay("region-picker", createSelectionShapes(selection), {
    zIndex: Z_INDEX.tool,
    onDrag: (handleId, position) => setSelection((previous) => moveHandle(previous, handleId, position)),
  });
  useChartGestures(({ position }) => setSelection((previous) => centerSelection(previous, position)));
  // Once the user has changed the rectangle, the chart stays where it is.
  useSheetFraming(null, () => {
    if (selection === initialSelection) fitPositions(selection);
  });

  const manifest = request.status === "success" ? request.data : null;
  const exceededLimit = manifest && findExceededLimit(regions, manifest);
  const nameError = getNameError(name);
  const canDownload = manifest !== null && manifest.blocks.length > 0 && !exceededLimit && !nameError;

  async function startDownload() {
    setIsSaving(true);
    if (manifest && (await createRegion(name, bbox, manifest))) returnToRegionList();
    else setIsSaving(false);
  }

  return (
    <Sheet
      title="Choose a region"
      subtitle="Drag the corners, or tap to move it"
      size="half"
      footer={
        <Button icon={Download} label="Download" isDisabled={!canDownload} isBusy={isSaving} onPress={startDownload} />
      }
    >
      <RegionEstimate bbox={bbox} request={request} exceededLimit={exceededLimit} />
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        error={nameError}
        selectTextOnFocus
        returnKeyType="done"
      />
    </Sheet>
  );
}
