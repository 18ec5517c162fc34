import Share from "lucide-react-native/icons/share";
import { useState, type ReactNode } from "react";
import { getSavedRecords } from "@/gpx/collection";
import { ProgressCard } from "@/gpx/components/ProgressCard";
import { SelectAllButton, SelectionList } from "@/gpx/components/SelectionList";
import { useExport } from "@/gpx/components/useExport";
import { useSelection } from "@/gpx/components/useSelection";
import type { GpxLimits } from "@/gpx/fitToLimits";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { formatCount } from "@/utils/text";

type Props = { subtitle?: string; limits?: GpxLimits; children?: ReactNode };

export function ExportScreen({ subtitle = "Choose what goes in the GPX file", limits, children }: Props) {
  const [records] = useState(getSavedRecords);
  const selection = useSelection(records);
  const { selectedCount, selectedItems } = selection;
  const { progress, startExport, cancelExport } = useExport(limits);
  const isEmpty = selection.allItems.length === 0;
  const footer =
    progress === null ? (
      <Button
        icon={Share}
        label={selectedCount === 0 ? "Export" : `Export ${formatCount(selectedCount, "item")}`}
        isDisabled={selectedCount === 0}
        onPress={() => startExport(selectedItems)}
      />
    ) : (
      <ProgressCard label="Exporting…" fraction={progress} onCancel={cancelExport} />
    );
  return (
    <Screen
      isScrollable={false}
      headerAction={!isEmpty && <SelectAllButton {...selection} />}
      footer={!isEmpty && footer}
    >
      <SelectionList title="Export" subtitle={subtitle} selection={selection}>
        {isEmpty ? (
          <EmptyState
            icon={Share}
            title="Nothing to export yet"
            detail="Long-press the chart to save your first spot."
          />
        ) : (
          children
        )}
      </SelectionList>
    </Screen>
  );
}
