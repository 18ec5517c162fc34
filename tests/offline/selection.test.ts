import { centerSelection, getSelectionBounds, moveHandle, type Selection } from "@/offline/selection";

const SELECTION: Selection = [
  { lat: 42, lon: -71 },
  { lat: 43, lon: -70 },
];

test("a handle moves its two edges and leaves the others", () => {
  expect(getSelectionBounds(moveHandle(SELECTION, "1", { lat: 41.5, lon: -69 }))).toEqual([-71, 41.5, -69, 43]);
});

test("a handle dragged past the opposite corner still gives an ordered box", () => {
  expect(getSelectionBounds(moveHandle(SELECTION, "0", { lat: 44, lon: -69 }))).toEqual([-70, 43, -69, 44]);
});

test("a box moved onto longitude 180 crosses it", () => {
  expect(getSelectionBounds(centerSelection(SELECTION, { lat: 52, lon: 180 }))).toEqual([179.5, 51.5, -179.5, 52.5]);
});
