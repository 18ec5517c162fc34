import { useSnapshot } from "valtio";

import type { StandIns } from "@dev/standIns";
import { RowGroup } from "@/ui/Card";
import { Row, SwitchRow } from "@/ui/Row";
import { showToast } from "@/ui/toast";

export function PlotterSection({ standIns: { discovery, system } }: { standIns: StandIns }) {
  const { plotter } = discovery;
  const { isReachable, accessAnswer } = useSnapshot(plotter.state);
  const { isPermitted } = useSnapshot(discovery.state);

  function addWaypoint() {
    const number = plotter.resources.waypoints.size + 1;
    const geometry = { type: "Point", coordinates: [-70.92 + number / 500, 42.33] };
    const name = `Plotter mark ${number}`;
    plotter.putResource("waypoints", system.createUuid(), { name, feature: { type: "Feature", geometry } });
    showToast(`Added “${name}” on the sample plotter`);
  }

  return (
    <RowGroup title="Sample plotter">
      <SwitchRow
        title="On the boat’s Wi-Fi"
        isOn={isReachable}
        onChange={(isOn) => Object.assign(plotter.state, { isReachable: isOn })}
      />
      <SwitchRow
        title="Local network allowed"
        isOn={isPermitted}
        onChange={(isOn) => Object.assign(discovery.state, { isPermitted: isOn })}
      />
      <SwitchRow
        title="Approve access requests"
        isOn={accessAnswer === "APPROVED"}
        onChange={(isOn) => Object.assign(plotter.state, { accessAnswer: isOn ? "APPROVED" : "DENIED" })}
      />
      <Row color="accent" title="Add a waypoint on the plotter" onPress={addWaypoint} />
    </RowGroup>
  );
}
