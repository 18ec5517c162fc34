import type { StandIns } from "@dev/standIns";

export function RegionSection(_props: { standIns: StandIns }) {
  return null;
}
