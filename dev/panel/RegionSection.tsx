import { useSnapshot } from "valtio";

import type { StandIns } from "@dev/standIns";
import { RowGroup } from "@/ui/Card";
import { SwitchRow } from "@/ui/Row";

export function RegionSection({ standIns: { regionFiles } }: { standIns: StandIns }) {
  const { isFull } = useSnapshot(regionFiles.state);
  return (
    <RowGroup title="Offline charts">
      <SwitchRow
        title="No space for downloads"
        isOn={isFull}
        onChange={(isOn) => Object.assign(regionFiles.state, { isFull: isOn })}
      />
    </RowGroup>
  );
}
