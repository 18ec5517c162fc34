import type { StandIns } from "@dev/standIns";

export function BoatSection(_props: { standIns: StandIns }) {
  return null;
}
