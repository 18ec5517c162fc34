import type { StandIns } from "@dev/standIns";

export function PlotterSection(_props: { standIns: StandIns }) {
  return null;
}
