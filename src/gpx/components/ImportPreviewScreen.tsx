import FileX from "lucide-react-native/icons/file-x";
import { useSnapshot } from "valtio";
import { AdjustmentList } from "@/gpx/components/AdjustmentList";
import { ProgressCard } from "@/gpx/components/ProgressCard";
import { SelectAllButton, SelectionList } from "@/gpx/components/SelectionList";
import { useSelection } from "@/gpx/components/useSelection";
import { cancelImport, confirmImport, previewPickedFile } from "@/gpx/importActions";
import { importState } from "@/gpx/importState";
import { COMMIT_PROGRESS } from "@/gpx/importTransaction";
import type { ImportPreview } from "@/gpx/types";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { formatCount } from "@/utils/text";

type Props = { fileName: string; preview: ImportPreview; isSaving: boolean };

export function ImportPreviewScreen({ fileName, preview, isSaving }: Props) {
  const selection = useSelection(preview);
  const { selectedCount, selectedItems } = selection;
  const isEmpty = selection.allItems.length === 0;
  const hasDuplicates = isEmpty && preview.adjustments.some(({ kind }) => kind === "duplicateSkipped");
  const action = isEmpty ? (
    <Button label="Choose another file" onPress={previewPickedFile} />
  ) : (
    <Button
      label={selectedCount === 0 ? "Import" : `Import ${formatCount(selectedCount, "item")}`}
      isDisabled={selectedCount === 0}
      onPress={() => confirmImport(selectedItems)}
    />
  );
  return (
    <Screen
      isScrollable={false}
      backLabel={isSaving ? null : "Back"}
      onBack={cancelImport}
      headerAction={!isEmpty && !isSaving && <SelectAllButton {...selection} />}
      footer={isSaving ? <SavingProgress /> : action}
    >
      <SelectionList title="Import" subtitle={fileName} selection={selection}>
        {isEmpty && (
          <EmptyState
            icon={FileX}
            title={hasDuplicates ? "Nothing new in this file" : "Nothing to import"}
            detail={hasDuplicates ? "You have these already." : "This file has no usable waypoints, routes or tracks."}
          />
        )}
        <AdjustmentList adjustments={preview.adjustments} />
      </SelectionList>
    </Screen>
  );
}

function SavingProgress() {
  const { progress } = useSnapshot(importState);
  return (
    <ProgressCard
      label="Importing…"
      fraction={progress}
      onCancel={progress < COMMIT_PROGRESS ? cancelImport : undefined}
    />
  );
}
