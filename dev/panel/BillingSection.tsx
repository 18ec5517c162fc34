import type { StandIns } from "@dev/standIns";

export function BillingSection(_props: { standIns: StandIns }) {
  return null;
}
