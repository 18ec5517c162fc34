import { useSnapshot } from "valtio";

import type { StandIns } from "@dev/standIns";
import { locateBoat, type SimulatedBoat } from "@dev/standIns/boat";

import { refreshAnchorWatch } from "@/anchor/actions";
import { getChartCenter } from "@/chart/camera";
import { getDestination } from "@/geo/distance";
import { refreshLocationUpdates } from "@/location/updates";
import type { LocationAccess } from "@/platform/location";
import { RowGroup } from "@/ui/Card";
import { Row, SwitchRow } from "@/ui/Row";
import { StepperRow } from "@/ui/StepperRow";

const MOTIONS: Record<string, Partial<SimulatedBoat>> = {
  "Lie still": { speedKn: 0, turnRateDegPerS: 0 },
  "Swing at anchor": { speedKn: 0.7, turnRateDegPerS: 2.5 },
  "Drift at 2 kn": { speedKn: 2, turnRateDegPerS: 0 },
  "Cruise at 14 kn": { speedKn: 14, turnRateDegPerS: 0.4 },
};
const ACCESS_STATES: LocationAccess[] = ["undetermined", "granted", "denied", "approximate", "servicesOff"];
const JUMP_M = 40;

export function BoatSection({ standIns: { location, notifications, alarm } }: { standIns: StandIns }) {
  const { speedKn, courseDeg, accuracyM, hasSignal } = useSnapshot(location.boat);
  const { access } = useSnapshot(location.permission);
  const { reply: notificationReply } = useSnapshot(notifications.permission);
  const { isBroken } = useSnapshot(alarm.state);
  const { isRunning } = useSnapshot(location.task);
  const updateBoat = (changes: Partial<SimulatedBoat>) => void Object.assign(location.boat, changes);

  function selectNextAccess() {
    const nextAccess = ACCESS_STATES[(ACCESS_STATES.indexOf(access) + 1) % ACCESS_STATES.length];
    Object.assign(location.permission, { access: nextAccess });
    void refreshLocationUpdates();
  }

  function allowNotifications(isAllowed: boolean) {
    const answer = isAllowed ? "granted" : "denied";
    Object.assign(notifications.permission, { access: answer, reply: answer });
    void refreshAnchorWatch();
  }

  return (
    <RowGroup title={`Boat · location task ${isRunning ? "running" : "stopped"}`}>
      <Row
        color="accent"
        title="Move to the chart’s centre"
        onPress={() => updateBoat({ position: getChartCenter() })}
      />
      <Row
        color="accent"
        title={`Jump ${JUMP_M} m ahead`}
        onPress={() => updateBoat({ position: getDestination(locateBoat(location.boat), JUMP_M, courseDeg) })}
      />
      {Object.entries(MOTIONS).map(([title, motion]) => (
        <Row key={title} color="accent" title={title} onPress={() => updateBoat(motion)} />
      ))}
      <StepperRow
        title="Speed"
        value={speedKn}
        valueText={`${speedKn} kn`}
        step={2}
        min={0}
        max={40}
        onChange={(value) => updateBoat({ speedKn: value })}
      />
      <StepperRow
        title="Course"
        value={courseDeg}
        valueText={`${Math.round(courseDeg)}°`}
        step={15}
        min={0}
        max={360}
        onChange={(value) => updateBoat({ courseDeg: value })}
      />
      <SwitchRow title="GPS signal" isOn={hasSignal} onChange={(isOn) => updateBoat({ hasSignal: isOn })} />
      <SwitchRow
        title="Accuracy of 200 m"
        isOn={accuracyM === 200}
        onChange={(isOn) => updateBoat({ accuracyM: isOn ? 200 : 4 })}
      />
      <Row title="Location access" value={access} onPress={selectNextAccess} />
      <SwitchRow title="Notifications allowed" isOn={notificationReply === "granted"} onChange={allowNotifications} />
      <SwitchRow
        title="Audio fails"
        isOn={isBroken}
        onChange={(isOn) => Object.assign(alarm.state, { isBroken: isOn })}
      />
    </RowGroup>
  );
}
