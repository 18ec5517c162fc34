import { useSnapshot } from "valtio";

import type { StandIns } from "@dev/standIns";
import { apiClient } from "@/api/client";
import { RowGroup } from "@/ui/Card";
import { Row, SwitchRow } from "@/ui/Row";
import { DAY_MS, formatDate, formatTime, HOUR_MS, MINUTE_MS, useNow } from "@/ui/time";
import { showError } from "@/ui/toast";

const CLOCK_STEPS = { "1 minute": MINUTE_MS, "3 hours": 3 * HOUR_MS, "14 days": 14 * DAY_MS };

export function PhoneSection({ standIns: { clock, network, storage } }: { standIns: StandIns }) {
  const { isOnline, isWifi } = useSnapshot(network.state);
  const { isFull } = useSnapshot(storage.state);
  const nowMs = useNow();

  function advanceClocks(durationMs: number) {
    clock.advance(durationMs);
    apiClient
      .put("/dev/clock", { offsetMs: clock.getOffsetMs() })
      .catch(() => showError("The server’s clock was not moved."));
  }

  return (
    <RowGroup title={`Phone · ${formatDate(nowMs, nowMs - clock.getOffsetMs())} ${formatTime(nowMs)}`}>
      <SwitchRow
        title="Airplane mode"
        isOn={!isOnline}
        onChange={(isOn) => Object.assign(network.state, { isOnline: !isOn })}
      />
      <SwitchRow title="Wi-Fi" isOn={isWifi} onChange={(isOn) => Object.assign(network.state, { isWifi: isOn })} />
      <SwitchRow
        title="Storage is full"
        isOn={isFull}
        onChange={(isOn) => Object.assign(storage.state, { isFull: isOn })}
      />
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <Row
          key={label}
          color="accent"
          title={`Advance the clock ${label}`}
          onPress={() => advanceClocks(durationMs)}
        />
      ))}
    </RowGroup>
  );
}
