import { proxy } from "valtio";

/** `stayHours` is the time at the destination that When to leave allows for. */
export const tripState = proxy({ stayHours: 2 });

export function setStayHours(stayHours: number): void {
  tripState.stayHours = stayHours;
}
