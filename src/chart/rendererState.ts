import { proxy } from "valtio";

type State = {
  /** Increases each time the page loads. An effect that depends on it sends its state again after a reload. */
  loadCount: number;
  hasFailed: boolean;
  tileStatus: "loading" | "complete" | "missing";
};

export const rendererState = proxy<State>({ loadCount: 0, hasFailed: false, tileStatus: "loading" });
