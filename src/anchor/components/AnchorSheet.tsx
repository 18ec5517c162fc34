import { PlaceAnchorSheet } from "@/anchor/components/PlaceAnchorSheet";
import { WatchSheet } from "@/anchor/components/WatchSheet";
import { anchorState, useAnchorState } from "@/anchor/state";
import { runWithLocationAccess } from "@/location/components/LocationAccessSheet";
import { openSheet } from "@/ui/sheets";

/** A running watch opens without a permission check, so that it can always be cancelled. */
export function openAnchorSheet(): void {
  if (anchorState.watch) openSheet(<AnchorSheet />);
  else void runWithLocationAccess("anchor", () => openSheet(<AnchorSheet />));
}

function AnchorSheet() {
  const { watch } = useAnchorState();
  return watch ? <WatchSheet watch={watch} /> : <PlaceAnchorSheet />;
}
