import { router, useFocusEffect } from "expo-router";
import FileDown from "lucide-react-native/icons/file-down";
import { useCallback, useEffect } from "react";
import { useSnapshot } from "valtio";
import { fitPositions } from "@/chart/camera";
import { describeCollection } from "@/gpx/collection";
import { ExportSection } from "@/gpx/components/ExportSection";
import { ImportPreviewScreen } from "@/gpx/components/ImportPreviewScreen";
import { ProgressCard } from "@/gpx/components/ProgressCard";
import { cancelImport, previewIncomingFile, previewPickedFile } from "@/gpx/importActions";
import { importState, type ImportStep } from "@/gpx/importState";
import type { GpxItems } from "@/gpx/types";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

function showOnChart({ waypoints, routes, tracks }: GpxItems): void {
  router.dismissTo("/");
  fitPositions([...waypoints, ...routes.flatMap(({ points }) => points), ...tracks.flatMap(({ points }) => points)]);
}

/** A save that has started is left to finish. */
function closeImport(): void {
  if (importState.step.name !== "saving") cancelImport();
}

export function ImportExportScreen() {
  const snapshot = useSnapshot(importState);
  const step = snapshot.step as ImportStep;
  const waitingUri = step.name === "saving" ? null : snapshot.incomingUri;
  useFocusEffect(useCallback(() => void (waitingUri && previewIncomingFile(waitingUri)), [waitingUri]));
  useEffect(() => closeImport, []);

  if (step.name === "preview" || step.name === "saving") {
    return <ImportPreviewScreen fileName={step.fileName} preview={step.preview} isSaving={step.name === "saving"} />;
  }
  return (
    <Screen title="Import and export">
      {step.name === "rejected" && <Notice tone="danger" title={step.title} detail={step.detail} />}
      {step.name === "done" && (
        <Notice
          tone="success"
          title={`Imported ${describeCollection(step.items)}`}
          action={{ label: "Show on chart", onPress: () => showOnChart(step.items) }}
        />
      )}
      {step.name === "reading" ? (
        <ProgressCard label={`Reading ${step.fileName}`} fraction={snapshot.progress} onCancel={cancelImport} />
      ) : (
        <Card>
          <EmptyState
            icon={FileDown}
            title="Bring your spots aboard"
            detail="Import waypoints, routes and tracks from any plotter or app that saves GPX. You get a preview first."
          />
          <Button label="Choose a GPX file" onPress={previewPickedFile} />
        </Card>
      )}
      <ExportSection />
    </Screen>
  );
}
