import type { StandIns } from "@dev/standIns";

export function AccountSection(_props: { standIns: StandIns }) {
  return null;
}
