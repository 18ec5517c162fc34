import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { startLocationFeatures } from "@tests/location/launch";
import { setUpServices } from "@tests/support/services";
import { startWatch } from "@/anchor/actions";
import { anchorState } from "@/anchor/state";
import { ErrorBoundary } from "@/shell/ErrorBoundary";
import { recorderState, startRecording } from "@/tracks/recorder";

const ANCHOR = { lat: 41.5, lon: -71.3, radiusM: 30 };
const OUTSIDE = { lat: 41.50036, lon: -71.3 };

let shouldThrow = true;

function FaultyScreen() {
  if (shouldThrow) throw new Error("render failed");
  return <Text>Chart</Text>;
}

async function setUpLocation() {
  const services = await setUpServices();
  await startLocationFeatures();
  await services.location.requestAccess();
  return services;
}

function renderFaultyScreen(): void {
  shouldThrow = true;
  jest.spyOn(console, "error").mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>,
  );
}

it("keeps the anchor watch armed after a screen fails", async () => {
  const { location } = await setUpLocation();
  await startWatch(ANCHOR);
  renderFaultyScreen();
  await location.emitFixes([OUTSIDE, OUTSIDE]);

  expect(anchorState.watch?.alarmCause).toBe("drag");
});

it("keeps recording after a screen fails", async () => {
  const { location } = await setUpLocation();
  await startRecording();
  renderFaultyScreen();
  await location.emitFixes([ANCHOR, OUTSIDE]);

  expect(recorderState.recording?.distanceM).toBeCloseTo(40, 0);
});

it("returns to the screens on request", () => {
  renderFaultyScreen();
  shouldThrow = false;
  fireEvent.press(screen.getByRole("button", { name: "Back to the chart" }));

  expect(screen.getByText("Chart")).toBeOnTheScreen();
});
